import { limits } from '@nightjar/domain/limits';
import { readCursor, toPage } from '../db/pages';
import type { Action } from '../http/router';
import { visitCursor } from '../visits/list-visits';
import { selectVisitDetails } from '../visits/select-visit-details';
import { findCustomer, isAhead } from './queries';

export const listCustomerHistory: Action<'listCustomerHistory'> = async (context, input) => {
  const { id, upcoming = false, cursor } = input;
  await findCustomer(context, id);
  const direction = upcoming ? 'asc' : 'desc';
  let query = selectVisitDetails(context)
    .where('v.customerId', '=', id)
    .where(isAhead(context.now), '=', upcoming)
    .orderBy('v.startAt', direction)
    .orderBy('v.id', direction);
  if (cursor) {
    const last = readCursor(cursor, visitCursor);
    query = query.where((eb) =>
      eb(eb.refTuple('v.startAt', 'v.id'), upcoming ? '>' : '<', eb.tuple(...last)),
    );
  }
  const rows = await query.limit(limits.pageSize + 1).execute();
  return toPage(rows, limits.pageSize, (visit) => [visit.startAt, visit.id]);
};
