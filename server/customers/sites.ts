import { invalid, notFound } from '@nightjar/domain/api/errors';
import { problems } from '@nightjar/domain/problems';
import type { Updateable } from 'kysely';
import type { Context } from '../context';
import type { Tables } from '../db/tables';
import type { Action } from '../http/router';
import { isAhead, lockCustomer, siteColumns } from './queries';

export const createSite: Action<'createSite'> = async (context, { operationId, ...fields }) => {
  const { companyId } = await lockCustomer(context, fields.customerId);
  return context.db
    .insertInto('sites')
    .values({ ...fields, companyId })
    .returning(siteColumns)
    .executeTakeFirstOrThrow();
};

export const updateSite = (
  { db, company }: Context,
  changes: Updateable<Tables['sites']> & { id: string },
) =>
  db
    .updateTable('sites')
    .set(changes)
    .where((eb) => eb.and({ companyId: company.id, id: changes.id, removed: false }))
    .returning(siteColumns)
    .executeTakeFirstOrThrow(() => notFound('Site'));

export const deleteSite: Action<'deleteSite'> = async (context, { id }) => {
  const site = await updateSite(context, { id, removed: true });
  const there = { companyId: context.company.id, customerId: site.customerId, siteId: id };
  const planned = await context.db
    .selectFrom('visits as v')
    .select('id')
    .where((eb) => eb.and(there).and(isAhead(context.now)))
    .unionAll(
      context.db
        .selectFrom('series')
        .select('id')
        .where((eb) => eb.and(there).and('nextDate', 'is not', null)),
    )
    .executeTakeFirst();
  if (planned) throw invalid({ id: problems.siteInUse });
  return site;
};
