import { dateOfVisit, datesAround, slotOf } from '@nightjar/domain/planning/free-time';
import {
  listOverflowDates,
  NEARBY_DAYS,
  proposePlacements,
  type Placements,
} from '@nightjar/domain/planning/move-proposals';
import { createProposedMove } from '@nightjar/domain/planning/proposed-move';
import type { Action } from '../http/router';
import { assertMembers, findTeammates, loadTeam } from '../openings/load-team';
import { findVisits } from '../visits/find-visits';

/** Omits any of `visitIds` whose status is no longer `scheduled`. */
export const proposeMoves: Action<'proposeMoves'> = async (context, { visitIds, ...options }) => {
  const visits = (await findVisits(context, visitIds))
    .filter(({ status }) => status === 'scheduled')
    .sort((a, b) => a.startAt.localeCompare(b.startAt));
  assertMembers(await findTeammates(context), {
    'away.memberId': options.away?.memberId,
    technicianIds: options.technicianIds,
  });

  const visitDates = [
    ...new Set(visits.map((visit) => dateOfVisit(visit, context.company.timeZone))),
  ];
  let placements: Placements = new Map();
  // Most visits fit on their current date, so the search range widens only when some do not.
  for (const nearbyDays of options.dates ? [0] : [0, 3, NEARBY_DAYS]) {
    if (placements.size === visits.length) break;
    const dates = options.dates ?? visitDates.flatMap((date) => datesAround(date, nearbyDays));
    const team = await loadTeam(context, [...dates, ...listOverflowDates(options)]);
    placements = proposePlacements(team, visits, { ...options, nearbyDays });
  }
  return {
    items: visits.map((visit) => {
      const placement = placements.get(visit.id);
      return createProposedMove(visit, placement ? slotOf(placement) : null);
    }),
  };
};
