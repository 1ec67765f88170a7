import { notFound } from '@nightjar/domain/api/errors';
import { series, type SeriesSummary } from '@nightjar/domain/model/series';
import type { Plan } from '@nightjar/domain/planning/following';
import { toIso } from '@nightjar/domain/time/dates';
import { sql } from 'kysely';
import type { CompanyContext } from '../context';
import type { Action } from '../http/router';

const visitsToCome = (now: number) => sql`
  visits v where v.company_id = s.company_id and v.series_id = s.id
    and v.status = 'scheduled' and v.start_at >= ${toIso(now)}`;

/** The office has dismissed the due date `d` from Needs attention. */
export const isDismissed = sql<boolean>`exists (
  select from dismissals where company_id = d.company_id and item_id = d.id)`;

/**
 * A repeat passes to the crew of its last booked visit once one of its own has left, or has been
 * taken off all its visits to come (one alone may be a day's cover). So moving a leaver's visits
 * hands their plans on as well, and undoing the move hands them back.
 */
const heirs = (now: number) => sql<{ technicianId: string; helperIds: string[] }>`(
  select v.technician_id, v.helper_ids from ${visitsToCome(now)} and exists (
    select from members m
    where m.company_id = s.company_id and m.id = any(s.technician_id || s.helper_ids)
      and (not (m.active and m.takes_visits) or (
        select count(*) > 1 and not bool_or(m.id = any(v.technician_id || v.helper_ids))
        from ${visitsToCome(now)})))
  order by v.start_at desc limit 1)`;

const ownColumns = series.omit({ technicianId: true, helperIds: true }).keyof().options;

export const selectSeries = ({ db, company, now }: CompanyContext) =>
  db
    .selectFrom('series as s')
    .leftJoinLateral(heirs(now).as('heirs'), (join) => join.onTrue())
    .select(ownColumns.map((column) => `s.${column}` as const))
    .select(({ fn }) => [
      fn.coalesce('heirs.technicianId', 's.technicianId').as('technicianId'),
      fn.coalesce('heirs.helperIds', 's.helperIds').as('helperIds'),
    ])
    .where('s.companyId', '=', company.id);

/** Whoever changes a repeat or its dates locks it first, before its visits. */
export const lockPlan = (context: CompanyContext, id: string): Promise<Plan> =>
  selectSeries(context)
    .select('s.nextDate')
    .where('s.id', '=', id)
    .forNoKeyUpdate('s')
    .executeTakeFirstOrThrow(() => notFound('Repeat'));

export async function savePlan({ db, company }: CompanyContext, { id, ...plan }: Plan) {
  await db
    .insertInto('series')
    .values({ ...plan, id, companyId: company.id })
    .onConflict((conflict) => conflict.columns(['companyId', 'id']).doUpdateSet(plan))
    .execute();
}

const selectSummaries = (context: CompanyContext) =>
  selectSeries(context).select([
    sql<SeriesSummary['nextVisit']>`(
      select json_build_object('id', v.id, 'startAt', v.start_at) from ${visitsToCome(context.now)}
      order by v.start_at limit 1)`.as('nextVisit'),
    sql<number>`(select count(*) from ${visitsToCome(context.now)})`.as('futureVisitCount'),
    sql<number>`(
      select count(*) from series_dates d
      where d.company_id = s.company_id and d.series_id = s.id
        and d.visit_id is null and not ${isDismissed})`.as('unplacedCount'),
    's.nextDate',
  ]);

const toSummary = ({ nextDate, nextVisit, ...summary }: SeriesSummary & Plan): SeriesSummary => ({
  ...summary,
  nextVisit: nextVisit && { ...nextVisit, startAt: toIso(Date.parse(nextVisit.startAt)) },
});

export const getSeries: Action<'getSeries'> = async (context, { id }) =>
  toSummary(
    await selectSummaries(context)
      .where('s.id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('Repeat')),
  );

export const listSeries: Action<'listSeries'> = async (context, { customerId }) => {
  const all = await selectSummaries(context)
    .where('s.customerId', '=', customerId)
    .orderBy('s.startDate')
    .execute();
  const running = all.filter((plan) => plan.nextDate ?? plan.nextVisit ?? plan.unplacedCount > 0);
  return { items: running.map(toSummary) };
};
