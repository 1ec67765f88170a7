import { invalid, notFound } from '@nightjar/domain/api/errors';
import type { Visit } from '@nightjar/domain/model/visit';
import { problems } from '@nightjar/domain/problems';
import { sql } from 'kysely';
import type { CompanyContext } from '../context';
import { anyOf } from '../db/any-of';

/** Throws unless each customer and site can be booked, and keeps the customers from being archived meanwhile. */
export async function checkPlaces(
  { db, company }: CompanyContext,
  places: readonly Pick<Visit, 'customerId' | 'siteId'>[],
) {
  if (places.length === 0) return;
  const siteIds = sql<string[]>`array(
    select id from sites where company_id = c.company_id and customer_id = c.id and not removed)`;
  const customers = await db
    .selectFrom('customers as c')
    .select(['id', 'archived', siteIds.as('siteIds')])
    .where('companyId', '=', company.id)
    .where('id', '=', anyOf([...new Set(places.map(({ customerId }) => customerId))]))
    .forShare()
    .execute();
  for (const { customerId, siteId } of places) {
    const customer = customers.find(({ id }) => id === customerId);
    if (!customer) throw notFound('Customer', 'customerId');
    if (customer.archived) throw invalid({ customerId: problems.customerArchived });
    if (siteId && !customer.siteIds.includes(siteId)) throw notFound('Site', 'siteId');
  }
}
