/** Works out a change to "this and the following" visits of a repeat. */
import type * as z from 'zod';
import { invalid } from '../api/errors';
import type { followingChanges, Series, SeriesDate } from '../model/series';
import type { Visit } from '../model/visit';
import { problems } from '../problems';
import { toIso } from '../time/dates';
import { dateOf, toInstant, toWall } from '../time/zone';
import { dueDates, firstDueDates, startOn } from './due-dates';
import { dateOfVisit } from './free-time';
import { patternToRule, ruleToPattern, shiftPattern } from './pattern';
import { formatRule, parseRule } from './rule';

export type Plan = Series & { nextDate: string | null };

/** A due date with what became of it. */
export interface Entry extends SeriesDate {
  visit: Visit | null;
  dismissed: boolean;
}

/** All that a repeat decides about one of its visits. */
export type Details = Omit<Series, 'id' | 'startDate' | 'startTime' | 'rule'>;

/** The visit that a repeat wants for a date: a new one or, given `id`, a changed one. */
export interface PlannedOccurrence extends Details {
  id?: string;
  date: string;
  startAt: string;
}

type Changes = Omit<z.infer<typeof followingChanges>, 'version'>;

export interface Following {
  plan: Plan;
  anchor: Entry & { visit: Visit };
  later: Entry[];
  previousDate?: string;
}

export const detailsOf = (source: Details, changes: Changes = {}): Details => {
  const technicianId = changes.technicianId ?? source.technicianId;
  return {
    customerId: source.customerId,
    siteId: changes.siteId === undefined ? source.siteId : changes.siteId,
    technicianId,
    helperIds: changes.helperIds ?? source.helperIds.filter((id) => id !== technicianId),
    durationMin: changes.durationMin ?? source.durationMin,
    serviceType: changes.serviceType ?? source.serviceType,
    notes: changes.notes === undefined ? source.notes : changes.notes,
    priceCents: changes.priceCents === undefined ? source.priceCents : changes.priceCents,
  };
};

export const planOccurrence = (date: string, series: Series, zone: string): PlannedOccurrence => ({
  ...detailsOf(series),
  date,
  startAt: toIso(startOn(date, series, zone)),
});

/** Whether the repeat still decides about a date: not past, skipped, begun or moved by hand. */
function followsPlan({ visit, ...entry }: Entry, plan: Series, now: number): boolean {
  if (!visit) return !entry.dismissed;
  const unmoved =
    visit.startAt === entry.startAt &&
    [entry.technicianId, plan.technicianId].includes(visit.technicianId);
  return unmoved && isToCome(visit, now);
}

export const isToCome = (visit: Visit, now: number) =>
  visit.status === 'scheduled' && Date.parse(visit.startAt) >= now;

export const visitsIn = (entries: readonly Entry[]) => entries.flatMap(({ visit }) => visit ?? []);

/** The visits that "this and following" takes in, and those to come that it passes over. */
export function divideFollowing({ plan, anchor, later }: Following, now: number) {
  const affected = visitsIn([anchor, ...later.filter((entry) => followsPlan(entry, plan, now))]);
  const leftAlone = visitsIn(later).filter(
    (visit) => isToCome(visit, now) && !affected.includes(visit),
  );
  return { affected, leftAlone };
}

/** The plan's rule from another day on, with only the visits that are left to count. */
function shiftedRule({ plan, anchor, later }: Following, startDate: string, zone: string) {
  const pattern = ruleToPattern(plan.rule, plan.startDate);
  const shifted =
    pattern && patternToRule(shiftPattern(pattern, anchor.date, startDate), startDate);
  const parts = parseRule(shifted ?? plan.rule);
  if (!parts.COUNT) return formatRule(parts);
  const { nextDate } = plan;
  const booked = dueDates(plan, zone, (date) => !nextDate || date < nextDate).dates.length;
  return formatRule({ ...parts, COUNT: 1 + later.length + parts.COUNT - booked });
}

export interface Replanned {
  plan: Plan;
  plannedOccurrences: PlannedOccurrence[];
  /** Dates that the repeat no longer decides about, under their new dates. */
  kept: Entry[];
  /** Those of them that the new rule has no date for. Their visits now stand alone. */
  released: Entry[];
}

/** Each visit keeps its day, which differs from its due date if a fix moved it. */
function replanOnSameDates(
  following: Following,
  changes: Changes,
  zone: string,
  now: number,
): Replanned {
  const { plan, anchor, later } = following;
  const { startTime } = changes;
  const applyChanges = (entry: Entry): PlannedOccurrence => {
    const current = entry.visit ?? { ...plan, ...entry };
    const day = dateOfVisit(current, zone);
    const startAt = startTime ? toIso(startOn(day, { startTime }, zone)) : current.startAt;
    return { ...detailsOf(current, changes), id: entry.visit?.id, date: entry.date, startAt };
  };
  return {
    plan: { ...plan, ...detailsOf(plan, changes), startTime: startTime ?? plan.startTime },
    plannedOccurrences: [anchor, ...later.filter((entry) => followsPlan(entry, plan, now))].map(
      applyChanges,
    ),
    kept: later.filter((entry) => !followsPlan(entry, plan, now)),
    released: [],
  };
}

function replanOnNewDates(
  following: Following,
  changes: Changes,
  zone: string,
  now: number,
): Replanned {
  const { anchor, later, previousDate } = following;
  const { date: anchorDay, minute } = toWall(Date.parse(anchor.visit.startAt), zone);
  const startDate = changes.startDate ?? anchorDay;
  if (previousDate && startDate <= previousDate) {
    throw invalid({ startDate: problems.beforeEarlierRepeat });
  }
  const rule = changes.rule ?? shiftedRule(following, startDate, zone);
  const { plan: edited, kept: exceptions } = replanOnSameDates(following, changes, zone, now);
  const repeat = { ...edited, startDate, rule };
  const atLeast = changes.rule ? 1 : later.length + 1;
  const { dates, next } = firstDueDates(repeat, zone, dateOf(now, zone), atLeast);

  // Under the same rule the third visit stays the third. Under another, only a date can match.
  const newDateOf = (entry: Entry) =>
    changes.rule
      ? dates.slice(1).find((date) => date === entry.date)
      : dates[later.indexOf(entry) + 1];
  const kept = exceptions.flatMap((entry) => {
    const date = newDateOf(entry);
    return date ? [{ ...entry, date }] : [];
  });
  const reusable = [anchor, ...later].filter((entry) => entry.visit && !exceptions.includes(entry));
  const plannedOccurrences = dates
    .filter((date) => !kept.some((entry) => entry.date === date))
    .map((date, index): PlannedOccurrence => {
      const visit = reusable[index]?.visit;
      const fresh = planOccurrence(date, repeat, zone);
      const keepsTime = index === 0 && !changes.startTime;
      const startAt = keepsTime ? toIso(toInstant(date, minute, zone)) : fresh.startAt;
      return visit ? { ...detailsOf(visit, changes), id: visit.id, date, startAt } : fresh;
    });
  const released = exceptions.filter((entry) => !newDateOf(entry));
  return { plan: { ...repeat, nextDate: next }, plannedOccurrences, kept, released };
}

/** Fields that `changes` leaves out stay as each visit has them. */
export function replan(
  following: Following,
  changes: Changes,
  zone: string,
  now: number,
): Replanned {
  const { plan, anchor } = following;
  const rule = changes.rule === plan.rule ? undefined : changes.rule;
  const sameDay = !changes.startDate || changes.startDate === dateOfVisit(anchor.visit, zone);
  return (sameDay && !rule ? replanOnSameDates : replanOnNewDates)(
    following,
    { ...changes, rule },
    zone,
    now,
  );
}
