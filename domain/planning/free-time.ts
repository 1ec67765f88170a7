/** When people can be offered for a visit: in their hours, free, and not in the past. */
import { isBookable, type Member } from '../model/member';
import type { Slot } from '../model/series';
import { crewOf, spanOf, type Booked, type Diary, type Placement } from '../schedule/diary';
import { freeSpans } from '../schedule/hours';
import { addDays, MINUTE, toIso } from '../time/dates';
import { contains, overlaps, type Span } from '../time/spans';
import { dateOf, daySpan, toInstant, toWall } from '../time/zone';

export type Teammate = Pick<Member, 'id' | 'workingHours' | 'active' | 'takesVisits'>;

/** What planning works from. The diary must hold every day that it is asked about. */
export interface Team<V extends Booked = Booked> {
  diary: Diary<V>;
  members: readonly Teammate[];
  zone: string;
  now: number;
  /** Memoizes free time by member id, then by date. */
  dayCache?: Map<string, Map<string, CachedDay>>;
}

interface CachedDay {
  visitIds: string[];
  spans: Span[];
}

type Crewed = Omit<Placement, 'startAt'>;

export const idsOf = (items: readonly { id: string }[]) => items.map(({ id }) => id);

export const slotOf = ({ technicianId, helperIds = [], startAt }: Placement): Slot => ({
  technicianId,
  helperIds: [...helperIds],
  startAt,
});

export const QUARTER_HOUR = 15 * MINUTE;

export const roundUp = (instant: number, step: number) => Math.ceil(instant / step) * step;
const roundDown = (instant: number, step: number) => Math.floor(instant / step) * step;

const intersect = (some: readonly Span[], others: readonly Span[]): Span[] =>
  some.flatMap((a) =>
    others
      .filter((b) => overlaps(a, b))
      .map((b) => ({ start: Math.max(a.start, b.start), end: Math.min(a.end, b.end) })),
  );

const excludeVisit = (diary: Diary, visitId?: string): Diary => ({
  ...diary,
  visitsOf: (memberId, during) =>
    diary.visitsOf(memberId, during).filter(({ visit }) => visit.id !== visitId),
});

function computeFreeTime(
  { diary, members, zone, now }: Team,
  memberId: string,
  date: string,
  visitId?: string,
) {
  const member = members.find(({ id }) => id === memberId);
  if (!member || !isBookable(member)) return [];
  return freeSpans(excludeVisit(diary, visitId), member, date, zone).map(({ start, end }) => ({
    start: Math.max(roundUp(start, MINUTE), roundUp(now, QUARTER_HOUR)),
    end: roundDown(end, MINUTE),
  }));
}

/** `computeFreeTime`, memoized in `team.dayCache`. The time of the visit `visitId` counts as free. */
function getFreeTime(team: Team, memberId: string, date: string, visitId = ''): Span[] {
  const memberCache = team.dayCache?.get(memberId);
  if (memberCache && !memberCache.has(date)) {
    const bookedTimes = team.diary.visitsOf(memberId, daySpan(date, team.zone));
    const visitIds = bookedTimes.map(({ visit }) => visit.id);
    memberCache.set(date, { visitIds, spans: computeFreeTime(team, memberId, date) });
  }
  const day = memberCache?.get(date);
  return day && !day.visitIds.includes(visitId)
    ? day.spans
    : computeFreeTime(team, memberId, date, visitId);
}

/** The spans on `date`, at least `visit.durationMin` long, in which the whole crew is free. */
export const findGaps = (team: Team, visit: Crewed, date: string): Span[] =>
  crewOf(visit)
    .map((memberId) => getFreeTime(team, memberId, date, visit.id))
    .reduce(intersect)
    .filter(({ start, end }) => end - start >= visit.durationMin * MINUTE);

export function isOpen(team: Team, placement: Placement): boolean {
  const span = spanOf(placement);
  return findGaps(team, placement, dateOf(span.start, team.zone)).some((gap) =>
    contains(gap, span),
  );
}

/**
 * For each of `gaps`, the start closest to the time of day of `placement`, sorted closest first.
 * `offset` is the signed difference from that time, in milliseconds.
 */
export function findNearestStarts(
  team: Team,
  placement: Placement,
  date: string,
  gaps = findGaps(team, placement, date),
) {
  if (gaps.length === 0) return [];
  const { minute } = toWall(Date.parse(placement.startAt), team.zone);
  const preferredStart = toInstant(date, minute, team.zone);
  return gaps
    .map((gap) =>
      Math.min(Math.max(preferredStart, gap.start), gap.end - placement.durationMin * MINUTE),
    )
    .map((start) => ({ start, offset: start - preferredStart }))
    .sort((a, b) => Math.abs(a.offset) - Math.abs(b.offset) || b.offset - a.offset);
}

/** `date`, the day after, the day before, and so on outwards. */
export const datesAround = (date: string, days: number) =>
  Array.from({ length: 2 * days + 1 }, (_, step) =>
    addDays(date, step % 2 ? (step + 1) / 2 : -step / 2),
  );

export const dateOfVisit = ({ startAt }: Pick<Placement, 'startAt'>, zone: string) =>
  dateOf(Date.parse(startAt), zone);

/** The same crew at the closest free time, on the first of `dates` that has one. */
export function findNearestFree<P extends Placement>(
  team: Team,
  placement: P,
  dates: readonly string[] = [dateOfVisit(placement, team.zone)],
): P | null {
  for (const date of dates) {
    const [nearest] = findNearestStarts(team, placement, date);
    if (nearest) return { ...placement, startAt: toIso(nearest.start) };
  }
  return null;
}
