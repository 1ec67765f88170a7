import { ApiError } from '@nightjar/domain/api/errors';
import { companyExpired } from '@nightjar/domain/api/guard';
import type { Company } from '@nightjar/domain/model/company';
import { statusAt } from '@nightjar/domain/plan';
import { toIso } from '@nightjar/domain/time/dates';
import { validSessions } from '../auth/sessions';
import type { CompanyContext } from '../context';
import type { Action } from '../http/router';

export async function saveCompany({ db, now, company }: CompanyContext, changes: Partial<Company>) {
  const saved = await db
    .updateTable('companies')
    .set({ ...changes, id: company.id })
    .where('id', '=', company.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...saved, subStatus: statusAt(saved, now) };
}

export const updateCompany: Action<'updateCompany'> = (context, changes) => {
  const { company } = context;
  const { name = company.name, currency = company.currency } = changes;
  const beyondConsent = name !== company.name || currency !== company.currency;
  if (beyondConsent && company.subStatus === 'expired') throw companyExpired();
  return saveCompany(context, changes);
};

/** Asking again does not put the date off. */
export const requestDeletion: Action<'requestDeletion'> = (context) =>
  saveCompany(context, {
    deletionRequestedAt: context.company.deletionRequestedAt ?? toIso(context.now),
  });

export const cancelDeletion: Action<'cancelDeletion'> = async (context) => {
  const company = await saveCompany(context, { deletionRequestedAt: null });
  // The purge ends all sessions as it begins; half a company must not be saved from it.
  await validSessions(context)
    .select('s.id')
    .where('s.id', '=', context.sessionId)
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated', 'The deletion has begun'));
  return company;
};
