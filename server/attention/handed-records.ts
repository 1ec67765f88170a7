import { ApiError, notFound } from '@nightjar/domain/api/errors';
import type { AttentionItem } from '@nightjar/domain/model/attention';
import { asCompleted } from '@nightjar/domain/records/steps';
import { assertVersion } from '@nightjar/domain/schedule/status';
import { toIso } from '@nightjar/domain/time/dates';
import type { CompanyContext } from '../context';
import { anyOf } from '../db/any-of';
import type { Action } from '../http/router';
import { nameLines } from '../records/name-lines';
import { storeRecord } from '../records/store-record';
import { byId, findVisits, lockVisit } from '../visits/find-visits';

export async function describeHandedRecords(context: CompanyContext, ids: string[]) {
  const rows = await context.db
    .selectFrom('handedRecords')
    .select(['id', 'visitId', 'memberId', 'handedAt', 'record', 'startedAt', 'completedAt'])
    .where('companyId', '=', context.company.id)
    .where('id', '=', anyOf(ids))
    .orderBy('handedAt')
    .execute();
  const getVisit = byId(
    await findVisits(
      context,
      rows.map(({ visitId }) => visitId),
    ),
  );

  const items: AttentionItem[] = [];
  for (const { visitId, record, startedAt, completedAt, ...row } of rows) {
    const visit = getVisit(visitId);
    const { priceCents, paymentStatus = visit.paymentStatus, technicianNotes = null } = record;
    const details = { priceCents, paymentStatus, technicianNotes, startedAt, completedAt };
    const lines = await nameLines(context, record);
    items.push({ kind: 'handed_record', ...row, visit, record: { ...lines, ...details } });
  }
  return items;
}

export const applyHandedRecord: Action<'applyHandedRecord'> = async (context, { id, version }) => {
  const { visitId, memberId, record, startedAt, completedAt, handedAt } = await context.db
    .updateTable('handedRecords')
    .set({ resolvedAt: toIso(context.now) })
    .where((eb) => eb.and({ companyId: context.company.id, id, resolvedAt: null }))
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('Item'));
  const before = await lockVisit(context, visitId);
  assertVersion(before, version);
  if (before.status === 'completed' && context.member.role !== 'admin') {
    throw new ApiError('forbidden', "Only an admin can replace a completed visit's record");
  }
  const times = { startedAt: startedAt ?? undefined, completedAt: completedAt ?? handedAt };
  const after = asCompleted(before, { ...record, ...times }, context.now);
  return storeRecord(context, { before, after }, record, memberId);
};
