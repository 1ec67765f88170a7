import { canTake } from '@nightjar/domain/schedule/status';
import type { Context } from '../context';
import type { Action } from '../http/router';
import { writeSchedule } from '../schedule/write-schedule';
import { cancellation } from '../series/book-dates';
import { endCustomerSeries } from '../series/end-series';
import { lockVisits } from '../visits/find-visits';
import { visibleVisits } from '../visits/select-visits';
import { updateCustomer } from './change-customers';
import { isAhead, lockCustomer } from './queries';

const visitsOf = (context: Context, customerId: string) =>
  visibleVisits(context).select('v.id').where('v.customerId', '=', customerId);

async function cancelFutureWork(context: Context, customerId: string) {
  await endCustomerSeries(context, customerId);
  const ahead = await visitsOf(context, customerId).where(isAhead(context.now)).execute();
  const visits = await lockVisits(
    context,
    ahead.map(({ id }) => id),
  );
  const changes = visits.filter(({ status }) => canTake('cancel', status)).map(cancellation);
  await writeSchedule(context, changes);
}

export const deleteCustomer: Action<'deleteCustomer'> = async (context, { id, cancelFuture }) => {
  const customer = await lockCustomer(context, id);
  if (await visitsOf(context, id).limit(1).executeTakeFirst()) {
    if (cancelFuture) await cancelFutureWork(context, id);
    return { ...(await updateCustomer(context, { id, archived: true })), deleted: false };
  }
  const { db, company } = context;
  // A repeat may have no visit yet, if none of its dates has found a place.
  await db
    .deleteFrom('series')
    .where('companyId', '=', company.id)
    .where('customerId', '=', id)
    .execute();
  await db
    .deleteFrom('customers')
    .where('companyId', '=', company.id)
    .where('id', '=', id)
    .execute();
  return { ...customer, deleted: true };
};
