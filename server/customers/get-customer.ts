import type { Context } from '../context';
import type { Action } from '../http/router';
import { selectVisits, visibleVisits } from '../visits/select-visits';
import { findCustomer, isAhead, siteColumns } from './queries';

const VISITS_THAT_SET_THE_HABIT = 10;

/** Who has led most of the latest visits, among those who can still be booked. */
function findUsualTechnician(context: Context, customerId: string) {
  const latest = visibleVisits(context)
    .select(['v.technicianId', 'v.startAt'])
    .where('v.customerId', '=', customerId)
    .where('v.status', '<>', 'cancelled')
    .orderBy(isAhead(context.now))
    .orderBy('v.startAt', 'desc')
    .limit(VISITS_THAT_SET_THE_HABIT);
  return context.db
    .selectFrom(latest.as('latest'))
    .innerJoin('members as m', 'm.id', 'latest.technicianId')
    .select('m.id')
    .where((eb) => eb.and({ companyId: context.company.id, active: true, takesVisits: true }))
    .groupBy('m.id')
    .orderBy((eb) => eb.fn.countAll(), 'desc')
    .orderBy((eb) => eb.fn.max('latest.startAt'), 'desc')
    .executeTakeFirst();
}

export const getCustomer: Action<'getCustomer'> = async (context, { id }) => {
  const { db, now, company } = context;
  const customer = await findCustomer(context, id);
  const visits = selectVisits(context).where('v.customerId', '=', id).limit(1);
  const [sites, counts, lastVisit = null, nextVisit = null, usual] = await Promise.all([
    db
      .selectFrom('sites')
      .select(siteColumns)
      .where((eb) => eb.and({ companyId: company.id, customerId: id, removed: false }))
      .orderBy((eb) => eb.fn('fold_text', ['label']))
      .execute(),
    visibleVisits(context)
      .where('v.customerId', '=', id)
      .select(({ fn }) => [
        fn.countAll<number>().as('visitCount'),
        fn.countAll<number>().filterWhere(isAhead(now)).as('futureVisitCount'),
      ])
      .executeTakeFirstOrThrow(),
    visits
      .where('v.status', '<>', 'cancelled')
      .where((eb) => eb.not(isAhead(now)))
      .orderBy('v.startAt', 'desc')
      .executeTakeFirst(),
    visits.where(isAhead(now)).orderBy('v.startAt').executeTakeFirst(),
    findUsualTechnician(context, id),
  ]);
  return {
    ...customer,
    ...counts,
    sites,
    lastVisit,
    nextVisit,
    usualTechnicianId: usual?.id ?? null,
  };
};
