import type { Company } from '@nightjar/domain/model/company';
import type { Visit } from '@nightjar/domain/model/visit';
import { MINUTE, toIso } from '@nightjar/domain/time/dates';
import type { CompanyContext, PublicContext } from '../context';
import { forEachCompany } from '../jobs/for-each-company';
import { byId, findVisits } from '../visits/find-visits';
import { queueMessages, type NewMessage } from './outbox';
import { reminderWords } from './wording';

/** Lets a visit that is booked for this very minute be announced. */
const GRACE = 5 * MINUTE;

export const reminderMessage = (
  company: Company,
  visit: Visit,
  { id, memberId }: { id: string; memberId: string },
): NewMessage => ({
  ...reminderWords(visit, company.timeZone),
  companyId: company.id,
  memberId,
  kind: 'reminder',
  visitId: visit.id,
  reminderId: id,
  expiresAt: toIso(Date.parse(visit.startAt) + GRACE),
});

const dueReminders = ({ db, now }: PublicContext) =>
  db.selectFrom('reminders').where('sentAt', 'is', null).where('sendAt', '<=', toIso(now));

async function remindCompany(context: CompanyContext) {
  const { db, now, company } = context;
  // A locked reminder is being sent by another server, or withdrawn along with its visit's time.
  const mine = dueReminders(context)
    .select('id')
    .where('companyId', '=', company.id)
    .forUpdate()
    .skipLocked();
  const taken = await db
    .updateTable('reminders')
    .set({ sentAt: toIso(now) })
    .where('id', 'in', mine)
    .returningAll()
    .execute();
  const visitOf = byId(
    await findVisits(
      context,
      taken.map(({ visitId }) => visitId),
    ),
  );
  const messages = taken
    .filter(({ visitId }) => Date.parse(visitOf(visitId).startAt) >= now)
    .map((reminder) => reminderMessage(company, visitOf(reminder.visitId), reminder));
  await queueMessages(context, messages);
}

/** Moves due reminders to the outbox, except those whose visit began while no server ran. */
export async function sendReminders(context: PublicContext) {
  const companies = await dueReminders(context).select('companyId').distinct().execute();
  await forEachCompany(context, companies, remindCompany);
}
