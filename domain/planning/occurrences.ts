import { isBookable } from '../model/member';
import type { Clash, HoursWarning } from '../model/series';
import { findConflict } from '../schedule/conflicts';
import { crewOf, spanOf, type Booked, type Placement } from '../schedule/diary';
import { isWithinHours } from '../schedule/hours';
import { dateOf } from '../time/zone';
import { createDraft } from './draft';
import { datesAround, type Team } from './free-time';
import { findNearbyPlace } from './substitutes';

/** How far from its due date a repeat's visit is offered another place. */
export const LEEWAY_DAYS = 4;

/** A due date of a repeat, and where its visit is wanted. */
export interface Due extends Placement {
  date: string;
}

export type ClashWith<V> = Omit<Clash, 'visit'> & { visit?: V };

export interface Checked<D, V> {
  due: D;
  clash?: ClashWith<V>;
}

export function findClash<V extends Booked>(
  { diary, members }: Team<V>,
  placement: Placement,
): ClashWith<V> | undefined {
  const gone = crewOf(placement).find(
    (id) => !members.some((member) => member.id === id && isBookable(member)),
  );
  return gone
    ? { code: 'deactivated', memberId: gone }
    : (findConflict(diary, placement) ?? undefined);
}

/** Whether `due` is `visit` with no time newly claimed, which nothing can stand in the way of. */
export const staysPut = (visit: Booked, due: Placement) =>
  visit.id === due.id &&
  visit.startAt === due.startAt &&
  visit.durationMin >= due.durationMin &&
  crewOf(due).every((id) => crewOf(visit).includes(id));

/** Checks every date against the diary, and against those before it that can be booked. */
export function checkDates<D extends Due, V extends Booked>(
  team: Team<V>,
  dues: readonly D[],
): Checked<D, V>[] {
  const draft = createDraft(team);
  return dues.map((due) => {
    const clash = findClash(team, due);
    if (clash) return { due, clash };
    const sibling = findConflict(draft.diary, due);
    if (sibling) return { due, clash: { code: sibling.code, memberId: sibling.memberId } };
    draft.pencilIn(due);
    return { due };
  });
}

/**
 * Maps each of `dues` that is outside a crew member's working hours, such as a 15th that falls on a
 * Sunday, to a warning. Empty if all of them are: that is the requested time, not a calendar effect.
 */
export function findHoursWarnings(
  { members, zone }: Pick<Team, 'members' | 'zone'>,
  dues: readonly Due[],
): Map<Due, HoursWarning> {
  const warnings = new Map<Due, HoursWarning>();
  for (const due of dues) {
    const member = members
      .filter(({ id }) => crewOf(due).includes(id))
      .find(({ workingHours }) => !isWithinHours(workingHours, spanOf(due), zone));
    if (member) warnings.set(due, { code: 'outside_hours', memberId: member.id });
  }
  if (warnings.size === dues.length) warnings.clear();
  return warnings;
}

/** The dates within `days` of `due.date`, or of `today` if that is later. Excludes past dates. */
export function listCandidateDates(due: Due, today: string, days: number): string[] {
  return datesAround(due.date > today ? due.date : today, days).filter((date) => date >= today);
}

/** What suggestions must keep clear of, besides the diary. */
export interface Reservations {
  places: readonly Placement[];
  /** Days on which the customer is already due another visit. */
  dates: readonly string[];
}

/** Maps each of `unplaced` to a free placement within `days`, if any. No two of them overlap. */
export function suggestPlacements(
  team: Team,
  unplaced: readonly Due[],
  reservations: Reservations,
  days: number,
) {
  const draft = createDraft(team);
  reservations.places.forEach((place) => draft.pencilIn(place));
  const suggestions = new Map<Due, Placement>();
  for (const due of unplaced) {
    const dates = listCandidateDates(due, dateOf(team.now, team.zone), days).filter(
      (date) => date === due.date || !reservations.dates.includes(date),
    );
    const place = findNearbyPlace(draft, due, dates);
    if (!place) continue;
    draft.pencilIn(place);
    suggestions.set(due, place);
  }
  return suggestions;
}
