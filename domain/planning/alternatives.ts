/** What to offer in place of a booking or a move that clashes. */
import { findEndStateConflict } from '../schedule/conflicts';
import { crewOf, spanOf, type Booked, type Diary, type Placement } from '../schedule/diary';
import { addDays, datesBetween, toIso } from '../time/dates';
import { dateOfVisit, findNearestFree, idsOf, isOpen, nearestStarts, type Team } from './free-time';
import { freeColleagues } from './substitutes';

export interface Alternative {
  kind: 'after' | 'before' | 'same_time' | 'other_day';
  technicianId: string;
  startAt: string;
}

const MOST_ALTERNATIVES = 3;

/**
 * Up to three free places: right after, right before, and the same time with someone else.
 * Where one is lacking, a later day up to `lastDate` or a further colleague takes its place.
 */
export function findAlternatives(
  team: Team,
  placement: Placement,
  lastDate = dateOfVisit(placement, team.zone),
): Alternative[] {
  const { technicianId } = placement;
  const date = dateOfVisit(placement, team.zone);
  const offer = (kind: Alternative['kind'], start?: number | null): Alternative[] =>
    start ? [{ kind, technicianId, startAt: toIso(start) }] : [];

  const sameDay = nearestStarts(team, placement, date);
  const colleagues = freeColleagues(team, placement, idsOf(team.members))
    .map((id) => ({ kind: 'same_time' as const, technicianId: id, startAt: placement.startAt }))
    .filter((colleague) => isOpen(team, { ...placement, ...colleague }));
  const later = findNearestFree(team, placement, datesBetween(addDays(date, 1), lastDate));
  return [
    ...offer('after', sameDay.find(({ offset }) => offset > 0)?.start),
    ...offer('before', sameDay.find(({ offset }) => offset < 0)?.start),
    ...colleagues.slice(0, 1),
    ...offer('other_day', later && Date.parse(later.startAt)),
    ...colleagues.slice(1),
  ].slice(0, MOST_ALTERNATIVES);
}

const inPlaceOf = <V extends Booked>(visit: V, { technicianId, startAt }: Booked): V => ({
  ...visit,
  technicianId,
  startAt,
  helperIds: visit.helperIds?.filter((id) => id !== technicianId),
});

/** Two scheduled visits, each with the other's lead and start; null unless both fit there. */
export function findSwap<V extends Booked>(diary: Diary<V>, a: V, b: V): [V, V] | null {
  if (a.id === b.id || a.status !== 'scheduled' || b.status !== 'scheduled') return null;
  const swapped: [V, V] = [inPlaceOf(a, b), inPlaceOf(b, a)];
  const claims = swapped.flatMap((visit) =>
    crewOf(visit).map((id) => [id, spanOf(visit)] as const),
  );
  const visits = claims.flatMap((claim) => diary.visitsOf(...claim)).map(({ visit }) => visit);
  const timeOff = claims.flatMap((claim) => diary.timeOffOf(...claim)).map((off) => off.timeOff);
  return findEndStateConflict(visits, timeOff, swapped) ? null : swapped;
}
