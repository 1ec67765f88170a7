/** What to offer in place of a booking or a move that clashes. */
import { findEndStateConflict } from '../schedule/conflicts';
import { crewOf, spanOf, type Booked, type Diary, type Placement } from '../schedule/diary';
import { addDays, datesBetween, toIso } from '../time/dates';
import { dateOfVisit, idsOf, isOpen, findNearestStarts, type Team } from './free-time';
import { listFreeColleagues } from './substitutes';

export interface Alternative {
  kind: 'after' | 'before' | 'same_time' | 'same_day' | 'other_day';
  technicianId: string;
  startAt: string;
}

const MAX_ALTERNATIVE_COUNT = 3;

/** Each colleague's free start nearest to the placement's, other than that start; nearest first. */
function findSameDayAlternatives(team: Team, placement: Placement): Alternative[] {
  const date = dateOfVisit(placement, team.zone);
  return idsOf(team.members)
    .filter((id) => !crewOf(placement).includes(id))
    .flatMap((technicianId) => {
      const [nearest] = findNearestStarts(team, { ...placement, technicianId }, date);
      return nearest && nearest.offset !== 0 ? { ...nearest, technicianId } : [];
    })
    .sort((a, b) => Math.abs(a.offset) - Math.abs(b.offset))
    .map(({ technicianId, start }) => ({ kind: 'same_day', technicianId, startAt: toIso(start) }));
}

/**
 * Returns up to three free slots, preferring: right after, right before, and the same time with a
 * colleague. Missing ones are replaced by other times that day and later days up to `lastDate`.
 */
export function findAlternatives(
  team: Team,
  placement: Placement,
  lastDate = dateOfVisit(placement, team.zone),
): Alternative[] {
  const { technicianId } = placement;
  const date = dateOfVisit(placement, team.zone);
  const toAlternatives = (kind: Alternative['kind'], starts: { start: number }[]) =>
    starts.map(({ start }) => ({ kind, technicianId, startAt: toIso(start) }));

  const starts = findNearestStarts(team, placement, date);
  const groups: Alternative[][] = [
    toAlternatives(
      'after',
      starts.filter(({ offset }) => offset > 0),
    ),
    toAlternatives(
      'before',
      starts.filter(({ offset }) => offset < 0),
    ),
    listFreeColleagues(team, placement, idsOf(team.members))
      .map((id) => ({ kind: 'same_time' as const, technicianId: id, startAt: placement.startAt }))
      .filter((colleague) => isOpen(team, { ...placement, ...colleague })),
    findSameDayAlternatives(team, placement),
    toAlternatives(
      'other_day',
      datesBetween(addDays(date, 1), lastDate).flatMap((day) =>
        findNearestStarts(team, placement, day).slice(0, 1),
      ),
    ),
  ];
  // The best of every group comes before the second best of any.
  return [
    ...groups.flatMap((group) => group.slice(0, 1)),
    ...groups.flatMap((group) => group.slice(1)),
  ].slice(0, MAX_ALTERNATIVE_COUNT);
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
