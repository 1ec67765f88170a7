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
const sourceOf = (visits) => ({ ...team({ visits }), cancelled: [] });

/** An hour is 60 pixels high, so positions read as minutes. */
function dayOf(visits, date = FRIDAY) {
  const source = sourceOf(visits);
  return hourBoard(source, source.members, [date], 60);
}

const spot = (board, [index, y]) => ({ lane: board.lanes[index], y });
const grip = (board, from) => findGrip(board, spot(board, from), 0.5, 'mouse');
const drag = (board, from, to) => aim(board, grip(board, from), spot(board, to));

test('a move snaps to the quarter hour, but sideways keeps an odd start', () => {
  const board = dayOf([visit('ana', '09:10')]);
  expect(drag(board, [0, 560], [1, 565])).toMatchObject({
    technicianId: 'ben',
    startAt: at('09:10'),
  });
  expect(drag(board, [0, 560], [0, 620])).toMatchObject({
    technicianId: 'ana',
    startAt: at('10:15'),
  });
  expect(drag(board, [0, 560], [0, -500]).startAt).toBe(at('00:00'));
  expect(drag(board, [0, 560], [0, 5000]).startAt).toBe(at('23:45'));
});

test('a sideways move in the second of a doubled hour keeps its instant', () => {
  const startAt = '2027-11-07T06:00:00.000Z';
  const board = dayOf([visit('ana', '01:00', 60, { startAt })], '2027-11-07');
  expect(drag(board, [0, 70], [1, 70])).toMatchObject({ technicianId: 'ben', startAt });
});

test('the part of a visit after midnight moves the whole, and only that part resizes', () => {
  const visits = [visit('ana', '23:00', 120)];
  const saturday = dayOf(visits, '2027-03-13');
  expect(drag(saturday, [0, 20], [0, 50]).startAt).toBe(at('23:30'));
  expect(drag(saturday, [0, 58], [0, 118])).toMatchObject({
    startAt: at('23:00'),
    durationMin: 180,
  });
  expect(grip(dayOf(visits), [0, 1438]).kind).toBe('move');
});

test('a crew’s block hands over only that person’s part', () => {
  const board = dayOf([visit('ana', '09:00', 60, { helperIds: ['ben'] })]);
  expect(crewOf(drag(board, [1, 560], [2, 560]))).toEqual(['ana', 'chen']);
  expect(crewOf(drag(board, [0, 560], [2, 560]))).toEqual(['chen', 'ben']);
  expect(crewOf(drag(board, [0, 560], [1, 560]))).toEqual(['ana', 'ben']);
});

test.each(['in_progress', 'completed', 'missed'])('a visit that is %s gives no grip', (status) => {
  expect(grip(dayOf([visit('ana', '09:00', 60, { status })]), [0, 560])).toBeNull();
});

test.each([530, 547, 554, 565])('a touch at y = %i moves the 15-minute block at 540–555', (y) => {
  const board = dayOf([visit('ana', '09:00', 15)]);
  expect(findGrip(board, spot(board, [0, y]), 0.5, 'touch')).toMatchObject({
    kind: 'move',
    block: { top: 540 },
  });
});

test('a sweep books its length in either direction, and a tap the half hour', () => {
  const board = dayOf([visit('ana', '09:00', 75)]);
  expect(drag(board, [1, 545], [2, 628])).toEqual({
    technicianId: 'ben',
    startAt: at('09:00'),
    durationMin: 90,
  });
  expect(drag(board, [1, 625], [1, 542])).toEqual({
    technicianId: 'ben',
    startAt: at('09:00'),
    durationMin: 90,
  });
  expect(tappedStart(board, spot(board, [1, 625]))).toBe(at('10:00'));
  expect(tappedStart(board, spot(board, [0, 625]))).toBe(at('10:15'));
});

test('no drag gives a length that the server would refuse', () => {
  const anyDate = fc.constantFrom(FRIDAY, SPRING_FORWARD, '2027-11-07');
  const anyStart = fc.oneof(fc.constant(88), fc.nat(1439));
  fc.assert(
    fc.property(anyDate, anyStart, fc.integer({ min: -200, max: 1700 }), (date, from, to) => {
      const board = dayOf([visit('ana', '00:30', 60, { startAt: at('00:30', date) })], date);
      const { durationMin } = drag(board, [0, from], [0, to]);
      expect(durationMin).toSatisfy((length) => length % 15 === 0 && length >= 15 && length <= 480);
    }),
  );
});

test('a move over a clock change keeps the time of day, by pointer and by key', () => {
  const source = sourceOf([visit('ana', '09:00')]);
  const board = hourBoard(source, source.members.slice(0, 1), WEEK, 60);
  expect(drag(board, [4, 560], [6, 560]).startAt).toBe('2027-03-14T13:00:00.000Z');

  const held = { grip: grip(board, [4, 560]), index: 4, placement: source.visits[0] };
  for (const way of ['lane', 'day']) {
    const { placement } = nudge(board, nudge(board, held, way, 1), way, 1);
    expect(placement.startAt).toBe('2027-03-14T13:00:00.000Z');
  }
});

test('in the team’s week a visit keeps its time, or takes the nearest in the gap it is put on', () => {
  const source = sourceOf([visit('ana', '09:00'), visit('ben', '08:00', 240)]);
  const board = weekBoard(source, source.members, WEEK, { pitch: 20, freeFrom: 0 });
  const from = [0, board.lanes[0].blocks[0].top];
  expect(drag(board, from, [2, board.rows[6].top + 1])).toMatchObject({
    technicianId: 'chen',
    startAt: at('09:00', SPRING_FORWARD),
  });
  expect(drag(board, from, [1, board.lanes[1].gaps.at(-1).top])).toMatchObject({
    technicianId: 'ben',
    startAt: at('12:00'),
  });
});
