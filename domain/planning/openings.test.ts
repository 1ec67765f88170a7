import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { problems } from '../problems';
import { MINUTE, toIso, weekdayOf } from '../time/dates';
import { daysSpan, toWall } from '../time/zone';
import { findAlternatives, findSwap } from './alternatives';
import { findNearestFree } from './free-time';
import { findOpenings, resolveSearchSpan } from './openings';
import {
  anyCrew,
  anyLength,
  anyTeam,
  anyTime,
  at,
  canOffer,
  dayOff,
  FRIDAY,
  MONDAY,
  NAMES,
  team,
  visit,
  ZONE,
} from './sample-teams.test-data';

const search = (fields = {}) => ({
  during: daysSpan(FRIDAY, MONDAY, ZONE),
  durationMin: 60,
  order: 'soonest',
  limit: 12,
  ...fields,
});

const anySearch = fc
  .record({
    crew: anyCrew,
    anyLead: fc.boolean(),
    durationMin: anyLength,
    weekdays: fc.option(fc.subarray([5, 6, 7, 1], { minLength: 1 }), { nil: undefined, freq: 2 }),
    partOfDay: fc.constantFrom(undefined, 'morning', 'afternoon'),
  })
  .map(({ crew: [lead, ...helperIds], anyLead, ...rest }) =>
    search({ ...rest, helperIds, technicianId: anyLead ? undefined : lead }),
  );

function everyOpening(
  staff,
  { during, technicianId, helperIds, durationMin, weekdays, partOfDay },
) {
  const found = [];
  for (let start = during.start; start + durationMin * MINUTE <= during.end; start += 15 * MINUTE) {
    const { date, minute } = toWall(start, ZONE);
    if (weekdays && !weekdays.includes(weekdayOf(date))) continue;
    if (partOfDay && partOfDay !== (minute < 720 ? 'morning' : 'afternoon')) continue;
    for (const lead of technicianId ? [technicianId] : NAMES) {
      const opening = { technicianId: lead, startAt: toIso(start), travelMin: null };
      if (canOffer(staff, { ...opening, helperIds, durationMin })) found.push(opening);
    }
  }
  return found;
}

test('every opening can be booked, and the first is the soonest that brute force finds', () => {
  fc.assert(
    fc.property(anyTeam(4), anySearch, (staff, criteria) => {
      const all = everyOpening(staff, criteria);
      const offered = findOpenings(staff, criteria);
      expect(all).toEqual(expect.arrayContaining(offered));
      expect(offered[0]?.startAt).toBe(all[0]?.startAt);
    }),
    { numRuns: 150 },
  );
});

test('openings are spread over hours, days and technicians', () => {
  const offered = findOpenings(team({}), search({ limit: 6 }));
  expect(offered.map(({ technicianId, startAt }) => [technicianId, startAt])).toEqual([
    ['ana', at('08:00')],
    ['ben', at('10:00')],
    ['chen', at('12:00')],
    ['ana', at('14:00')],
    ['ben', at('08:00', MONDAY)],
    ['chen', at('10:00', MONDAY)],
  ]);
});

test('a gap that fits exactly is offered, also off the quarter hour', () => {
  const visits = [visit('ana', '08:00', 80), visit('ana', '10:20', 400)];
  expect(findOpenings(team({ visits, size: 1 }), search())[0].startAt).toBe(at('09:20'));
});

test('by least travel, the opening next to the closest visit comes first and leaves time to drive', () => {
  const place = { lat: 40, lng: -74, postalCode: '07001' };
  const visits = [
    visit('ana', '08:00', 60, { lat: 40.2, lng: -74 }),
    visit('ben', '08:00', 420, { lat: 40.02, lng: -74 }),
    visit('chen', '08:00', 300, { postalCode: '07001' }),
  ];
  expect(findOpenings(team({ visits }), search({ order: 'travel', place })).slice(0, 3)).toEqual([
    { technicianId: 'ben', startAt: at('15:15'), travelMin: 4 },
    { technicianId: 'chen', startAt: at('13:15'), travelMin: 10 },
    { technicianId: 'ana', startAt: at('09:45'), travelMin: 38 },
  ]);
});

test('a visit that is being moved is not its own neighbour in the travel estimate', () => {
  const moved = visit('ana', '09:00', 60, { lat: 40, lng: -74 });
  const lunch = { memberId: 'ana', startAt: at('12:00'), endAt: at('13:00') };
  const openings = findOpenings(
    team({ visits: [moved], timeOff: [lunch], size: 1 }),
    search({ visitId: moved.id, place: moved, partOfDay: 'afternoon' }),
  );
  expect(openings[0]).toEqual({ technicianId: 'ana', startAt: at('13:00'), travelMin: null });
});

test('a search takes dates or instants, starts no earlier than now, and is bounded', () => {
  const now = Date.parse(at('10:07'));
  const getSpanBounds = (from, to) =>
    Object.values(resolveSearchSpan({ from, to }, ZONE, now)).map(toIso);
  expect(getSpanBounds(MONDAY, MONDAY)).toEqual([at('00:00', MONDAY), at('24:00', MONDAY)]);
  expect(getSpanBounds('2020-01-01', at('15:00'))).toEqual([at('10:07'), at('15:00')]);
  expect(getSpanBounds()[1]).toBe(at('24:00', '2027-03-25'));
  expect(() => getSpanBounds(MONDAY, FRIDAY)).toThrow(problems.endBeforeStart);
  expect(() => getSpanBounds(MONDAY, '2099-01-01')).toThrow(problems.openingsRange);
});

describe('for a clash', () => {
  const requested = { technicianId: 'ana', startAt: at('09:30'), durationMin: 30 };

  test('the alternatives are right after, right before, and the same time with the least busy', () => {
    expect(
      findAlternatives(team({ visits: [visit('ana', '09:00'), visit('ben', '14:00')] }), requested),
    ).toEqual([
      { kind: 'after', technicianId: 'ana', startAt: at('10:00') },
      { kind: 'before', technicianId: 'ana', startAt: at('08:30') },
      { kind: 'same_time', technicianId: 'chen', startAt: at('09:30') },
    ]);
  });

  test('someone who works alone is offered their next working day', () => {
    expect(
      findAlternatives(team({ timeOff: [dayOff('ana')], size: 1 }), requested, MONDAY),
    ).toEqual([{ kind: 'other_day', technicianId: 'ana', startAt: at('09:30', MONDAY) }]);
  });

  test('with nobody free at that time, colleagues’ nearest times are offered', () => {
    const visits = [
      visit('ana', '08:00', 480),
      visit('ben', '08:00', 180),
      visit('chen', '08:00', 120),
    ];
    expect(findAlternatives(team({ visits }), requested)).toEqual([
      { kind: 'after', technicianId: 'ana', startAt: at('16:00') },
      { kind: 'same_day', technicianId: 'chen', startAt: at('10:00') },
      { kind: 'same_day', technicianId: 'ben', startAt: at('11:00') },
    ]);
  });

  test('later days fill the list when nothing is free that day', () => {
    const staff = team({ timeOff: [dayOff(null)] });
    expect(findAlternatives(staff, requested, '2027-03-19').map(({ startAt }) => startAt)).toEqual(
      [MONDAY, '2027-03-16', '2027-03-17'].map((date) => at('09:30', date)),
    );
  });

  test('every alternative, and the nearest free time, can be booked', () => {
    fc.assert(
      fc.property(
        anyTeam(2),
        anyCrew,
        anyTime(2),
        anyLength,
        (staff, [technicianId, ...helperIds], startAt, durationMin) => {
          const placement = { technicianId, helperIds, startAt, durationMin };
          const offers = findAlternatives(staff, placement, MONDAY).concat(
            findNearestFree(staff, placement) ?? [],
          );
          expect(offers.filter((offer) => !canOffer(staff, { ...placement, ...offer }))).toEqual(
            [],
          );
        },
      ),
    );
  });

  test('a swap is offered only when both fit', () => {
    const [short, long, next] = [
      visit('ana', '09:00', 30),
      visit('ben', '11:00', 90),
      visit('ana', '10:00'),
    ];
    expect(findSwap(team({ visits: [short, long] }).diary, short, long)).toMatchObject([
      { id: short.id, technicianId: 'ben', startAt: at('11:00') },
      { id: long.id, technicianId: 'ana', startAt: at('09:00') },
    ]);
    expect(findSwap(team({ visits: [short, long, next] }).diary, short, long)).toBeNull();
    expect(
      findSwap(team({ visits: [short, long], timeOff: [dayOff('ben')] }).diary, short, long),
    ).toBeNull();
  });
});
