/** What a pointer or a key asks for: from positions on the board to who goes, and when. */
import { limits } from '@nightjar/domain/limits';
import { isBookable } from '@nightjar/domain/model/member';
import type { Visit } from '@nightjar/domain/model/visit';
import { crewOf, spanOf, type Placement } from '@nightjar/domain/schedule/diary';
import { MINUTE, MINUTES_PER_DAY, toIso } from '@nightjar/domain/time/dates';
import { toInstant } from '@nightjar/domain/time/zone';
import { blockAt, bottomOf, clamp, findTouchedBlock, holdsY } from '../layout/board';
import type { Block, Board, HourBoard, Lane, WeekBoard } from '../layout/board';
import { minuteAt, minuteOn } from '../layout/hour-board';
import { lineAt } from '../layout/week-board';

export const STEP_MIN = 15;
/** A tap on empty time rounds down to a multiple of this. */
export const TAP_SLOT_MIN = 30;
const LAST_START = MINUTES_PER_DAY - STEP_MIN;

export interface Spot {
  lane: Lane;
  y: number;
}
export type BlockGrip = Spot & { kind: 'move' | 'resize'; block: Block };
/** What was taken hold of, and where. */
export type Grip = BlockGrip | (Spot & { kind: 'book'; block?: undefined });

const snap = (minute: number) => Math.round(minute / STEP_MIN) * STEP_MIN;

export const withinLimits = (durationMin: number) =>
  clamp(Math.round(durationMin), limits.durationMin.min, limits.durationMin.max);

export const isMovable = ({ status }: Visit) => status === 'scheduled';

/** The height of the lower edge that resizes, which leaves most of a short block for moving. */
const getEdgeHeight = (blockHeight: number, by: 'mouse' | 'touch') =>
  Math.min(by === 'mouse' ? 9 : 18, blockHeight / 3);

/** A touch moves a block under this height and never resizes it: its edge is too thin to target. */
const MIN_TOUCH_RESIZE_HEIGHT = 32;

/** What a drag that starts at `spot` manipulates; null if nothing there can be dragged. */
export function findGrip(
  board: Board,
  spot: Spot,
  across: number,
  by: 'mouse' | 'touch',
): Grip | null {
  const block = (by === 'touch' ? findTouchedBlock : blockAt)(spot.lane, spot.y, across);
  const isTimeGrid = board.kind === 'hours';
  if (!block) return isTimeGrid && isBookable(spot.lane.member) ? { ...spot, kind: 'book' } : null;
  if (!isMovable(block.visit)) return null;
  const isResizable =
    isTimeGrid &&
    block.end === spanOf(block.visit).end &&
    (by === 'mouse' || block.height >= MIN_TOUCH_RESIZE_HEIGHT);
  const isOnEdge = spot.y >= bottomOf(block) - getEdgeHeight(block.height, by);
  return { ...spot, block, kind: isResizable && isOnEdge ? 'resize' : 'move' };
}

/** Hands one person's part in a visit to another, unless that one is on it already. */
export function handOver(visit: Visit, fromId: string, toId: string): Visit {
  if (crewOf(visit).includes(toId)) return visit;
  if (visit.technicianId === fromId) return { ...visit, technicianId: toId };
  return { ...visit, helperIds: visit.helperIds.map((id) => (id === fromId ? toId : id)) };
}

const startMinute = ({ date, visit }: Block, zone: string) =>
  minuteOn(date, Date.parse(visit.startAt), zone);

/** The start that puts a block on `date`, at `minute` or else at its own time of day. */
export function startOn(
  block: Block,
  date: string,
  zone: string,
  minute = startMinute(block, zone),
) {
  // In a doubled hour the clock's reading would not lead back to the same instant.
  const stays = date === block.date && minute === startMinute(block, zone);
  return stays ? block.visit.startAt : toIso(toInstant(date, minute, zone));
}

function startOnHours(board: HourBoard, { block, y }: BlockGrip, to: Spot) {
  const from = startMinute(block, board.zone);
  const shift = minuteAt(board, to.y) - minuteAt(board, y);
  const earliest = from < 0 ? snap(STEP_MIN - block.visit.durationMin) : 0;
  const minute = snap(shift) === 0 ? from : clamp(snap(from + shift), earliest, LAST_START);
  return startOn(block, to.lane.date, board.zone, minute);
}

/** The customer keeps their time, unless the visit is put on a free gap or on its neighbour. */
function startInWeek(board: WeekBoard, { block, lane }: BlockGrip, to: Spot) {
  const { date } = lineAt(board, to.y);
  const neighbour = to.lane.key === lane.key && date === block.date && blockAt(to.lane, to.y, 0);
  if (neighbour) return neighbour.visit.startAt;
  const sameTime = startOn(block, date, board.zone);
  const gap = to.lane.gaps.find((candidate) => holdsY(candidate, to.y));
  if (!gap) return sameTime;
  return toIso(clamp(Date.parse(sameTime), gap.start, gap.end - block.visit.durationMin * MINUTE));
}

function resized(board: HourBoard, { block, y }: BlockGrip, to: Spot): Visit {
  const { date, visit } = block;
  const shift = minuteAt(board, to.y) - minuteAt(board, y);
  if (snap(shift) === 0) return visit;
  const end = toInstant(date, snap(minuteAt(board, bottomOf(block)) + shift), board.zone);
  return { ...visit, durationMin: withinLimits((end - Date.parse(visit.startAt)) / MINUTE) };
}

const slotMinute = (board: HourBoard, y: number, step: number) =>
  Math.min(MINUTES_PER_DAY - step, Math.floor(minuteAt(board, y) / step) * step);

/** The start of the half hour that was tapped, or the end of the visit that runs into it. */
export function tappedStart(board: HourBoard, { lane, y }: Spot) {
  const slot = toInstant(lane.date, slotMinute(board, y, TAP_SLOT_MIN), board.zone);
  const above = lane.blocks.filter((block) => bottomOf(block) <= y).map(({ end }) => end);
  return toIso(Math.max(slot, ...above));
}

function swept(board: HourBoard, { lane, y }: Spot, to: Spot): Placement {
  const anchor = slotMinute(board, y, STEP_MIN);
  const reach = snap(minuteAt(board, to.y));
  const from = clamp(reach, anchor + STEP_MIN - limits.durationMin.max, anchor);
  const start = toInstant(lane.date, from, board.zone);
  const end = toInstant(lane.date, Math.max(reach, anchor + STEP_MIN), board.zone);
  const durationMin = withinLimits((end - start) / MINUTE);
  return { technicianId: lane.member.id, startAt: toIso(start), durationMin };
}

export function aim(board: Board, grip: Grip, to: Spot): Placement | null {
  if (grip.kind === 'book') return board.kind === 'hours' ? swept(board, grip, to) : null;
  if (grip.kind === 'resize') return board.kind === 'hours' ? resized(board, grip, to) : null;
  return {
    ...handOver(grip.block.visit, grip.lane.member.id, to.lane.member.id),
    startAt: board.kind === 'hours' ? startOnHours(board, grip, to) : startInWeek(board, grip, to),
  };
}
