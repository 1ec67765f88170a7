import { at, FRIDAY, team, visit } from '@nightjar/domain/planning/sample-teams.test-data';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { hourBoard } from '../layout/hour-board';
import { findGrip } from './aim';
import { createDragStore } from './drag-store';
import { followPointer } from './pointer-drag';

beforeEach(() => void vi.stubGlobal('requestAnimationFrame', vi.fn()));
afterEach(() => void vi.unstubAllGlobals());

/**
 * Starts dragging Ana's 9:00 visit at 9:20. One pixel is one minute. The viewport shows two lanes
 * from 8:00 to 14:00, and its origin is at window position (50, 200).
 */
function startDrag() {
  const source = { ...team({ visits: [visit('ana', '09:00')] }), cancelled: [] };
  const board = hourBoard(source, source.members, [FRIDAY], 60);
  const viewport = { x: 0, y: 480, width: 300, height: 360 };
  const store = createDragStore();
  store.pills.set('2027-03-13', { measureInWindow: (callback) => callback(100, 70, 90, 44) });
  const scroller = { viewport: () => viewport, scrollTo: vi.fn(), lock: vi.fn() };
  const { moveTo } = followPointer(
    { store, scroller, surface: () => ({ board, laneWidth: 150 }) },
    findGrip(board, { lane: board.lanes[0], y: 560 }, 0.5, 'mouse'),
    {
      by: 'mouse',
      onBoard: { x: 75, y: 560 },
      inWindow: { x: 125, y: 280 },
      offset: { ...viewport },
    },
  );
  return { moveTo, viewport, getPlacement: () => store.get().placement };
}

test('scrolling two hours during a drag moves the visit two hours', () => {
  const { moveTo, viewport, getPlacement } = startDrag();
  viewport.y += 120;
  moveTo({ x: 125, y: 280 });
  expect(getPlacement().startAt).toBe(at('11:00'));
});

test('a pointer beyond the viewport targets the last visible lane and time', () => {
  const { moveTo, getPlacement } = startDrag();
  moveTo({ x: 900, y: 900 });
  expect(getPlacement()).toMatchObject({ technicianId: 'ben', startAt: at('13:45') });
});

test('a pointer on a day pill changes only the date', () => {
  const { moveTo, getPlacement } = startDrag();
  moveTo({ x: 150, y: 90 });
  expect(getPlacement()).toMatchObject({ technicianId: 'ana', startAt: at('09:00', '2027-03-13') });
});

test('a pointer above the board and beside the day pills leaves the visit unchanged', () => {
  const { moveTo, getPlacement } = startDrag();
  moveTo({ x: 250, y: 90 });
  expect(getPlacement()).toMatchObject({ technicianId: 'ana', startAt: at('09:00') });
});
