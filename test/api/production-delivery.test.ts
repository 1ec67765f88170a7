import { MINUTE, toIso } from '@nightjar/domain/time/dates';
import { expect, onTestFinished, test } from 'vitest';
import { createTeam } from '../support/company';
import { createDatabase } from '../support/database';
import { startMailServer, startRelay } from '../support/mail-and-relay';
import { buildProductionServer } from '../support/production-server';

const pollValue = (getValue) => expect.poll(getValue, { timeout: 45_000 });

test(
  'after a restart, the production server delivers the mail and pushes that had failed',
  { timeout: 180_000 },
  async () => {
    const [build, database, smtp, relay] = await Promise.all([
      buildProductionServer(),
      createDatabase(),
      startMailServer(),
      startRelay(),
    ]);
    onTestFinished(() => Promise.all([build.remove(), database.drop(), smtp.down(), relay.down()]));
    async function startServer() {
      const settings = { SMTP_URL: smtp.url, PUSH_GATEWAY_URL: `${relay.url}/api/push` };
      const server = await build.start({ databaseUrl: database.url, settings });
      onTestFinished(() => server.stop());
      return server;
    }

    await Promise.all([smtp.down(), relay.down()]);
    const firstServer = await startServer();
    const { ana, ben, book } = await createTeam(firstServer);
    await ana.api.registerDevice({ token: 'phone', platform: 'android' });
    const visit = await book('09:00', {
      startAt: toIso(Date.now() + 30 * MINUTE),
      helperIds: [ben.id],
    });
    await pollValue(() => firstServer.log.join()).toContain('"kind":"announcement"');
    expect(await firstServer.stop()).toBe(0);
    expect(firstServer.log.join()).not.toMatch(/@example\.com|Harbor Bakery/);

    await Promise.all([smtp.up(), relay.up()]);
    await startServer();
    await pollValue(() =>
      relay.received.flatMap(({ notifications }) => notifications),
    ).toContainEqual(
      expect.objectContaining({ tokens: ['phone'], data: { kind: 'reminder', visitId: visit.id } }),
    );
    await pollValue(() => smtp.received).toContainEqual({
      to: [ben.member.email],
      source: expect.stringContaining('Subject: Visit at'),
    });
  },
);
