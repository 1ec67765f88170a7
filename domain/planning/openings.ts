/** Finds the times at which a visit can be offered to a customer. */
import { invalid } from '../api/errors';
import { limits } from '../limits';
import type { Opening, OpeningsQuery } from '../model/opening';
import { problems } from '../problems';
import type { Booked } from '../schedule/diary';
import { travelMinutes, type Whereabouts } from '../schedule/travel';
import { addDays, datesBetween, DAY, HOUR, MINUTE, toIso, weekdayOf } from '../time/dates';
import { resolveBound } from '../time/range';
import type { Span } from '../time/spans';
import { dateOf, daySpan, toInstant } from '../time/zone';
import { findGaps, idsOf, QUARTER_HOUR, roundUp, type Team } from './free-time';
import { spreadOut, type Choice } from './spread';

export interface OpeningsSearch extends Omit<
  OpeningsQuery,
  'from' | 'to' | 'customerId' | 'siteId'
> {
  during: Span;
  place?: Whereabouts;
}

type Located = Team<Booked & Whereabouts>;

const USUAL_DAYS = 14;
const NOON = 12 * 60;

/** The time that a search covers, none of it in the past. A date as `to` is included. */
export function resolveSearchSpan(
  { from, to }: Pick<OpeningsQuery, 'from' | 'to'>,
  zone: string,
  now: number,
): Span {
  const requestedStart = from ? resolveBound(from, zone) : -Infinity;
  const start = Math.max(requestedStart, now);
  const end = resolveBound(to ?? addDays(dateOf(start, zone), USUAL_DAYS - 1), zone, 'end');
  if (end <= requestedStart) throw invalid({ to: problems.endBeforeStart });
  if (end - start > limits.openingsDays * DAY + HOUR) throw invalid({ to: problems.openingsRange });
  return { start, end: Math.max(start, end) };
}

/** Estimates the drives from and to the visits beside `gap`, ignoring the moved visit `visitId`. */
function estimateDrives(
  team: Located,
  technicianId: string,
  gap: Span,
  day: Span,
  { place, visitId }: OpeningsSearch,
) {
  const visits = place
    ? team.diary.visitsOf(technicianId, day).filter(({ visit }) => visit.id !== visitId)
    : [];
  const before = visits.filter(({ end }) => end <= gap.start).at(-1)?.visit;
  const after = visits.find(({ start }) => start >= gap.end)?.visit;
  const getMinutes = (a?: Whereabouts, b?: Whereabouts) => (a && b ? travelMinutes(a, b) : null);
  const [inbound, outbound] = [getMinutes(before, place), getMinutes(place, after)];
  const added =
    inbound === null || outbound === null
      ? (inbound ?? outbound)
      : Math.max(
          0,
          inbound + outbound - (getMinutes(before, after) ?? Math.min(inbound, outbound)),
        );
  return { inbound, outbound, added };
}

/** The first start in a gap and each full hour after it. Some zones' hours are not UTC's. */
function hourlyStarts(first: number, last: number, fullHour: number): number[] {
  const starts = [first];
  const second = fullHour + roundUp(first + 1 - fullHour, HOUR);
  for (let start = second; start <= last; start += HOUR) starts.push(start);
  return starts;
}

function listChoices(
  team: Located,
  search: OpeningsSearch,
  technicianId: string,
  date: string,
): Choice[] {
  const { durationMin, helperIds, visitId, partOfDay, order } = search;
  const gaps = findGaps(team, { id: visitId, technicianId, helperIds, durationMin }, date);
  if (gaps.length === 0) return [];
  const day = daySpan(date, team.zone);
  const noon = toInstant(date, NOON, team.zone);
  const length = durationMin * MINUTE;
  const allowed = {
    first: Math.max(
      roundUp(search.during.start, QUARTER_HOUR),
      partOfDay === 'afternoon' ? noon : 0,
    ),
    last: Math.min(search.during.end - length, partOfDay === 'morning' ? noon - MINUTE : Infinity),
  };

  return gaps.flatMap((gap) => {
    const { inbound, outbound, added } = estimateDrives(team, technicianId, gap, day, search);
    const getBuffer = (drive: number | null) =>
      order === 'travel' ? roundUp((drive ?? 0) * MINUTE, QUARTER_HOUR) : 0;
    const first = Math.max(gap.start + getBuffer(inbound), allowed.first);
    const last = Math.min(gap.end - length - getBuffer(outbound), allowed.last);
    if (first > last) return [];
    return hourlyStarts(first, last, noon).map((start) => ({
      technicianId,
      date,
      start,
      travelMin: added,
    }));
  });
}

const bySoonest = (a: Choice, b: Choice) => a.start - b.start;
const byTravel = (a: Choice, b: Choice) =>
  (a.travelMin ?? Number.MAX_SAFE_INTEGER) - (b.travelMin ?? Number.MAX_SAFE_INTEGER) ||
  bySoonest(a, b);

/** The best opening and a spread of others. By least travel, each leaves time for its drives. */
export function findOpenings(team: Located, search: OpeningsSearch): Opening[] {
  const { during, technicianId, helperIds, weekdays, order, limit } = search;
  const leads = (technicianId ? [technicianId] : idsOf(team.members)).filter(
    (id) => !helperIds?.includes(id),
  );
  const choices = datesBetween(dateOf(during.start, team.zone), dateOf(during.end - 1, team.zone))
    .filter((date) => !weekdays?.length || weekdays.includes(weekdayOf(date)))
    .flatMap((date) => leads.flatMap((id) => listChoices(team, search, id, date)));
  return spreadOut(choices, order === 'travel' ? byTravel : bySoonest, limit).map((choice) => ({
    technicianId: choice.technicianId,
    startAt: toIso(choice.start),
    travelMin: choice.travelMin,
  }));
}
