import { notFound } from '@nightjar/domain/api/errors';
import { asCompleted } from '@nightjar/domain/records/steps';
import { isOffice } from '@nightjar/domain/rights';
import { toIso } from '@nightjar/domain/time/dates';
import { sql } from 'kysely';
import type { Action } from '../http/router';
import { tellOffice } from '../series/book-dates';
import { hasOnCrew, selectVisits } from '../visits/select-visits';
import { nameLines } from './name-lines';

/** The history of visit `v` names whoever was taken off it. */
const everHadOnCrew = (memberId: string) => sql<boolean>`(${hasOnCrew(memberId)} or exists (
  select from visit_events
  where company_id = v.company_id and visit_id = v.id
    and (before ->> 'technicianId' = ${memberId} or before -> 'helperIds' ? ${memberId})))`;

export const handOverRecord: Action<'handOverRecord'> = async (context, input) => {
  const { db, now, company, member } = context;
  const { id, operationId, startedAt, completedAt, ...record } = input;
  const visit = await selectVisits({ db, company })
    .where('v.id', '=', id)
    .$if(!isOffice(member.role), (query) => query.where(everHadOnCrew(member.id)))
    .executeTakeFirstOrThrow(() => notFound('Visit'));
  // Throws for an unknown catalog id, which would make the stored record unreadable.
  await nameLines(context, record);

  // The visit's own `startedAt` may come from another member.
  const completedVisit = asCompleted({ ...visit, startedAt: null }, input, now);
  await db
    .insertInto('handedRecords')
    .values({
      companyId: company.id,
      visitId: id,
      memberId: member.id,
      record: JSON.stringify(record),
      startedAt: completedVisit.startedAt,
      completedAt: completedVisit.completedAt,
      handedAt: toIso(now),
    })
    .execute();
  await tellOffice(context);
};
