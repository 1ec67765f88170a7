import { randomUUID } from 'node:crypto';
import { notFound } from '@nightjar/domain/api/errors';
import { detailsOf } from '@nightjar/domain/planning/following';
import { scheduledVisit } from '@nightjar/domain/schedule/edits';
import type { Action } from '../http/router';
import { writeVisit } from '../schedule/write-schedule';
import { lockPlan } from '../series/queries';

export const placeRepeat: Action<'placeRepeat'> = async (
  context,
  { id, notifyCustomer, ...slot },
) => {
  const { db, company } = context;
  const findUnplaced = () =>
    db
      .selectFrom('seriesDates')
      .select('seriesId')
      .where((eb) => eb.and({ companyId: company.id, id, visitId: null }))
      .executeTakeFirstOrThrow(() => notFound('Item'));
  const plan = await lockPlan(context, (await findUnplaced()).seriesId);
  // A colleague may have booked it while this waited for the lock.
  await findUnplaced();

  const { technicianId, startAt } = slot;
  const ids = { id: randomUUID(), companyId: company.id, seriesId: plan.id };
  const after = scheduledVisit({ ...detailsOf(plan, slot), ...ids, startAt });
  const visit = await writeVisit(context, { before: null, after }, { notifyCustomer });
  await db
    .updateTable('seriesDates')
    .set({ visitId: visit.id, technicianId, startAt })
    .where((eb) => eb.and({ companyId: company.id, id }))
    .execute();
  return visit;
};
