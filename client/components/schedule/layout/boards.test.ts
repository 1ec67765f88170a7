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

const createSource = (overrides) => ({ ...team(overrides), cancelled: overrides.cancelled ?? [] });

/** `hourHeight` is 60, so a y coordinate equals the minute of the day. */
function createDayBoard(date, overrides) {
  const source = createSource(overrides);
  return hourBoard(source, source.members, [date], 60);
}
const getExtents = (boxes) => boxes.map((box) => [box.top, bottomOf(box)]);

const anyVisitTime = fc.record({
  minute: fc.integer({ min: -120, max: 1500 }),
  durationMin: fc.integer({ min: 15, max: 480 }),
});

/** The visits are cancelled, because only cancelled visits can overlap. */
const anyDayBoard = fc
  .tuple(fc.constantFrom('2027-03-14', '2027-11-07', FRIDAY), fc.array(anyVisitTime))
  .map(([date, visitTimes]) => {
    const midnight = Date.parse(at('00:00', date));
    const cancelled = visitTimes.map(({ minute, durationMin }, id) =>
      visit('ana', '09:00', durationMin, {
        id,
        status: 'cancelled',
        startAt: toIso(midnight + minute * MINUTE),
      }),
    );
    return createDayBoard(date, { cancelled });
  });

function createSplitShiftLane() {
  const workingHours = [
    { weekday: 5, start: '08:00', end: '12:00' },
    { weekday: 5, start: '13:00', end: '17:00' },
  ];
  const [lane] = createDayBoard(FRIDAY, {
    members: [member('ana', { workingHours })],
    visits: [visit('ben', '09:00', 90, { helperIds: ['ana'] })],
    cancelled: [visit('ana', '11:00', 60, { status: 'cancelled' })],
    timeOff: [{ memberId: 'ana', startAt: at('15:00'), endAt: at('18:00') }],
  }).lanes;
  return lane;
}

describe('the day board', () => {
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
  ])('on %s, a visit at %s for %i minutes covers %j', (date, startAt, durationMin, expected) => {
    const board = createDayBoard(date, {
      visits: [visit('ana', '09:00', durationMin, { startAt })],
    });
    expect(getExtents(board.lanes[0].blocks)).toEqual(expected);
  });

  test('blockAt finds every block, including overlapping blocks and on DST transition days', () => {
    fc.assert(
      fc.property(anyDayBoard, ({ lanes: [lane] }) => {
        for (const block of lane.blocks) {
          for (const y of [block.top, bottomOf(block) - 1]) {
            expect(blockAt(lane, y, (block.track + 0.5) / block.tracks)).toBe(block);
          }
        }
      }),
    );
  });

  test('placesFor computes the same positions as the layout', () => {
    fc.assert(
      fc.property(anyDayBoard, (board) => {
        for (const block of board.lanes[0].blocks) {
          expect(placesFor(board, block.visit)).toEqual(placesOf(board, block.visit.id));
        }
      }),
    );
  });

  test('non-working hours, breaks and time off are shaded', () => {
    const lane = createSplitShiftLane();
    expect(getExtents(lane.shades)).toEqual([
      [0, 480],
      [720, 780],
      [1080, 1440],
      [900, 1080],
    ]);
    expect(lane.shades.map(({ isBreak }) => isBreak)).toEqual([false, true, false, undefined]);
  });

  test('the load excludes breaks, time off and cancelled visits', () => {
    expect(createSplitShiftLane().load).toEqual({ count: 1, bookedMin: 90, workingMin: 360 });
  });

  test.each([
    ['timeOff', 'ana'],
    ['holiday', null],
  ])(
    'a full day of %s is named in the load and labelled at the first working hour',
    (absenceKind, memberId) => {
      const [lane] = createDayBoard(FRIDAY, { timeOff: [dayOff(memberId)] }).lanes;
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
    expect(getOffset(createDayBoard(date, { visits }))).toBe(expected);
  });

  test.each([
    ['09:00', 450],
    ['15:00', 660],
    ['21:00', 450],
  ])('today at %s is %i, which shows the current time during working hours', (time, expected) => {
    expect(getOffset(createDayBoard(FRIDAY, {}), at(time))).toBe(expected);
  });
});

test('a non-bookable member has a lane only on dates with a visit', () => {
  const source = createSource({
    members: [
      member('ana', { active: false }),
      member('ben', { takesVisits: false }),
      member('chen'),
    ],
    visits: [visit('ana', '09:00')],
  });
  const getMemberIds = (date) =>
    membersInView(source, daySpan(date, source.zone)).map(({ id }) => id);
  expect(getMemberIds(FRIDAY)).toEqual(['ana', 'chen']);
  expect(getMemberIds('2027-03-11')).toEqual(['chen']);
});

test('the week lists visits and the free time still ahead, each in its day’s row', () => {
  const source = createSource({
    visits: [
      visit('ana', '08:00'),
      visit('ana', '09:30'),
      visit('ana', '15:30'),
      visit('ben', '09:00'),
    ],
    timeOff: [dayOff('ben')],
  });
  const dates = datesBetween('2027-03-08', '2027-03-14');
  const { lanes, rows: expected } = weekBoard(source, source.members, dates, {
    pitch: 20,
    freeFrom: Date.parse(at('11:00')),
  });
  const [ana, ben] = lanes;
  const getLineIndex = ({ top }) => Math.floor((top - expected[4].top) / 20);

  expect(ana.gaps).toMatchObject([
    { start: Date.parse(at('11:00')), end: Date.parse(at('15:30')) },
  ]);
  expect([ana.blocks.map(getLineIndex), ana.gaps.map(getLineIndex)]).toEqual([[0, 1, 3], [2]]);
  expect(bottomOf(ana.blocks[2])).toBeLessThan(expected[5].top);
  expect(ben).toMatchObject({ gaps: [], blocks: [{ caughtBy: 'time_off' }] });
});
