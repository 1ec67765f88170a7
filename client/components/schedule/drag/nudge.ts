import { addDays, daysBetween, MINUTE, toIso } from '@nightjar/domain/time/dates';
import { toInstant, toWall } from '@nightjar/domain/time/zone';
import type { Board } from '../layout/board';
import { handOver, STEP_MIN, withinLimits } from './aim';
import type { Drag } from './drag-store';

export type Nudge = 'time' | 'length' | 'day' | 'lane';

function daysLater(startAt: string, days: number, zone: string) {
  const { date, minute } = toWall(Date.parse(startAt), zone);
  return days === 0 ? startAt : toIso(toInstant(addDays(date, days), minute, zone));
}

function toNextLane({ lanes, zone }: Board, drag: Drag, step: number): Drag {
  const { grip, placement } = drag;
  const [from, to] = [lanes[drag.index], lanes[drag.index + step]];
  if (!from || !to || !grip.block) return drag;
  const { technicianId, helperIds } = handOver(grip.block.visit, grip.lane.member.id, to.member.id);
  const startAt = daysLater(placement.startAt, daysBetween(from.date, to.date), zone);
  return {
    ...drag,
    index: drag.index + step,
    placement: { ...placement, technicianId, helperIds, startAt },
  };
}

/** A drag after one key press. */
export function nudge(board: Board, drag: Drag, what: Nudge, step: 1 | -1): Drag {
  if (what === 'lane') return toNextLane(board, drag, step);
  const { startAt, durationMin } = drag.placement;
  const change = {
    time: { startAt: toIso(Date.parse(startAt) + step * STEP_MIN * MINUTE) },
    length: { durationMin: withinLimits(durationMin + step * STEP_MIN) },
    day: { startAt: daysLater(startAt, step, board.zone) },
  }[what];
  return { ...drag, placement: { ...drag.placement, ...change } };
}
