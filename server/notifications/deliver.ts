import type { Member } from '@nightjar/domain/model/member';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { validSessions } from '../auth/sessions';
import type { PublicContext } from '../context';
import type { Message } from './outbox';
import { Undeliverable, type Push, type Senders } from './senders';

/** About eight minutes of a silent relay, after which mail still comes in good time. */
const PUSH_ATTEMPTS = 8;

/** Nobody, if the member has left or the message is of a reminder that was since withdrawn. */
function findRecipient({ db, now }: PublicContext, { companyId, memberId, reminderId }: Message) {
  const devices = validSessions({ db, now })
    .innerJoin('devices as d', 'd.sessionId', 's.id')
    .select(['d.token', 'd.platform'])
    .where('d.companyId', '=', companyId)
    .where('d.memberId', '=', memberId);
  const reminder = db.selectFrom('reminders').select('id').where('id', '=', reminderId);
  return db
    .selectFrom('members')
    .selectAll()
    .select(jsonArrayFrom(devices).as('devices'))
    .where('companyId', '=', companyId)
    .where('id', '=', memberId)
    .where('active', '=', true)
    .$if(reminderId !== null, (query) => query.where((eb) => eb.exists(reminder)))
    .executeTakeFirst();
}

/** An announcement is both a reminder and news of a change, so either preference lets it in. */
function wantedAs(member: Member, { kind }: Message): Push['data']['kind'] | undefined {
  if (!member.pushEnabled || kind === 'mail') return undefined;
  const wanted = {
    reminder: member.remindersEnabled,
    change: member.changesEnabled,
    digest: member.digestEnabled,
  };
  const kinds = kind === 'announcement' ? (['reminder', 'change'] as const) : [kind];
  return kinds.find((candidate) => wanted[candidate]);
}

/** Sends one message the best way there is, unless it is stale or unwanted. */
export async function deliver(context: PublicContext, senders: Senders, message: Message) {
  const { title, body, details, visitId, attempts } = message;
  const mailTo = (to: string) =>
    senders.sendMail({ to, subject: title, text: details ? `${body}\n\n${details}` : body });

  if (Date.parse(message.expiresAt) <= context.now) throw new Undeliverable('Too late to send');
  if (message.address) return mailTo(message.address);

  const member = await findRecipient(context, message);
  const kind = member && wantedAs(member, message);
  if (!kind) return;

  const mailWillDo = kind !== 'change';
  const worthPushing = member.devices.length > 0 && (attempts <= PUSH_ATTEMPTS || !mailWillDo);
  const push = { title, body, data: { kind, ...(visitId && { visitId }) } };
  const pushed = worthPushing && (await senders.sendPush?.(member.devices, push));
  if (!pushed && mailWillDo) await mailTo(member.email);
}
