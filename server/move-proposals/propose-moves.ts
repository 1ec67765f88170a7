import { dateOfVisit, datesAround, slotOf } from '@nightjar/domain/planning/free-time';
import { findNewPlaces, NEARBY_DAYS } from '@nightjar/domain/planning/move-proposals';
import type { Action } from '../http/router';
import { assertMembers, loadTeam } from '../openings/load-team';
import { findVisits } from '../visits/find-visits';

/** A visit that was started or cancelled since it was ticked is left out. */
export const proposeMoves: Action<'proposeMoves'> = async (context, { visitIds, ...wishes }) => {
  const visits = (await findVisits(context, visitIds))
    .filter(({ status }) => status === 'scheduled')
    .sort((a, b) => a.startAt.localeCompare(b.startAt));
  if (visits.length === 0) return { items: [] };

  const ownDates = new Set(visits.map((visit) => dateOfVisit(visit, context.company.timeZone)));
  const dates = wishes.dates ?? [...ownDates].flatMap((date) => datesAround(date, NEARBY_DAYS));
  const team = await loadTeam(context, dates);
  assertMembers(team.members, {
    'away.memberId': wishes.away?.memberId,
    technicianIds: wishes.technicianIds,
  });

  const places = findNewPlaces(team, visits, wishes);
  return {
    items: visits.map((visit) => {
      const place = places.get(visit.id);
      return { visit, to: place ? slotOf(place) : null };
    }),
  };
};
