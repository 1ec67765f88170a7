import { notFound } from '@nightjar/domain/api/errors';
import { limits } from '@nightjar/domain/limits';
import { dateOfVisit } from '@nightjar/domain/planning/free-time';
import {
  findOpenings,
  resolveSearchSpan,
  type OpeningsSearch,
} from '@nightjar/domain/planning/openings';
import { MAX_OPENINGS_PER_DAY } from '@nightjar/domain/planning/spread';
import type { Whereabouts } from '@nightjar/domain/schedule/travel';
import { addDays } from '@nightjar/domain/time/dates';
import { dateOf, daysSpan, toInstant } from '@nightjar/domain/time/zone';
import type { Context } from '../context';
import type { Action } from '../http/router';
import { findVisits } from '../visits/find-visits';
import { hasOnCrew, overlapping, placeColumn, selectVisits } from '../visits/select-visits';
import { assertMembers, teamWith } from './load-team';

function findPlace(
  { db, company }: Context,
  customerId: string,
  siteId?: string,
): Promise<Whereabouts> {
  const columns = ['lat', 'lng', 'postalCode'] as const;
  const owned = { companyId: company.id, id: siteId ?? customerId };
  return siteId
    ? db
        .selectFrom('sites')
        .select(columns)
        .where((eb) => eb.and({ ...owned, customerId }))
        .executeTakeFirstOrThrow(() => notFound('Site', 'siteId'))
    : db
        .selectFrom('customers')
        .select(columns)
        .where((eb) => eb.and(owned))
        .executeTakeFirstOrThrow(() => notFound('Customer', 'customerId'));
}

/** Loads the team and its visits, with their locations, for each date that overlaps `during`. */
async function loadTeamWithLocations(
  context: Context,
  { during, technicianId, helperIds = [] }: OpeningsSearch,
) {
  const zone = context.company.timeZone;
  const days = daysSpan(dateOf(during.start, zone), dateOf(during.end - 1, zone), zone);
  let visits = selectVisits(context)
    .clearSelect()
    .select(['v.id', 'v.technicianId', 'v.helperIds', 'v.startAt', 'v.durationMin', 'v.status'])
    .select([placeColumn('lat'), placeColumn('lng'), placeColumn('postalCode')])
    .where('v.status', '<>', 'cancelled')
    .where(overlapping(days));
  if (technicianId) {
    visits = visits.where((eb) => eb.or([technicianId, ...helperIds].map(hasOnCrew)));
  }
  const team = await teamWith(context, await visits.execute(), days);
  assertMembers(team.members, { technicianId, helperIds });
  return team;
}

export const listOpenings: Action<'listOpenings'> = async (context, query) => {
  const { customerId, siteId, visitId, order, limit } = query;
  const zone = context.company.timeZone;
  const { start, end } = resolveSearchSpan(query, zone, context.now);
  const place = customerId ? await findPlace(context, customerId, siteId) : undefined;
  // Throws not_found for an unknown visitId.
  if (visitId) await findVisits(context, [visitId]);

  // The soonest openings are nearly always in the first few days, so the search widens as needed.
  const minDateCount = Math.ceil(limit / MAX_OPENINGS_PER_DAY);
  for (let days = order === 'soonest' ? minDateCount : limits.openingsDays; ; days *= 2) {
    const until = Math.min(end, toInstant(addDays(dateOf(start, zone), days), 0, zone));
    const search = { ...query, place, during: { start, end: until } };
    const items = findOpenings(await loadTeamWithLocations(context, search), search);
    const dateCount = new Set(items.map((opening) => dateOfVisit(opening, zone))).size;
    if (until === end || (items.length === limit && dateCount >= minDateCount)) return { items };
  }
};
