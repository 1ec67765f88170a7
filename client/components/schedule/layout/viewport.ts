/** The part of the board that is on screen, without the header and the gutter. */
import { bottomOf, clamp, type Board, type Point } from './board';
import type { Place } from './places';

export interface Size {
  width: number;
  height: number;
}
export type Viewport = Point & Size;

export const NO_VIEWPORT: Viewport = { x: 0, y: 0, width: 0, height: 0 };
export const GUTTER_WIDTH = 52;
export const HEADER_HEIGHT = 64;

const MIN_LANE_WIDTH = 136;
const BAND = 160;
/** In lanes. Every batch costs a repaint, so the sparse lanes of a day mount several at a time. */
const LANE_OVERSCAN = { hours: { batchSize: 3, margin: 2 }, week: { batchSize: 1, margin: 1 } };
const EDGE = 40;
const REVEAL_MARGIN = 48;

/** Divides `width` among the lanes down to MIN_LANE_WIDTH; below that, lanes have a fixed width. */
export function laneWidthFor(width: number, lanes: number) {
  const share = width / Math.max(1, lanes);
  if (share >= MIN_LANE_WIDTH) return share;
  return width < 600 ? 150 : 176;
}

/** Inclusive lane indexes, and vertical bounds in pixels. */
export interface RenderRange {
  firstLane: number;
  lastLane: number;
  top: number;
  bottom: number;
}

/** Rounded outwards to whole lanes and bands, so that most scroll frames leave it unchanged. */
export function getVisibleRange({ x, y, width, height }: Viewport, laneWidth: number): RenderRange {
  const firstLane = Math.floor(x / laneWidth);
  const top = Math.floor(y / BAND) * BAND;
  return {
    firstLane,
    lastLane: firstLane + Math.ceil(width / laneWidth),
    top,
    bottom: top + BAND + height,
  };
}

export function addOverscan(visible: RenderRange, boardKind: Board['kind']): RenderRange {
  const { batchSize, margin } = LANE_OVERSCAN[boardKind];
  const offsetInBatch = visible.firstLane % batchSize;
  return {
    firstLane: Math.max(0, visible.firstLane - offsetInBatch - margin),
    lastLane: visible.lastLane - offsetInBatch + batchSize - 1 + margin,
    top: visible.top - BAND,
    bottom: visible.bottom + BAND,
  };
}

/** The least scrolling that shows a place. */
export function offsetShowing(view: Viewport, place: Place, laneWidth: number): Point {
  const left = place.index * laneWidth;
  const x = Math.min(left, Math.max(view.x, left + laneWidth - view.width));
  const lowest = Math.max(view.y, bottomOf(place) + REVEAL_MARGIN - view.height);
  return { x, y: Math.max(0, Math.min(place.top - REVEAL_MARGIN, lowest)) };
}

/** How hard a drag at `position` along a side of `length` pulls at its ends, from -1 to 1. */
export function edgePull(position: number, length: number) {
  if (position < EDGE) return -clamp((EDGE - position) / (2 * EDGE), 0, 1);
  return clamp((position - length + EDGE) / (2 * EDGE), 0, 1);
}
