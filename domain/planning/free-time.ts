/** When people can be offered for a visit: in their hours, free, and not in the past. */
import { isBookable, type Member } from '../model/member';
import type { Slot } from '../model/series';
import { crewOf, spanOf, type Booked, type Diary, type Placement } from '../schedule/diary';
import { freeSpans } from '../schedule/hours';
import { addDays, MINUTE, toIso } from '../time/dates';
import { contains, overlaps, type Span } from '../time/spans';
import { dateOf, toInstant, toWall } from '../time/zone';

export type Teammate = Pick<Member, 'id' | 'workingHours' | 'active' | 'takesVisits'>;

/** What planning works from. The diary must hold every day that it is asked about. */
export interface Team<V extends Booked = Booked> {
  diary: Diary<V>;
  members: readonly Teammate[];
  zone: string;
  now: number;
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

/** The diary as if the visits with these ids were not there. */
export const without = <V extends Booked>(diary: Diary<V>, ids: ReadonlySet<string>): Diary<V> => ({
  ...diary,
  visitsOf: (memberId, during) =>
    diary.visitsOf(memberId, during).filter(({ visit }) => !ids.has(visit.id)),
});

/** The stretches of one date, long enough for the visit, in which its whole crew is free. */
export function gapsFor({ diary, members, zone, now }: Team, visit: Crewed, date: string): Span[] {
  const others = visit.id ? without(diary, new Set([visit.id])) : diary;
  let shared = [{ start: roundUp(now, QUARTER_HOUR), end: Infinity }];
  for (const memberId of crewOf(visit)) {
    const member = members.find(({ id }) => id === memberId);
    if (!member || !isBookable(member)) return [];
    shared = intersect(shared, freeSpans(others, member, date, zone));
  }
  return shared
    .map(({ start, end }) => ({ start: roundUp(start, MINUTE), end: roundDown(end, MINUTE) }))
    .filter(({ start, end }) => end - start >= visit.durationMin * MINUTE);
}

export function isOpen(team: Team, placement: Placement): boolean {
  const span = spanOf(placement);
  return gapsFor(team, placement, dateOf(span.start, team.zone)).some((gap) => contains(gap, span));
}

export interface NearStart {
  start: number;
  /** From the wanted time of day; negative when earlier. */
  offset: number;
}

export const byCloseness = (a: NearStart, b: NearStart) =>
  Math.abs(a.offset) - Math.abs(b.offset) || b.offset - a.offset;

/** For each gap on `date`, the start closest to the placement's time of day; closest first. */
export function nearestStarts(team: Team, placement: Placement, date: string): NearStart[] {
  const wanted = toInstant(
    date,
    toWall(Date.parse(placement.startAt), team.zone).minute,
    team.zone,
  );
  return gapsFor(team, placement, date)
    .map((gap) => Math.min(Math.max(wanted, gap.start), gap.end - placement.durationMin * MINUTE))
    .map((start) => ({ start, offset: start - wanted }))
    .sort(byCloseness);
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
    const [nearest] = nearestStarts(team, placement, date);
    if (nearest) return { ...placement, startAt: toIso(nearest.start) };
  }
  return null;
}
