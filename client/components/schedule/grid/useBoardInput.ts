import { isBookable } from '@nightjar/domain/model/member';
import type { Visit } from '@nightjar/domain/model/visit';
import { notifyManager } from '@tanstack/react-query';
import { useMemo, type RefObject } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { VisitFormParams } from '@/app/routes';
import { useStableCallback } from '@/hooks/useStableCallback';
import { tappedStart } from '../drag/aim';
import type { Drag, DragStore } from '../drag/drag-store';
import { spotAt, type Surface } from '../drag/pointer-drag';
import { useKeyboardDrag } from '../drag/useKeyboardDrag';
import { usePointerDrag } from '../drag/usePointerDrag';
import { findTouchedBlock } from '../layout/board';
import { lineAt } from '../layout/week-board';
import type { GridActions } from './grid-actions';
import type { ScrollerHandle } from './scroller-props';
import { usePinchZoom } from './usePinchZoom';

interface Options extends Surface {
  store: DragStore;
  scroller: RefObject<ScrollerHandle | null>;
  enabled: boolean;
  actions: GridActions;
}

/** Turns taps, drags, pinches and keys on the board into its actions. */
export function useBoardInput({ actions, ...options }: Options) {
  const { board, store, enabled } = options;

  function onDrop(drag: Drag) {
    if (drag.grip.block) actions.move(drag.grip.block.visit, drag.placement);
    else actions.book(drag.placement);
    // In step with the cache, or the block would show in its old place for a frame.
    notifyManager.schedule(() => store.get() === drag && store.set(null));
  }

  const { gesture: pan, lastPress, wasDrag } = usePointerDrag({ ...options, onDrop });
  const pinch = usePinchZoom();
  const gesture = useMemo(() => Gesture.Race(pan, pinch), [pan, pinch]);
  useKeyboardDrag({ board, store, enabled, onDrop, onReachDate: actions.turnTo });

  const tapEmpty = useStableCallback(() => {
    const press = lastPress.current;
    const spot = press && !wasDrag() && spotAt(options, press.onBoard);
    if (!spot) return;
    const { lane, y, across } = spot;
    const touchedBlock = press.by === 'touch' && findTouchedBlock(lane, y, across);
    if (touchedBlock) return actions.openVisit(touchedBlock.visit);
    if (!enabled || !isBookable(lane.member)) return;
    const when =
      board.kind === 'hours'
        ? { startAt: tappedStart(board, spot) }
        : { date: lineAt(board, y).date };
    actions.book({ technicianId: lane.member.id, ...when });
  });
  const tapVisit = useStableCallback((visit: Visit) => wasDrag() || actions.openVisit(visit));
  const tapGap = useStableCallback((draft: VisitFormParams) => wasDrag() || actions.book(draft));

  return { gesture, tapEmpty, tapVisit, tapGap };
}
