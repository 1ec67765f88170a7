import type { Visit } from '@nightjar/domain/model/visit';
import type { Conflict } from '@nightjar/domain/schedule/conflicts';
import type { Placement } from '@nightjar/domain/schedule/diary';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { conflictOf } from '@/components/booking/conflict/conflict-of';
import { toast, toastError } from '@/components/common/toast';
import type { Moving } from './pending-moves';
import { useMoveWords } from './useMoveWords';
import { useSaveMoves } from './useSaveMoves';
import { isSamePlace, judge, placed, type Known } from './verdict';

export interface RefusedMove {
  visit: Visit;
  placement: Placement;
  conflict: Conflict<Visit>;
}

/** Checks, saves and undoes the moves made on the schedule, by whatever means. */
export function useMoves(known: Known, onRefused: (move: RefusedMove) => void) {
  const { t } = useTranslation();
  const words = useMoveWords();
  const saveMoves = useSaveMoves();
  const undoable = useRef<Moving[]>([]);

  function undo(moving = undoable.current.at(-1)) {
    if (!moving || !undoable.current.includes(moving)) return;
    undoable.current = undoable.current.filter((other) => other !== moving);
    const back = { before: moving.items, items: moving.before };
    saveMoves(back).then(
      () => toast(t('schedule.move.undone')),
      (error: unknown) =>
        toastError(t('schedule.move.notUndone', { reason: words.reason(error, back) })),
    );
  }

  async function save(moving: Moving) {
    await saveMoves(moving);
    undoable.current.push(moving);
    toast(words.done(moving), { label: t('common.undo'), onPress: () => undo(moving) });
  }

  const report = (error: unknown, moving: Moving) =>
    toastError(t('schedule.move.refused', { reason: words.reason(error, moving) }));

  function move(visit: Visit, to: Placement) {
    const placement = placed(visit, to);
    if (isSamePlace(visit, placement)) return;
    const { unbookable, conflict } = judge(known, placement, visit);
    if (unbookable) return toastError(words.verdict({ unbookable }));
    if (conflict) return onRefused({ visit, placement, conflict });
    const moving = { before: [visit], items: [placement] };
    save(moving).catch((error: unknown) => {
      const lost = conflictOf(error, placement);
      if (lost) onRefused({ visit, placement, conflict: lost });
      else report(error, moving);
    });
  }

  const swap = (moving: Moving) =>
    void save(moving).catch((error: unknown) => report(error, moving));

  return { move, swap, undo };
}
export type Moves = ReturnType<typeof useMoves>;
