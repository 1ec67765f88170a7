/** The schedule as positions in pixels, worked out once and then only looked up. */
import type { Member } from '@nightjar/domain/model/member';
import type { Visit } from '@nightjar/domain/model/visit';
import type { Catch } from '@nightjar/domain/schedule/conflicts';
import type { AbsentTime } from '@nightjar/domain/schedule/diary';
import type { Span } from '@nightjar/domain/time/spans';

export interface Point {
  x: number;
  y: number;
}

export interface Box {
  top: number;
  height: number;
}

/** The part of a visit that falls on one day of one member's. */
export interface Entry extends Span {
  id: string;
  visit: Visit;
  date: string;
  caughtBy?: Catch['code'];
}

/** Blocks that would cover each other stand side by side, each on one of `tracks`. */
export type Block = Entry & Box & { track: number; tracks: number };

/** Time that is not for booking. */
export interface Shade extends Box {
  isBreak?: boolean;
  absence?: AbsentTime & { allDay: boolean };
  /** Distance in pixels from `top` to the label. */
  labelOffset?: number;
}

export type Gap = Box & Span;

export interface Load {
  count: number;
  bookedMin: number;
  workingMin: number;
  /** Set when time off or a holiday reduces `workingMin` to 0. */
  absenceKind?: 'timeOff' | 'holiday';
}

export interface Lane {
  key: string;
  member: Member;
  /** Its one day, or the first of its week. */
  date: string;
  blocks: Block[];
  shades: Shade[];
  gaps: Gap[];
  load: Load;
}

interface Lanes {
  lanes: Lane[];
  height: number;
  zone: string;
}

/** Time of day runs down the side, and a lane is a member's day. */
export interface HourBoard extends Lanes {
  kind: 'hours';
  hourHeight: number;
  lanesAre: 'members' | 'dates';
}

/** Days run down the side, and a lane is a member's week. */
export interface WeekBoard extends Lanes {
  kind: 'week';
  rows: (Box & { date: string; load: Load })[];
  pitch: number;
}

export type Board = HourBoard | WeekBoard;

export const clamp = (value: number, min: number, max: number) =>
  Math.max(min, Math.min(value, max));

export const bottomOf = ({ top, height }: Box) => top + height;

export const holdsY = (box: Box, y: number, slack = 0) =>
  box.top - slack <= y && y < bottomOf(box) + slack;

/** The block at `y`, `across` being how far over the lane's width, from 0 to 1. */
export const blockAt = (lane: Lane, y: number, across: number) =>
  lane.blocks.find(
    (block) => holdsY(block, y) && Math.floor(across * block.tracks) === block.track,
  );

const MIN_TOUCH_TARGET = 44;

/** The block at `y`, or else a short one whose area, padded to MIN_TOUCH_TARGET, contains `y`. */
export const findTouchedBlock = (lane: Lane, y: number, across: number) =>
  blockAt(lane, y, across) ??
  lane.blocks.find(
    (block) =>
      block.height < MIN_TOUCH_TARGET && holdsY(block, y, (MIN_TOUCH_TARGET - block.height) / 2),
  );

export function findBlock(board: Board, matches: (block: Block, lane: Lane) => boolean) {
  for (const [index, lane] of board.lanes.entries()) {
    const block = lane.blocks.find((candidate) => matches(candidate, lane));
    if (block) return { index, lane, block };
  }
  return undefined;
}
