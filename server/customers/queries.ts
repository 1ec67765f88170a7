import { notFound } from '@nightjar/domain/api/errors';
import { customer, site } from '@nightjar/domain/model/customer';
import { isOffice } from '@nightjar/domain/rights';
import { toIso } from '@nightjar/domain/time/dates';
import { sql } from 'kysely';
import type { Context } from '../context';

export const customerColumns = customer.keyof().options;
export const siteColumns = site.keyof().options;

// Two halves, since each has an index of its own.
const servedBy = ({ company, member }: Context) => sql<boolean>`id in (
  select customer_id from visits where company_id = ${company.id} and technician_id = ${member.id}
  union all
  select customer_id from visits where helper_ids <> '{}' and helper_ids @> ${[member.id]})`;

/** The company's customers, or for a technician those on whose visits they lead or help. */
export function visibleCustomers(context: Context) {
  const all = context.db.selectFrom('customers').where('companyId', '=', context.company.id);
  return isOffice(context.member.role) ? all : all.where(servedBy(context));
}

const selectCustomer = (context: Context, id: string) =>
  visibleCustomers(context).select(customerColumns).where('id', '=', id);

export const noSuchCustomer = () => notFound('Customer');

export const findCustomer = (context: Context, id: string) =>
  selectCustomer(context, id).executeTakeFirstOrThrow(noSuchCustomer);

/** Waits for bookings under way, and holds off new ones until the transaction ends. */
export const lockCustomer = (context: Context, id: string) =>
  selectCustomer(context, id).forUpdate().executeTakeFirstOrThrow(noSuchCustomer);

/** Visit `v` is still to come. */
export const isAhead = (now: number) =>
  sql<boolean>`(v.status = 'scheduled' and v.start_at >= ${toIso(now)})`;
