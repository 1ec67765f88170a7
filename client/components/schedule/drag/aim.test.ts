import { at, FRIDAY, team, visit } from '@nightjar/domain/planning/sample-teams.test-data';
import { crewOf } from '@nightjar/domain/schedule/diary';
import { datesBetween } from '@nightjar/domain/time/dates';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hourBoard } from '../layout/hour-board';
import { weekBoard } from '../layout/week-board';
import { aim, findGrip, tappedStart } from './aim';
import { nudge } from './nudge';

const SPRING_FORWARD = '2027-03-14';
const WEEK = datesBetween('2027-03-08', SPRING_FORWARD);
const createSource = (visits) => ({ ...team({ visits }), cancelled: [] });

/** `hourHeight` is 60, so a y coordinate equals the minute of the day. */
function createDayBoard(visits, date = FRIDAY) {
  const source = createSource(visits);
  return hourBoard(source, source.members, [date], 60);
}

const getPosition = (board, [laneIndex, y]) => ({ lane: board.lanes[laneIndex], y });
const findGripAt = (board, from) => findGrip(board, getPosition(board, from), 0.5, 'mouse');
const simulateDrag = (board, from, to) =>
  aim(board, findGripAt(board, from), getPosition(board, to));

test('a horizontal move keeps a start that is off the 15-minute grid', () => {
  const board = createDayBoard([visit('ana', '09:10')]);
  expect(simulateDrag(board, [0, 560], [1, 565])).toMatchObject({
    technicianId: 'ben',
    startAt: at('09:10'),
  });
});

test('a vertical move snaps to the 15-minute grid', () => {
  const board = createDayBoard([visit('ana', '09:10')]);
  expect(simulateDrag(board, [0, 560], [0, 620])).toMatchObject({
    technicianId: 'ana',
    startAt: at('10:15'),
  });
});

test('a move is clamped to the day', () => {
  const board = createDayBoard([visit('ana', '09:10')]);
  expect(simulateDrag(board, [0, 560], [0, -500]).startAt).toBe(at('00:00'));
  expect(simulateDrag(board, [0, 560], [0, 5000]).startAt).toBe(at('23:45'));
});

test('a horizontal move in the repeated DST hour keeps its instant', () => {
  const startAt = '2027-11-07T06:00:00.000Z';
  const board = createDayBoard([visit('ana', '01:00', 60, { startAt })], '2027-11-07');
  expect(simulateDrag(board, [0, 70], [1, 70])).toMatchObject({ technicianId: 'ben', startAt });
});

test('dragging the second block of an overnight visit moves the whole visit', () => {
  const saturday = createDayBoard([visit('ana', '23:00', 120)], '2027-03-13');
  expect(simulateDrag(saturday, [0, 20], [0, 50]).startAt).toBe(at('23:30'));
});

test('only the second block of an overnight visit resizes it', () => {
  const visits = [visit('ana', '23:00', 120)];
  const saturday = createDayBoard(visits, '2027-03-13');
  expect(simulateDrag(saturday, [0, 58], [0, 118])).toMatchObject({
    startAt: at('23:00'),
    durationMin: 180,
  });
  expect(findGripAt(createDayBoard(visits), [0, 1438]).kind).toBe('move');
});

test('dragging a crew member’s block to another lane replaces only that member', () => {
  const board = createDayBoard([visit('ana', '09:00', 60, { helperIds: ['ben'] })]);
  expect(crewOf(simulateDrag(board, [1, 560], [2, 560]))).toEqual(['ana', 'chen']);
  expect(crewOf(simulateDrag(board, [0, 560], [2, 560]))).toEqual(['chen', 'ben']);
});

test('a drop on the lane of another crew member leaves the crew unchanged', () => {
  const board = createDayBoard([visit('ana', '09:00', 60, { helperIds: ['ben'] })]);
  expect(crewOf(simulateDrag(board, [0, 560], [1, 560]))).toEqual(['ana', 'ben']);
});

test.each(['in_progress', 'completed', 'missed'])(
  'a visit with status %s is not draggable',
  (status) => {
    expect(
      findGripAt(createDayBoard([visit('ana', '09:00', 60, { status })]), [0, 560]),
    ).toBeNull();
  },
);

test.each([530, 547, 554, 565])('a touch at y = %i moves the 15-minute block at 540–555', (y) => {
  const board = createDayBoard([visit('ana', '09:00', 15)]);
  expect(findGrip(board, getPosition(board, [0, y]), 0.5, 'touch')).toMatchObject({
    kind: 'move',
    block: { top: 540 },
  });
});

test('a drag over empty time selects the same range in either direction', () => {
  const board = createDayBoard([visit('ana', '09:00', 75)]);
  expect(simulateDrag(board, [1, 545], [2, 628])).toEqual({
    technicianId: 'ben',
    startAt: at('09:00'),
    durationMin: 90,
  });
  expect(simulateDrag(board, [1, 625], [1, 542])).toEqual({
    technicianId: 'ben',
    startAt: at('09:00'),
    durationMin: 90,
  });
});

test('a tap rounds down to the half hour', () => {
  const board = createDayBoard([visit('ana', '09:00', 75)]);
  expect(tappedStart(board, getPosition(board, [1, 625]))).toBe(at('10:00'));
});

test('a tap does not round down into the previous visit', () => {
  const board = createDayBoard([visit('ana', '09:00', 75)]);
  expect(tappedStart(board, getPosition(board, [0, 625]))).toBe(at('10:15'));
});

test('every drag produces a valid durationMin', () => {
  const anyDate = fc.constantFrom(FRIDAY, SPRING_FORWARD, '2027-11-07');
  const anyStart = fc.oneof(fc.constant(88), fc.nat(1439));
  fc.assert(
    fc.property(anyDate, anyStart, fc.integer({ min: -200, max: 1700 }), (date, from, to) => {
      const board = createDayBoard(
        [visit('ana', '00:30', 60, { startAt: at('00:30', date) })],
        date,
      );
      const { durationMin } = simulateDrag(board, [0, from], [0, to]);
      expect(durationMin).toSatisfy(
        (minutes) => minutes % 15 === 0 && minutes >= 15 && minutes <= 480,
      );
    }),
  );
});

test('a drag across a DST transition keeps the local time', () => {
  const source = createSource([visit('ana', '09:00')]);
  const board = hourBoard(source, source.members.slice(0, 1), WEEK, 60);
  expect(simulateDrag(board, [4, 560], [6, 560]).startAt).toBe('2027-03-14T13:00:00.000Z');
});

test('a keyboard move across a DST transition keeps the local time', () => {
  const source = createSource([visit('ana', '09:00')]);
  const board = hourBoard(source, source.members.slice(0, 1), WEEK, 60);
  const dragState = { grip: findGripAt(board, [4, 560]), index: 4, placement: source.visits[0] };
  for (const axis of ['lane', 'day']) {
    const { placement } = nudge(board, nudge(board, dragState, axis, 1), axis, 1);
    expect(placement.startAt).toBe('2027-03-14T13:00:00.000Z');
  }
});

function createWeekFixture() {
  const source = createSource([visit('ana', '09:00'), visit('ben', '08:00', 240)]);
  const board = weekBoard(source, source.members, WEEK, { pitch: 20, freeFrom: 0 });
  const from = [0, board.lanes[0].blocks[0].top];
  return { board, from };
}

test('a drop on a day of the team week keeps the local time', () => {
  const { board, from } = createWeekFixture();
  expect(simulateDrag(board, from, [2, board.rows[6].top + 1])).toMatchObject({
    technicianId: 'chen',
    startAt: at('09:00', SPRING_FORWARD),
  });
});

test('a drop on a gap of the team week uses the nearest start in that gap', () => {
  const { board, from } = createWeekFixture();
  expect(simulateDrag(board, from, [1, board.lanes[1].gaps.at(-1).top])).toMatchObject({
    technicianId: 'ben',
    startAt: at('12:00'),
  });
});
