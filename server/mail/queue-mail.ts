import { DAY, toIso } from '@nightjar/domain/time/dates';
import type { PublicContext } from '../context';
import { queueMessages, type NewMessage } from '../notifications/outbox';
import type { Mail } from '../notifications/senders';

interface CompanyMail extends Mail {
  companyId: string;
  /** When it stops being worth sending, such as when the code in it lapses. */
  expiresAt?: number;
}

export const mailMessage = (
  now: number,
  { companyId, to, subject, text, expiresAt = now + 3 * DAY }: CompanyMail,
): NewMessage => ({
  companyId,
  kind: 'mail',
  address: to,
  title: subject,
  body: text,
  expiresAt: toIso(expiresAt),
});

/** Sends a mail once the caller's transaction commits, retrying while the mail server is away. */
export const queueMail = (context: PublicContext, mail: CompanyMail) =>
  queueMessages(context, [mailMessage(context.now, mail)]);
