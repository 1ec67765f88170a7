import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findEndStateConflict } from '../schedule/conflicts';
import { createDiary, crewOf } from '../schedule/diary';
import { overlaps } from '../time/spans';
import { proposePlacements } from './move-proposals';
import {
  anyTeam,
  at,
  canOffer,
  dayOff,
  FRIDAY,
  MONDAY,
  NAMES,
  team,
  visit,
} from './sample-teams.test-data';
import { fillSeats } from './seating';

function propose(staff, visits, wishes = {}) {
  const places = proposePlacements(staff, visits, wishes);
  return visits.map(({ id }) => places.get(id)).map((to) => to && [...crewOf(to), to.startAt]);
}

/** Tries every substitute in every seat. */
function canAllKeepTimes(staff, [next, ...rest], sick) {
  if (!next) return true;
  const well = NAMES.filter((id) => !sick.includes(id));
  const crews = crewOf(next).reduce(
    (partial, id) =>
      partial.flatMap((crew) => (sick.includes(id) ? well : [id]).map((taker) => [...crew, taker])),
    [[]],
  );
  return crews.some(([technicianId, ...helperIds]) => {
    const covered = { ...next, technicianId, helperIds };
    const visits = staff.visits.map((other) => (other === next ? covered : other));
    return (
      canOffer(staff, covered) &&
      canAllKeepTimes({ ...staff, visits, diary: createDiary(visits, staff.timeOff) }, rest, sick)
    );
  });
}

test("when all of the sick technicians' visits can keep their times, the proposal keeps them all", () => {
  let coverable = 0;
  fc.assert(
    fc.property(anyTeam(1), fc.constantFrom(['ana'], ['ana', 'ben']), (healthy, sick) => {
      const staff = team({ ...healthy, now: at('00:00'), timeOff: sick.map((id) => dayOff(id)) });
      const ticked = staff.visits.filter((one) => crewOf(one).some((id) => sick.includes(id)));
      if (ticked.length < 2 || !canAllKeepTimes(staff, ticked, sick)) return;
      coverable += 1;
      expect(propose(staff, ticked).map((to) => to?.at(-1))).toEqual(
        ticked.map(({ startAt }) => startAt),
      );
    }),
    { numRuns: 1000 },
  );
  expect(coverable).toBeGreaterThan(50);
});

test('whatever is ticked, any part of the proposal can be applied', () => {
  const anyWishes = fc.record(
    {
      away: fc.constantFrom(
        { memberId: 'ana' },
        { memberId: 'ben', from: at('00:00'), to: at('24:00') },
      ),
      technicianIds: fc.subarray(NAMES),
      dates: fc.subarray([FRIDAY, '2027-03-14', MONDAY], { minLength: 1 }),
    },
    { requiredKeys: [] },
  );
  const coins = fc.infiniteStream(fc.boolean());
  fc.assert(
    fc.property(anyTeam(2), fc.oneof(fc.constant({}), anyWishes), coins, (staff, wishes, coin) => {
      const ticked = staff.visits.filter(() => coin.next().value);
      const places = proposePlacements(staff, ticked, wishes);
      const moved = ticked
        .filter(({ id }) => places.has(id))
        .map((one) => ({ ...one, ...places.get(one.id) }));
      for (const part of [moved, moved.filter(() => coin.next().value)]) {
        expect(findEndStateConflict(staff.visits, staff.timeOff, part)).toBeNull();
      }
      for (const after of moved) {
        const before = ticked.find(({ id }) => id === after.id);
        expect(new Set(crewOf(after)).size).toBe(crewOf(before).length);
        const sent = crewOf(after).filter(
          (id) => after.startAt !== before.startAt || !crewOf(before).includes(id),
        );
        expect(
          sent.filter(
            (technicianId) => !canOffer(staff, { ...after, technicianId, helperIds: [] }),
          ),
        ).toEqual([]);
      }
    }),
    { numRuns: 200 },
  );
});

test('seats are all filled whenever some filling exists', () => {
  // Each person's day is cut into seats, which then also admit others as decoys.
  const people = Array.from({ length: 12 }, (_, index) => `person ${index}`);
  const anyDay = fc.array(
    fc.tuple(fc.integer({ min: 1, max: 6 }), fc.shuffledSubarray(people, { maxLength: 4 })),
    { minLength: 4, maxLength: 8 },
  );
  fc.assert(
    fc.property(fc.tuple(...people.map(() => anyDay)), (days) => {
      const seats = days.flatMap((day, index) => {
        let end = 0;
        return day.map(([length, decoys]) => ({
          start: end,
          end: (end += length),
          candidates: [...new Set([...decoys, people[index]])],
        }));
      });
      const seating = fillSeats(seats.map((seat) => [seat]));
      expect(seating.size).toBe(seats.length);
      const doubled = seats.filter((a) =>
        seats.some((b) => a !== b && overlaps(a, b) && seating.get(a) === seating.get(b)),
      );
      expect(doubled).toEqual([]);
    }),
  );
});

test('the first free colleague is not taken when only they can cover another visit', () => {
  const ticked = [visit('ana', '09:00'), visit('ben', '09:30', 120)];
  const visits = [...ticked, visit('dara', '11:00', 240)];
  expect(propose(team({ visits, size: 4 }), ticked)).toEqual([
    ['dara', at('09:00')],
    ['chen', at('09:30')],
  ]);
});

test('a sick helper is replaced and the lead stays', () => {
  const crewed = visit('ben', '09:00', 60, { helperIds: ['ana'] });
  expect(propose(team({ visits: [crewed], timeOff: [dayOff('ana')] }), [crewed])).toEqual([
    ['ben', 'chen', at('09:00')],
  ]);
});

test('with nobody free it is the nearest opening: that day with another, else the next with the same', () => {
  const ticked = visit('ana', '10:00');
  const away = { memberId: 'ana', from: at('00:00'), to: at('24:00') };
  const withBen = (length) =>
    team({ visits: [ticked, visit('ben', '08:00', length), visit('ben', '16:00')], size: 2 });
  expect(propose(withBen(180), [ticked], { away })).toEqual([['ben', at('11:00')]]);
  expect(propose(withBen(480), [ticked], { away })).toEqual([['ana', at('10:00', MONDAY)]]);
  expect(
    propose(team({ visits: [ticked], size: 1 }), [ticked], { away: { memberId: 'ana' } }),
  ).toEqual([undefined]);
});

test("a leaver's customer gets the same new technician each time", () => {
  const ticked = [
    visit('ana', '09:00'),
    visit('ana', '09:00', 60, { startAt: at('09:00', MONDAY) }),
  ];
  const visits = [...ticked, visit('ben', '14:00', 60, { startAt: at('14:00', MONDAY) })];
  expect(
    propose(team({ visits }), ticked, { away: { memberId: 'ana' } }).map(([lead]) => lead),
  ).toEqual(['ben', 'ben']);
});

test('on days that the office picks, visits keep their crews and, where free, their times', () => {
  const ticked = [visit('ana', '09:00'), visit('ana', '10:00'), visit('ben', '09:00')];
  const visits = [...ticked, visit('ana', '08:00', 90, { startAt: at('08:00', MONDAY) })];
  expect(propose(team({ visits }), ticked, { dates: [MONDAY] })).toEqual([
    ['ana', at('11:00', MONDAY)],
    ['ana', at('10:00', MONDAY)],
    ['ben', at('09:00', MONDAY)],
  ]);
});

test('a picked day is packed tight when that is the only way to fit everything', () => {
  const ticked = [visit('ana', '08:00', 240), visit('ana', '13:00')];
  const visits = [...ticked, visit('ana', '08:00', 240, { startAt: at('08:00', MONDAY) })];
  expect(propose(team({ visits, size: 1 }), ticked, { dates: [MONDAY] })).toEqual([
    ['ana', at('12:00', MONDAY)],
    ['ana', at('16:00', MONDAY)],
  ]);
});

test.each([
  [false, undefined],
  [true, ['ana', at('16:00', '2027-03-16')]],
])(
  'with allowLaterDates %s, a visit that does not fit on dates gets %j',
  (allowLaterDates, expected) => {
    const selected = [visit('ana', '08:00'), visit('ana', '16:00')];
    const visits = [...selected, visit('ana', '09:00', 480, { startAt: at('09:00', MONDAY) })];
    expect(
      propose(team({ visits, size: 1 }), selected, { dates: [MONDAY], allowLaterDates }),
    ).toEqual([['ana', at('08:00', MONDAY)], expected]);
  },
);
