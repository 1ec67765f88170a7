import type { Action } from '../http/router';
import { findVisits } from './find-visits';

export const listVisitEvents: Action<'listVisitEvents'> = async (context, { id }) => {
  await findVisits(context, [id]);
  const items = await context.db
    .selectFrom('visitEvents')
    .select(['id', 'at', 'memberId', 'kind', 'before', 'after'])
    .where('companyId', '=', context.company.id)
    .where('visitId', '=', id)
    .orderBy('id', 'desc')
    .execute();
  return { items };
};
