import { notFound } from '@nightjar/domain/api/errors';
import type { Visit } from '@nightjar/domain/model/visit';
import type { CompanyContext } from '../context';
import { anyOf } from '../db/any-of';
import { selectVisits } from './select-visits';

/** Looks visits up by id, throwing `not_found` for one that is not among them. */
export function byId(visits: readonly Visit[]) {
  const found = new Map(visits.map((visit) => [visit.id, visit]));
  return (id: string) => {
    const visit = found.get(id);
    if (!visit) throw notFound('Visit');
    return visit;
  };
}

const withIds = (context: CompanyContext, ids: readonly string[]) =>
  selectVisits(context).where('v.id', '=', anyOf(ids));

/** In the order of `ids`. */
export async function findVisits(context: CompanyContext, ids: readonly string[]) {
  return ids.map(byId(await withIds(context, ids).execute()));
}

/**
 * Reads visits in order to change them. Writers lock visits first and members second, each in id
 * order, so that they queue up instead of deadlocking.
 */
export async function lockVisits(context: CompanyContext, ids: readonly string[]) {
  return ids.map(byId(await withIds(context, ids).orderBy('v.id').forNoKeyUpdate('v').execute()));
}

export const lockVisit = async (context: CompanyContext, id: string) =>
  byId(await lockVisits(context, [id]))(id);
