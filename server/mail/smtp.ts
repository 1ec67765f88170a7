import { createTransport } from 'nodemailer';
import { Undeliverable, type Senders } from '../notifications/senders';

const TIMEOUT_MS = 15_000;

interface SmtpFailure {
  code?: string;
  command?: string;
  responseCode?: number;
}

/** The server's own words quote the address, which must stay out of the log. */
function toError({ code, command, responseCode = 0 }: SmtpFailure) {
  const summary = ['SMTP failed:', code, command, responseCode].filter(Boolean).join(' ');
  const noSuchMailbox = command === 'RCPT TO' && [550, 551, 553].includes(responseCode);
  return noSuchMailbox ? new Undeliverable(summary) : new Error(summary);
}

export function smtpSender(url: string, from: string): Senders['sendMail'] {
  const transport = createTransport({
    url,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: 2 * TIMEOUT_MS,
  });
  return async (mail) => {
    await transport.sendMail({ ...mail, from }).catch((failure: SmtpFailure) => {
      throw toError(failure);
    });
  };
}
