import type { Mail, Push, Senders } from '@nightjar/server/notifications/senders';

export interface Outbox {
  pushes: (Push & { token: string })[];
  mails: Mail[];
}

/** Keeps what would have been sent. Every device takes pushes here, a browser too. */
export function createMemorySenders(onMail?: (mail: Mail) => void) {
  const sent: Outbox = { pushes: [], mails: [] };
  const senders: Senders = {
    sendMail(mail) {
      sent.mails.push(mail);
      onMail?.(mail);
      return Promise.resolve();
    },
    sendPush(devices, push) {
      sent.pushes.push(...devices.map(({ token }) => ({ token, ...push })));
      return Promise.resolve(true);
    },
  };
  return { sent, senders };
}
