import { toIso } from '@nightjar/domain/time/dates';
import type { Action } from '../http/router';
import { customerColumns } from './queries';

export const createCustomer: Action<'createCustomer'> = ({ db, now, company }, input) => {
  const { operationId, ...fields } = input;
  return db
    .insertInto('customers')
    .values({ ...fields, companyId: company.id, createdAt: toIso(now), updatedAt: toIso(now) })
    .returning(customerColumns)
    .executeTakeFirstOrThrow();
};
