import { dateOfVisit, datesAround, slotOf } from '@nightjar/domain/planning/free-time';
import { findNewPlaces, NEARBY_DAYS, type Places } from '@nightjar/domain/planning/move-proposals';
import type { Action } from '../http/router';
import { assertMembers, findTeammates, loadTeam } from '../openings/load-team';
import { findVisits } from '../visits/find-visits';

/** A visit that was started or cancelled since it was ticked is left out. */
export const proposeMoves: Action<'proposeMoves'> = async (context, { visitIds, ...wishes }) => {
  const visits = (await findVisits(context, visitIds))
    .filter(({ status }) => status === 'scheduled')
    .sort((a, b) => a.startAt.localeCompare(b.startAt));
  assertMembers(await findTeammates(context), {
    'away.memberId': wishes.away?.memberId,
    technicianIds: wishes.technicianIds,
  });

  const ownDates = [
    ...new Set(visits.map((visit) => dateOfVisit(visit, context.company.timeZone))),
  ];
  let places: Places = new Map();
  // Most visits find a place on their own day, so further days are loaded only when needed.
  for (const nearbyDays of wishes.dates ? [0] : [0, 3, NEARBY_DAYS]) {
    if (places.size === visits.length) break;
    const dates = wishes.dates ?? ownDates.flatMap((date) => datesAround(date, nearbyDays));
    places = findNewPlaces(await loadTeam(context, dates), visits, { ...wishes, nearbyDays });
  }
  return {
    items: visits.map((visit) => {
      const place = places.get(visit.id);
      return { visit, to: place ? slotOf(place) : null };
    }),
  };
};
