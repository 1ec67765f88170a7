import {
  at,
  dayOff,
  FRIDAY,
  member,
  team,
  visit,
} from '@nightjar/domain/planning/sample-teams.test-data';
import { datesBetween, MINUTE, toIso } from '@nightjar/domain/time/dates';
import { daySpan } from '@nightjar/domain/time/zone';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { blockAt, bottomOf } from './board';
import { getInitialScrollTop, hourBoard } from './hour-board';
import { membersInView } from './member-day';
import { placesFor, placesOf } from './places';
import { weekBoard } from './week-board';

const sourceOf = (given) => ({ ...team(given), cancelled: given.cancelled ?? [] });

/** An hour is 60 pixels high, so positions read as minutes. */
function dayOf(date, given) {
  const source = sourceOf(given);
  return hourBoard(source, source.members, [date], 60);
}
const extents = (boxes) => boxes.map((box) => [box.top, bottomOf(box)]);

describe('the day', () => {
  test.each([
    ['2027-03-14', '2027-03-14T13:00Z', 60, [[540, 600]]],
    ['2027-11-07', '2027-11-07T14:00Z', 60, [[540, 600]]],
    ['2027-03-14', '2027-03-14T06:00Z', 60, [[60, 120]]],
    ['2027-03-14', '2027-03-14T06:30Z', 60, [[90, 210]]],
    ['2027-11-07', '2027-11-07T05:00Z', 60, [[60, 120]]],
    ['2027-06-15', '2027-06-16T01:30Z', 60, [[1290, 1350]]],
    ['2027-06-16', '2027-06-16T01:30Z', 60, []],
    ['2027-06-13', '2027-06-14T03:00Z', 120, [[1380, 1440]]],
    ['2027-06-14', '2027-06-14T03:00Z', 120, [[0, 60]]],
    ['2027-06-14', '2027-06-14T03:00Z', 60, []],
  ])('on %s, a visit at %s for %i minutes covers %j', (date, startAt, durationMin, rows) => {
    const board = dayOf(date, { visits: [visit('ana', '09:00', durationMin, { startAt })] });
    expect(extents(board.lanes[0].blocks)).toEqual(rows);
  });

  test('every block can be hit, even in a doubled hour or beside cancelled ones', () => {
    const anyVisit = fc.record({
      minute: fc.integer({ min: -120, max: 1500 }),
      length: fc.integer({ min: 15, max: 480 }),
    });
    const anyDate = fc.constantFrom('2027-03-14', '2027-11-07', FRIDAY);
    fc.assert(
      fc.property(anyDate, fc.array(anyVisit), (date, shapes) => {
        const midnight = Date.parse(at('00:00', date));
        const cancelled = shapes.map(({ minute, length }, id) =>
          visit('ana', '09:00', length, {
            id,
            status: 'cancelled',
            startAt: toIso(midnight + minute * MINUTE),
          }),
        );
        const board = dayOf(date, { cancelled });
        const [lane] = board.lanes;
        for (const block of lane.blocks) {
          for (const y of [block.top, bottomOf(block) - 1]) {
            expect(blockAt(lane, y, (block.track + 0.5) / block.tracks)).toBe(block);
          }
          expect(placesFor(board, block.visit)).toEqual(placesOf(board, block.visit.id));
        }
      }),
    );
  });

  test('shades off hours, breaks and time off, and counts the load against what is left', () => {
    const workingHours = [
      { weekday: 5, start: '08:00', end: '12:00' },
      { weekday: 5, start: '13:00', end: '17:00' },
    ];
    const [lane] = dayOf(FRIDAY, {
      members: [member('ana', { workingHours })],
      visits: [visit('ben', '09:00', 90, { helperIds: ['ana'] })],
      cancelled: [visit('ana', '11:00', 60, { status: 'cancelled' })],
      timeOff: [{ memberId: 'ana', startAt: at('15:00'), endAt: at('18:00') }],
    }).lanes;
    expect(extents(lane.shades)).toEqual([
      [0, 480],
      [720, 780],
      [1080, 1440],
      [900, 1080],
    ]);
    expect(lane.shades.map(({ isBreak }) => isBreak)).toEqual([false, true, false, undefined]);
    expect(lane.load).toEqual({ count: 1, bookedMin: 90, workingMin: 360 });
  });

  test.each([
    ['timeOff', 'ana'],
    ['holiday', null],
  ])(
    'a full day of %s is named in the load and labelled at the first working hour',
    (absenceKind, memberId) => {
      const [lane] = dayOf(FRIDAY, { timeOff: [dayOff(memberId)] }).lanes;
      expect(lane).toMatchObject({
        load: { absenceKind },
        shades: [{ top: 0, height: 1440, labelOffset: 480 }],
      });
    },
  );
});

describe('the initial scroll offset', () => {
  const VIEWPORT_HEIGHT = 360;
  const getOffset = (board, now = at('05:00')) =>
    getInitialScrollTop(board, Date.parse(now), VIEWPORT_HEIGHT);

  test.each([
    ['the first working hour', FRIDAY, [], 450],
    ['an earlier visit', FRIDAY, [visit('ben', '06:00')], 330],
    [
      'work, ignoring an overnight visit',
      FRIDAY,
      [visit('ana', '23:00', 120, { startAt: at('23:00', '2027-03-11') })],
      450,
    ],
    ['8:00 on a non-working day', '2027-03-13', [], 450],
  ])('is half an hour before %s', (_, date, visits, expected) => {
    expect(getOffset(dayOf(date, { visits }))).toBe(expected);
  });

  test.each([
    ['09:00', 450],
    ['15:00', 660],
    ['21:00', 450],
  ])('today at %s is %i, which shows the current time during working hours', (clock, expected) => {
    expect(getOffset(dayOf(FRIDAY, {}), at(clock))).toBe(expected);
  });
});

test('someone who no longer takes visits has a column only while they have some', () => {
  const source = sourceOf({
    members: [
      member('ana', { active: false }),
      member('ben', { takesVisits: false }),
      member('chen'),
    ],
    visits: [visit('ana', '09:00')],
  });
  const inView = (date) => membersInView(source, daySpan(date, source.zone)).map(({ id }) => id);
  expect(inView(FRIDAY)).toEqual(['ana', 'chen']);
  expect(inView('2027-03-11')).toEqual(['chen']);
});

test('the week lists visits and the free time still ahead, each in its day’s row', () => {
  const source = sourceOf({
    visits: [
      visit('ana', '08:00'),
      visit('ana', '09:30'),
      visit('ana', '15:30'),
      visit('ben', '09:00'),
    ],
    timeOff: [dayOff('ben')],
  });
  const dates = datesBetween('2027-03-08', '2027-03-14');
  const { lanes, rows } = weekBoard(source, source.members, dates, {
    pitch: 20,
    freeFrom: Date.parse(at('11:00')),
  });
  const [ana, ben] = lanes;
  const line = ({ top }) => Math.floor((top - rows[4].top) / 20);

  expect(ana.gaps).toMatchObject([
    { start: Date.parse(at('11:00')), end: Date.parse(at('15:30')) },
  ]);
  expect([ana.blocks.map(line), ana.gaps.map(line)]).toEqual([[0, 1, 3], [2]]);
  expect(bottomOf(ana.blocks[2])).toBeLessThan(rows[5].top);
  expect(ben).toMatchObject({ gaps: [], blocks: [{ caughtBy: 'time_off' }] });
});
