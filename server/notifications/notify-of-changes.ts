import { randomUUID } from 'node:crypto';
import { groupBy } from '@nightjar/domain/group-by';
import type { Visit } from '@nightjar/domain/model/visit';
import { findNews, type News } from '@nightjar/domain/notifications/news';
import { reminderChanges, type Reminder } from '@nightjar/domain/notifications/reminders';
import type { VisitChange } from '@nightjar/domain/schedule/changes';
import { DAY, toIso } from '@nightjar/domain/time/dates';
import { sql } from 'kysely';
import type { CompanyContext } from '../context';
import { anyOf } from '../db/any-of';
import { byId } from '../visits/find-visits';
import { confirmations } from './confirmations';
import { insertMessages, type NewMessage } from './outbox';
import { reminderMessage } from './reminders';
import { newsWords } from './wording';

function notices({ now, company }: CompanyContext, news: readonly News[]) {
  return [...groupBy(news, ({ memberId }) => memberId)].map(([memberId, theirs]): NewMessage => {
    const [{ kind, visit }] = theirs;
    const opensOneVisit = theirs.length === 1 && kind !== 'reassigned';
    return {
      ...newsWords(theirs, company.timeZone),
      companyId: company.id,
      memberId,
      kind: 'change',
      visitId: opensOneVisit ? visit.id : null,
      expiresAt: toIso(now + DAY),
    };
  });
}

function asRows(reminders: readonly Reminder[]) {
  const rows = reminders.map((reminder) => ({ ...reminder, sendAt: toIso(reminder.sendAt) }));
  return sql`json_to_recordset(${JSON.stringify(rows)})
    as given (id uuid, "visitId" uuid, "memberId" uuid, "sendAt" timestamptz)`;
}

async function store(
  context: CompanyContext,
  dropped: readonly Reminder[],
  added: readonly Reminder[],
  messages: readonly NewMessage[],
) {
  if (dropped.length + added.length + messages.length === 0) return;
  const [companyId, now] = [context.company.id, toIso(context.now)];
  await sql`
    with dropped as (
      delete from reminders
      where company_id = ${companyId} and visit_id = ${anyOf(dropped.map(({ visitId }) => visitId))}
        and (visit_id, member_id) in (select "visitId", "memberId" from ${asRows(dropped)})
    ), added as (
      insert into reminders (company_id, id, visit_id, member_id, send_at, sent_at)
      select ${companyId}, given.*, case when "sendAt" <= ${now} then ${now}::timestamptz end
      from ${asRows(added)}
    )
    ${messages.length > 0 ? insertMessages(context, messages) : sql`select`}`.execute(context.db);
}

/**
 * Brings the reminders into step with saved changes and queues what people are to be told, in one
 * statement. A reminder that is due already is announced here, in place of its visit's notice.
 */
export async function notifyOfChanges(
  context: CompanyContext,
  changes: readonly VisitChange[],
  saved: readonly Visit[],
  notifyCustomer = false,
) {
  const { now, company, member } = context;
  const visitOf = byId(saved);
  const savedChanges = changes.map(({ before, after }) => ({ before, after: visitOf(after.id) }));

  const reminders = reminderChanges(changes, now);
  const added = reminders.added.map((reminder) => ({ ...reminder, id: randomUUID() }));
  const due = added.filter(({ sendAt }) => sendAt <= now);
  const knowsAlready = ({ memberId, visit }: News) =>
    memberId === member?.id ||
    due.some((reminder) => reminder.memberId === memberId && reminder.visitId === visit.id);
  const news = findNews(savedChanges, now, company.timeZone).filter((item) => !knowsAlready(item));

  const confirmationMails = notifyCustomer ? await confirmations(context, savedChanges) : [];
  if (confirmationMails.length > 0) {
    await context.throttle?.countConfirmations(company, confirmationMails.length);
  }

  await store(context, reminders.dropped, added, [
    ...due.map((reminder): NewMessage => ({
      ...reminderMessage(company, visitOf(reminder.visitId), reminder),
      kind: 'announcement',
    })),
    ...notices(context, news),
    ...confirmationMails,
  ]);
}
