import { dateOfVisit } from '@nightjar/domain/planning/free-time';
import { useEffect, useState } from 'react';
import { findBlock, type Board } from '../layout/board';
import { useKeys } from '../useKeys';
import { isMovable } from './aim';
import type { Drag, DragStore } from './drag-store';
import { nudge, type Nudge } from './nudge';

interface Options {
  board: Board;
  store: DragStore;
  enabled: boolean;
  onDrop: (drag: Drag) => void;
  onReachDate: (date: string) => void;
}

function nudgeFor({ key, shiftKey }: KeyboardEvent, board: Board): [Nudge, 1 | -1] | undefined {
  const step = key.endsWith('Down') || key.endsWith('Right') ? 1 : -1;
  if (key === 'PageUp' || key === 'PageDown') return ['day', step];
  if (key === 'ArrowLeft' || key === 'ArrowRight') return ['lane', step];
  if (key !== 'ArrowUp' && key !== 'ArrowDown') return undefined;
  if (board.kind === 'week') return [shiftKey ? 'time' : 'day', step];
  return [shiftKey ? 'length' : 'time', step];
}

function pickUpFocused(board: Board): Drag | null {
  const found = findBlock(board, ({ id }) => id === document.activeElement?.id);
  if (!found || !isMovable(found.block.visit)) return null;
  const { index, lane, block } = found;
  const grip = { kind: 'move', lane, block, y: block.top } as const;
  return { grip, by: 'keyboard', index, placement: block.visit };
}

/** Arrow keys pick up the visit that has the focus. Enter drops it, and Escape ends any drag. */
export function useKeyboardDrag({ board, store, enabled, onDrop, onReachDate }: Options) {
  const [landing, setLanding] = useState<{
    visitId?: string;
    memberId?: string;
    startAt: string;
  }>();

  // A block that changes lane or day is a new element, and the focus has to follow it there.
  useEffect(() => {
    if (!landing) return;
    const found = findBlock(
      board,
      ({ visit }, { member }) =>
        visit.id === landing.visitId &&
        visit.startAt === landing.startAt &&
        member.id === landing.memberId,
    );
    if (!found) return;
    if (document.activeElement === document.body) document.getElementById(found.block.id)?.focus();
    setLanding(undefined);
  }, [board, landing]);

  function finish(drag: Drag, key: string) {
    const { grip, placement, index } = drag;
    if (key === 'Enter' || key === ' ') {
      setLanding({
        visitId: placement.id,
        memberId: board.lanes[index]?.member.id,
        startAt: placement.startAt,
      });
      onDrop(drag);
      return true;
    }
    if (!grip.block || (key !== 'Escape' && key !== 'Tab')) return false;
    setLanding({
      visitId: placement.id,
      memberId: grip.lane.member.id,
      startAt: grip.block.visit.startAt,
    });
    store.set(null);
    onReachDate(grip.block.date);
    return key === 'Escape';
  }

  useKeys((event) => {
    const held = store.get();
    if (held && held.by !== 'keyboard') {
      if (event.key === 'Escape') store.set(null);
      return event.key === 'Escape';
    }
    const move = !event.altKey && !event.ctrlKey && !event.metaKey && nudgeFor(event, board);
    if (!move) return held !== null && finish(held, event.key);
    const drag = enabled && (held ?? pickUpFocused(board));
    if (!drag) return false;
    const next = nudge(board, drag, ...move);
    store.set(next);
    if (next.placement.startAt !== drag.placement.startAt)
      onReachDate(dateOfVisit(next.placement, board.zone));
    return true;
  });
}
