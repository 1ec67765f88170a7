import { crewOf, spanOf } from '@nightjar/domain/schedule/diary';
import { DAY, MINUTE, toIso } from '@nightjar/domain/time/dates';
import { overlaps } from '@nightjar/domain/time/spans';
import { connect } from '@nightjar/server/db/connect';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { createTeam } from '../support/company';
import { createDatabase } from '../support/database';
import { startDatabaseProxy } from '../support/database-outage';
import { watchLive } from '../support/live';
import { startMailServer } from '../support/mail-and-relay';
import { startMixedLoad } from '../support/mixed-load';
import { buildProductionServer } from '../support/production-server';

const TIMEOUT_MS = 180_000;

let database, databaseProxy, db, mailServer, build, servers, team, load, liveConnection;
let hintCountAfterOutage;

const waitUntil = (condition) => vi.waitUntil(condition, TIMEOUT_MS);

function waitForMore(counterName, increment) {
  const expectedCount = load.counts[counterName] + increment;
  return waitUntil(() => load.counts[counterName] >= expectedCount);
}

const startServer = () =>
  build.start({ databaseUrl: databaseProxy.url, settings: { SMTP_URL: mailServer.url } });

const listAssignments = () =>
  [...load.acknowledgedVisits.values()]
    .filter(({ status }) => status === 'scheduled')
    .flatMap((visit) =>
      crewOf(visit).map((memberId) => ({ visitId: visit.id, memberId, ...spanOf(visit) })),
    );

beforeAll(async () => {
  database = await createDatabase();
  databaseProxy = await startDatabaseProxy(database.url);
  db = connect(database.url).db;
  mailServer = await startMailServer();
  build = await buildProductionServer();
  servers = await Promise.all([startServer(), startServer()]);
  team = await createTeam(servers[0]);
  liveConnection = await watchLive(servers[0].origin, team.admin.token);
});

afterAll(async () => {
  await Promise.all([db.destroy(), ...servers.map((server) => server.stop('SIGKILL'))]);
  await Promise.all([databaseProxy.down(), mailServer.down(), build.remove()]);
  await database.drop();
});

describe('two servers under mixed load, after a SIGKILL and a database outage', () => {
  beforeAll(async () => {
    load = startMixedLoad(servers, team);
    await waitForMore('saved', 40);

    await servers[1].stop('SIGKILL');
    await waitForMore('saved', 40);
    servers[1] = await startServer();
    await waitForMore('saved', 40);

    await databaseProxy.down();
    await waitForMore('retries', 200);
    await databaseProxy.up();
    await waitUntil(() => liveConnection.heard('ready').length > 1);
    hintCountAfterOutage = liveConnection.heard('changed').length;
    await waitForMore('saved', 40);
    await load.stop();
  }, TIMEOUT_MS);

  test('returned no error other than 409 or 503', () => {
    expect(load.unexpectedErrors).toEqual([]);
  });

  test.each([0, 1])('server %i lists exactly the acknowledged visits', async (serverIndex) => {
    const range = { from: toIso(Date.now()), to: toIso(Date.now() + 20 * DAY) };
    const { items } = await servers[serverIndex].api(team.admin.token).listVisits(range);
    expect(new Map(items.map((visit) => [visit.id, visit]))).toEqual(load.acknowledgedVisits);
  });

  test('saved no overlap, although requests conflicted', () => {
    const assignments = listAssignments();
    const overlapping = assignments.filter((a) =>
      assignments.some((b) => a !== b && a.memberId === b.memberId && overlaps(a, b)),
    );
    expect(load.counts.conflicts).toBeGreaterThan(0);
    expect(overlapping).toEqual([]);
  });

  test('hold one reminder per crew member of each scheduled visit', async () => {
    const expectedReminders = listAssignments().map(({ visitId, memberId, start }) => ({
      visitId,
      memberId,
      sendAt: toIso(start - 60 * MINUTE),
    }));
    const reminders = await db
      .selectFrom('reminders')
      .select(['visitId', 'memberId', 'sendAt'])
      .execute();
    expect(new Set(reminders)).toEqual(new Set(expectedReminders));
  });

  test('resumed live updates on the open connection', () => {
    expect(liveConnection.heard('changed').length).toBeGreaterThan(hintCountAfterOutage);
  });

  test('resumed the job that sends reminders', { timeout: TIMEOUT_MS }, async () => {
    const startAt = toIso(Date.now() + 60 * MINUTE + 3000);
    await team.book('09:00', { startAt, serviceType: 'Hornets' });
    const findReminderMail = () =>
      mailServer.received.find(({ source }) => source.includes('Hornets'));
    await expect.poll(findReminderMail, { timeout: TIMEOUT_MS }).toBeDefined();
  });
});
