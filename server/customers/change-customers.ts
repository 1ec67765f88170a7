import { toIso } from '@nightjar/domain/time/dates';
import type { Action } from '../http/router';
import { customerColumns, noSuchCustomer } from './queries';

export const createCustomer: Action<'createCustomer'> = ({ db, now, company }, input) => {
  const { operationId, ...fields } = input;
  return db
    .insertInto('customers')
    .values({ ...fields, companyId: company.id, createdAt: toIso(now), updatedAt: toIso(now) })
    .returning(customerColumns)
    .executeTakeFirstOrThrow();
};

export const updateCustomer: Action<'updateCustomer'> = (
  { db, now, company },
  { id, ...changes },
) =>
  db
    .updateTable('customers')
    .set({ ...changes, updatedAt: toIso(now) })
    .where('companyId', '=', company.id)
    .where('id', '=', id)
    .returning(customerColumns)
    .executeTakeFirstOrThrow(noSuchCustomer);
