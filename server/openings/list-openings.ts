import { notFound } from '@nightjar/domain/api/errors';
import { findOpenings, searchSpan } from '@nightjar/domain/planning/openings';
import type { Whereabouts } from '@nightjar/domain/schedule/travel';
import { dateOf, daysSpan } from '@nightjar/domain/time/zone';
import type { Context } from '../context';
import type { Action } from '../http/router';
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

export const listOpenings: Action<'listOpenings'> = async (context, query) => {
  const { customerId, siteId, technicianId, helperIds = [] } = query;
  const zone = context.company.timeZone;
  const during = searchSpan(query, zone, context.now);
  const place = customerId ? await findPlace(context, customerId, siteId) : undefined;

  const days = daysSpan(dateOf(during.start, zone), dateOf(during.end - 1, zone), zone);
  let visits = selectVisits(context)
    .clearSelect()
    .select(['v.id', 'v.technicianId', 'v.helperIds', 'v.startAt', 'v.durationMin', 'v.status'])
    .select([placeColumn('lat'), placeColumn('lng'), placeColumn('postalCode')])
    .where('v.status', '<>', 'cancelled')
    .where(overlapping(days));
  if (technicianId)
    visits = visits.where((eb) => eb.or([technicianId, ...helperIds].map(hasOnCrew)));

  const team = await teamWith(context, await visits.execute(), days);
  assertMembers(team.members, { technicianId, helperIds });
  return { items: findOpenings(team, { ...query, during, place }) };
};
