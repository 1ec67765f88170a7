import fc from 'fast-check';
import { defaultWorkingHours } from '../model/working-hours';
import { findConflict } from '../schedule/conflicts';
import { createDiary, crewOf, spanOf } from '../schedule/diary';
import { isWithinHours } from '../schedule/hours';
import { addDays, clockToMinute, minuteToClock, toIso } from '../time/dates';
import { toInstant } from '../time/zone';

export const ZONE = 'America/New_York';
/** A Friday; the clocks go forward that Sunday. */
export const FRIDAY = '2027-03-12';
export const MONDAY = '2027-03-15';
export const NAMES = ['ana', 'ben', 'chen', 'dara', 'eli'];

export const at = (clock, date = FRIDAY) => toIso(toInstant(date, clockToMinute(clock), ZONE));

export const visit = (technicianId, clock, durationMin = 60, fields = {}) => ({
  id: `${technicianId} ${fields.startAt ?? clock}`,
  customerId: `${technicianId} ${clock}`,
  technicianId,
  helperIds: [],
  startAt: at(clock),
  durationMin,
  status: 'scheduled',
  lat: null,
  lng: null,
  postalCode: null,
  ...fields,
});

export const dayOff = (memberId, date = FRIDAY) => ({
  memberId,
  startAt: at('00:00', date),
  endAt: at('24:00', date),
});

export const member = (id, fields = {}) => ({
  id,
  active: true,
  takesVisits: true,
  workingHours: defaultWorkingHours,
  ...fields,
});

export function team({
  visits = [],
  timeOff = [],
  size = 3,
  members = NAMES.slice(0, size).map((id) => member(id)),
  now = at('06:00'),
}) {
  return {
    diary: createDiary(visits, timeOff),
    visits,
    timeOff,
    members,
    zone: ZONE,
    now: Date.parse(now),
  };
}

const everyDay = (...periods) =>
  [1, 2, 3, 4, 5, 6, 7].flatMap((weekday) =>
    periods.map(([start, end]) => ({ weekday, start, end })),
  );

const anyHours = fc.constantFrom(
  defaultWorkingHours,
  everyDay(['01:00', '12:00'], ['13:00', '16:30']),
  everyDay(['09:15', '24:00']),
);

export const anyTime = (days) =>
  fc
    .tuple(fc.integer({ min: 28, max: 68 }), fc.nat(days - 1))
    .map(([quarter, day]) => at(minuteToClock(quarter * 15), addDays(FRIDAY, day)));

export const anyLength = fc.constantFrom(15, 30, 60, 90, 120, 240);
export const anyCrew = fc.oneof(
  fc.shuffledSubarray(NAMES, { minLength: 1, maxLength: 1 }),
  fc.shuffledSubarray(NAMES, { minLength: 1, maxLength: 2 }),
);

/** Five people with various hours, time off, and visits that do not overlap, over some days. */
export const anyTeam = (days) =>
  fc
    .record({
      people: fc.tuple(
        ...NAMES.map(() =>
          fc.record({ workingHours: anyHours, active: fc.nat(9).map((roll) => roll < 9) }),
        ),
      ),
      drafts: fc.array(fc.tuple(anyCrew, anyTime(days), anyLength), {
        minLength: 4,
        maxLength: 25 * days,
        size: 'max',
      }),
      absences: fc.array(fc.tuple(fc.option(fc.constantFrom(...NAMES)), anyTime(days), anyLength), {
        maxLength: 3,
      }),
      now: fc.constantFrom(at('00:00'), at('06:00'), at('10:07')),
    })
    .map(({ people, drafts, absences, now }) => {
      const visits = [];
      drafts.forEach(([[lead, ...helperIds], startAt, length]) => {
        const draft = visit(lead, '00:00', length, { startAt, helperIds });
        if (!findConflict(createDiary(visits, []), { ...draft, id: undefined })) visits.push(draft);
      });
      const timeOff = absences.map(([memberId, startAt, length]) => ({
        memberId,
        startAt,
        endAt: toIso(spanOf({ startAt, durationMin: 2 * length }).end),
      }));
      return team({
        visits,
        timeOff,
        now,
        members: people.map((person, index) => member(NAMES[index], person)),
      });
    });

/** Judged by the rules that a booking meets, with none of the planner's own code. */
export const canOffer = ({ diary, members, now }, placement) =>
  Date.parse(placement.startAt) >= now &&
  new Set(crewOf(placement)).size === crewOf(placement).length &&
  !findConflict(diary, placement) &&
  crewOf(placement)
    .map((id) => members.find((person) => person.id === id))
    .every(
      ({ active, workingHours }) => active && isWithinHours(workingHours, spanOf(placement), ZONE),
    );
