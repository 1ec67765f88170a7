import { queueMail } from '@nightjar/server/mail/queue-mail';
import { smtpSender } from '@nightjar/server/mail/smtp';
import { claimMessages } from '@nightjar/server/notifications/outbox';
import { relaySender } from '@nightjar/server/notifications/push-relay';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { at, createTeam } from '../support/company';
import { startMailServer, startRelay } from '../support/mail-and-relay';
import { ref } from '../support/gel-record';
import { startServer } from '../support/server';

let smtp, relay, server, team, visit;
beforeEach(async () => {
  [smtp, relay] = await Promise.all([startMailServer(), startRelay()]);
  server = await startServer({
    senders: {
      sendMail: smtpSender(smtp.url, 'Nightjar <hello@example.com>'),
      sendPush: relaySender(relay.url.replace('//', '//nightjar:s%40fe@'), 'com.example.app'),
    },
  });
  team = await createTeam(server);
  for (const { api } of [team.admin, team.ana])
    await api.updateMe({ digestEnabled: false, changesEnabled: false });
  visit = await team.book('09:00');
  await server.setClock(at('07:59'));
  smtp.received.length = 0;
});
afterEach(() => Promise.all([server.stop(), smtp.down(), relay.down()]));

const addDevice = (platform, token = platform) => team.ana.api.registerDevice({ token, platform });
const context = () => ({ db: server.db, now: server.clock() });
const waiting = () => server.db.selectFrom('messages').select('attempts').execute();
const reminderMail = () => [
  { to: [team.ana.member.email], source: expect.stringContaining('Subject: Visit at 9:00 AM') },
];

async function pass(...clocks) {
  for (const clock of clocks) await server.setClock(at(clock));
}

describe('a push', () => {
  test("goes to the relay in gorush's format, for phones only", async () => {
    for (const platform of ['ios', 'android', 'web']) await addDevice(platform);
    await pass('08:00');
    const [{ notifications, ...request }] = relay.received;
    expect(request).toEqual({ path: '/api/push', authorization: `Basic ${btoa('nightjar:s@fe')}` });
    const push = {
      title: 'Visit at 9:00 AM',
      message: 'Harbor Bakery · Cockroach · 12 Quay St',
      data: { kind: 'reminder', visitId: visit.id },
      priority: 'high',
      sound: 'default',
    };
    expect(notifications.sort((a, b) => a.platform - b.platform)).toEqual([
      { ...push, platform: 1, tokens: ['ios'], topic: 'com.example.app' },
      { ...push, platform: 2, tokens: ['android'] },
    ]);
    expect(smtp.received).toEqual([]);
  });

  test('arrives once after the relay was down, and then failing, for a while', async () => {
    await addDevice('android');
    await relay.down();
    await pass('08:00', '08:01');
    relay.answer.status = 503;
    await relay.up();
    await pass('08:02');
    expect(await waiting()).toEqual([{ attempts: 3 }]);
    relay.answer.status = 200;
    await pass('08:03', '08:30');
    expect(relay.received).toHaveLength(1);
    expect(smtp.received).toEqual([]);
  });

  test.each([
    ['moved', () => team.api.updateVisit({ ...ref(visit), startAt: at('14:00') })],
    ['cancelled', () => team.api.cancelVisit(ref(visit))],
  ])('is dropped if its visit was %s while the relay was down', async (_, change) => {
    await addDevice('android');
    await relay.down();
    await pass('08:00');
    await change();
    await relay.up();
    await pass('08:01');
    expect([relay.received, smtp.received, await waiting()]).toEqual([[], [], []]);
  });

  test('goes by mail if the relay stays down', async () => {
    await addDevice('android');
    await relay.down();
    await pass('08:00', '08:01', '08:02', '08:03', '08:04', '08:05', '08:10', '08:15', '08:20');
    expect(smtp.received).toEqual(reminderMail());
  });

  test.each([
    ['web', 'browser'],
    ['ios', 'uninstalled'],
  ])('goes by mail if no device takes it (%s, %s)', async (platform, token) => {
    await addDevice(platform, token);
    await pass('08:00');
    expect(smtp.received).toEqual(reminderMail());
  });
});

describe('a mail', () => {
  const send = async (mail) => {
    await queueMail(context(), {
      companyId: team.id,
      to: 'a@example.com',
      subject: 'Hello',
      text: 'Hello',
      ...mail,
    });
    await server.outbox();
  };

  test('arrives once after the mail server was down for a while', async () => {
    await smtp.down();
    await pass('08:00', '08:01', '08:10');
    expect(await waiting()).toEqual([{ attempts: 3 }]);
    await smtp.up();
    await pass('08:11', '08:30');
    expect(smtp.received).toEqual(reminderMail());
  });

  test('is sent two minutes later if the server that took it died', async () => {
    await queueMail(context(), {
      companyId: team.id,
      to: 'a@example.com',
      subject: 'Hi',
      text: 'Hi',
    });
    expect(await claimMessages(context(), 1)).toHaveLength(1);
    await pass('08:00');
    expect(smtp.received).toEqual(reminderMail());
    await pass('08:01');
    expect(smtp.received[1].to).toEqual(['a@example.com']);
  });

  test('is not tried again for a mailbox that does not exist', async () => {
    await send({ to: 'unknown@example.com' });
    expect([smtp.received, await waiting()]).toEqual([[], []]);
  });

  test('keeps a line break in its subject from becoming a header', async () => {
    await send({ subject: 'Pests\r\nBcc: b@example.com' });
    expect(smtp.received).toEqual([
      { to: ['a@example.com'], source: expect.not.stringMatching(/^Bcc:/m) },
    ]);
  });
});
