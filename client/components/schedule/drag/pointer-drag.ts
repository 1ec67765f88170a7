import type { ScrollerHandle } from '../grid/scroller-props';
import { clamp, type Board, type Point } from '../layout/board';
import { edgePull, HEADER_HEIGHT, type Viewport } from '../layout/viewport';
import { lineAt } from '../layout/week-board';
import { isSamePlace } from '../moves/verdict';
import { aim, startOn, type Grip } from './aim';
import type { Drag, DragStore } from './drag-store';

/** In pixels per millisecond, at the strongest pull. */
const EDGE_SPEED = 1.1;
/** A visit picked up near an edge must be moved towards it before the board scrolls. */
const INTENT = 12;

export interface Surface {
  board: Board;
  laneWidth: number;
}

export interface Press {
  by: 'mouse' | 'touch';
  onBoard: Point;
  inWindow: Point;
  /** How far the board was scrolled. */
  offset: Point;
}

export function spotAt({ board, laneWidth }: Surface, { x, y }: Point) {
  const index = clamp(Math.floor(x / laneWidth), 0, board.lanes.length - 1);
  const lane = board.lanes[index];
  return lane && { lane, y, index, across: x / laneWidth - index };
}

function measurePills({ pills }: DragStore) {
  const areas: (Viewport & { date: string })[] = [];
  for (const [date, pill] of pills) {
    pill.measureInWindow((x, y, width, height) => areas.push({ date, x, y, width, height }));
  }
  return ({ x, y }: Point) =>
    areas.find((a) => x >= a.x && x <= a.x + a.width && y >= a.y && y <= a.y + a.height)?.date;
}

const isSame = (a: Drag, b: Drag) =>
  a.index === b.index &&
  a.top === b.top &&
  a.pillDate === b.pillDate &&
  isSamePlace(a.placement, b.placement);

interface Setting {
  store: DragStore;
  scroller: ScrollerHandle;
  /** Asked anew at each step, since a colleague's change can redraw the board in mid-drag. */
  surface: () => Surface;
}

/** Follows one drag, aiming again whenever the pointer or the board moves. */
export function followPointer({ store, scroller, surface }: Setting, grip: Grip, press: Press) {
  const { by, onBoard, inWindow, offset } = press;
  const corner = { x: inWindow.x - onBoard.x + offset.x, y: inWindow.y - onBoard.y + offset.y };
  const pillAt = measurePills(store);
  let pointer = inWindow;
  let lastFrame: number | undefined;

  const isAboveBoard = () => pointer.y < corner.y - HEADER_HEIGHT;

  function computeDrag(): Drag | undefined {
    const [viewport, { board }] = [scroller.viewport(), surface()];
    // Clamped to the viewport, so that a drop never lands on a time or lane that is not visible.
    const spot = spotAt(surface(), {
      x: viewport.x + clamp(pointer.x - corner.x, 0, viewport.width - 1),
      y: viewport.y + clamp(pointer.y - corner.y, 0, viewport.height - 1),
    });
    if (!spot) return undefined;
    const { index } = spot;
    if (grip.kind === 'move' && isAboveBoard()) {
      const pillDate = pillAt(pointer);
      const startAt = startOn(grip.block, pillDate ?? grip.block.date, board.zone);
      return { grip, by, index, pillDate, placement: { ...grip.block.visit, startAt } };
    }
    const placement = aim(board, grip, spot);
    const top = board.kind === 'week' ? lineAt(board, spot.y).top : undefined;
    return placement ? { grip, by, index, top, placement } : undefined;
  }

  function update() {
    const [shown, next] = [store.get(), computeDrag()];
    if (next && !(shown?.grip === grip && isSame(shown, next))) store.set(next);
  }

  function pull(axis: 'x' | 'y', length: number) {
    const strength = edgePull(pointer[axis] - corner[axis], length);
    return (pointer[axis] - inWindow[axis]) * Math.sign(strength) > INTENT ? strength : 0;
  }

  function scrollAtEdges(elapsed: number) {
    if (isAboveBoard()) return;
    const view = scroller.viewport();
    const x = grip.kind === 'move' ? Math.round(pull('x', view.width) * EDGE_SPEED * elapsed) : 0;
    const y = Math.round(pull('y', view.height) * EDGE_SPEED * elapsed);
    if (x || y) scroller.scrollTo({ x: view.x + x, y: view.y + y });
  }

  function onFrame(time: number) {
    scrollAtEdges(Math.min(50, time - (lastFrame ?? time)));
    update();
    lastFrame = time;
    frame = requestAnimationFrame(onFrame);
  }

  let frame = requestAnimationFrame(onFrame);
  scroller.lock(true);
  update();
  return {
    moveTo(point: Point) {
      pointer = point;
      update();
    },
    stop() {
      cancelAnimationFrame(frame);
      scroller.lock(false);
    },
  };
}
