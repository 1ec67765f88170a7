import { DAY, toIso } from '@nightjar/domain/time/dates';
import type { PublicContext } from '../context';
import { queueMessages } from '../notifications/outbox';
import type { Mail } from '../notifications/senders';

export const MAIL_LIFETIME = 3 * DAY;

interface CompanyMail extends Mail {
  companyId: string;
  /** When it stops being worth sending, such as when the code in it lapses. */
  expiresAt?: number;
}

/** Sends a mail once the caller's transaction commits, retrying while the mail server is away. */
export const queueMail = (
  context: PublicContext,
  { companyId, to, subject, text, expiresAt = context.now + MAIL_LIFETIME }: CompanyMail,
) =>
  queueMessages(context, [
    {
      companyId,
      kind: 'mail',
      address: to,
      title: subject,
      body: text,
      expiresAt: toIso(expiresAt),
    },
  ]);
