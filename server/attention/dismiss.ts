import { notFound } from '@nightjar/domain/api/errors';
import type { Action } from '../http/router';
import { tellOffice } from '../series/book-dates';
import { selectConcerns } from './concerns';

export const dismissAttention: Action<'dismissAttention'> = async (context, { id, kind }) => {
  const { cause } = await selectConcerns(context)
    .select('cause')
    .where((eb) => eb.and({ id, kind }))
    .executeTakeFirstOrThrow(() => notFound('Item'));
  await context.db
    .insertInto('dismissals')
    .values({ companyId: context.company.id, itemId: id, kind, cause })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await tellOffice(context);
};

export const restoreAttention: Action<'restoreAttention'> = async (context, { id, kind }) => {
  await context.db
    .deleteFrom('dismissals')
    .where((eb) => eb.and({ companyId: context.company.id, itemId: id, kind }))
    .returning('kind')
    .executeTakeFirstOrThrow(() => notFound('Dismissed item'));
  await tellOffice(context);
};
