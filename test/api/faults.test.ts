import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { crewOf, spanOf } from '@nightjar/domain/schedule/diary';
import { DAY, MINUTE, toIso } from '@nightjar/domain/time/dates';
import { overlaps } from '@nightjar/domain/time/spans';
import { connect } from '@nightjar/server/db/connect';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { createTeam } from '../support/company';
import { createDatabase } from '../support/database';
import { startDatabaseProxy } from '../support/database-outage';
import { watchLive } from '../support/live';
import { startMailServer } from '../support/mail-and-relay';
import { buildProductionServer } from '../support/production-server';

const eventually = (read) => expect.poll(read, { timeout: 60_000 });

/** Eight schedulers book, move and cancel in one week, sending again whatever gets no answer. */
function startMixedLoad(servers, { admin, ana, ben, customer }) {
  const acknowledged = new Map();
  const tally = { saved: 0, refused: 0, unanswered: 0, unexpected: [] };
  const firstSlot = Math.ceil(Date.now() / DAY + 3) * DAY;
  const steps = fc.sample(
    fc.record({
      kind: fc.constantFrom('book', 'book', 'move', 'move', 'cancel'),
      pick: fc.noBias(fc.nat()),
      crew: fc.shuffledSubarray([admin.id, ana.id, ben.id], { minLength: 1, maxLength: 2 }),
      quarter: fc.noBias(fc.nat(672)),
    }),
    5000,
  );

  async function untilAnswered(send, turn) {
    try {
      return await send(servers[turn % servers.length].api(admin.token));
    } catch (error) {
      if (error.status === 409) return void tally.refused++;
      if (error.status !== 503 && !(error instanceof TypeError))
        return void tally.unexpected.push(error);
      tally.unanswered++;
      await sleep(50);
      return untilAnswered(send, turn + 1);
    }
  }

  async function work() {
    while (steps.length > 0) {
      const {
        kind,
        pick,
        crew: [technicianId, ...helperIds],
        quarter,
      } = steps.pop();
      const operationId = randomUUID();
      const place = {
        technicianId,
        helperIds,
        startAt: toIso(firstSlot + quarter * 15 * MINUTE),
        operationId,
      };
      const { id, version } = [...acknowledged.values()][pick % acknowledged.size] ?? {};
      const saved = await untilAnswered((api) => {
        if (id && kind === 'cancel') return api.cancelVisit({ id, version, operationId });
        if (id && kind === 'move') return api.updateVisit({ id, version, ...place });
        return api.createVisit({
          ...place,
          customerId: customer.id,
          durationMin: 60,
          serviceType: 'Ants',
        });
      }, pick);
      if (!saved) continue;
      tally.saved++;
      if (saved.version > (acknowledged.get(saved.id)?.version ?? 0))
        acknowledged.set(saved.id, saved);
    }
  }

  const workers = Array.from({ length: 8 }, work);
  return {
    acknowledged,
    tally,
    progress: () => eventually(() => tally.saved).toBeGreaterThan(tally.saved + 40),
    stop() {
      steps.length = 0;
      return Promise.all(workers);
    },
  };
}

test('two servers lose no acknowledged save when one is killed and the database goes away', async () => {
  const database = await createDatabase();
  const postgres = await startDatabaseProxy(database.url);
  const mail = await startMailServer();
  const build = await buildProductionServer();
  const start = () => build.start({ databaseUrl: postgres.url, settings: { SMTP_URL: mail.url } });
  const servers = await Promise.all([start(), start()]);
  const { db } = connect(database.url);
  onTestFinished(async () => {
    await Promise.all([db.destroy(), ...servers.map((server) => server.stop('SIGKILL'))]);
    await Promise.all([postgres.down(), mail.down(), build.remove()]);
    await database.drop();
  });

  const team = await createTeam(servers[0]);
  const schedule = await watchLive(servers[0].origin, team.admin.token);
  const load = startMixedLoad(servers, team);
  await load.progress();

  await servers[1].stop('SIGKILL');
  await load.progress();
  servers[1] = await start();
  await load.progress();

  await postgres.down();
  await eventually(() => load.tally.unanswered).toBeGreaterThan(load.tally.unanswered + 200);
  await postgres.up();
  await eventually(() => schedule.heard('ready').length).toBeGreaterThan(1);
  const hints = schedule.heard('changed').length;
  await load.progress();
  await load.stop();

  expect(load.tally.unexpected).toEqual([]);
  expect(load.tally.refused).toBeGreaterThan(0);
  expect(schedule.heard('changed').length).toBeGreaterThan(hints);

  const range = { from: toIso(Date.now()), to: toIso(Date.now() + 20 * DAY) };
  for (const server of servers) {
    const { items } = await server.api(team.admin.token).listVisits(range);
    expect(new Map(items.map((visit) => [visit.id, visit]))).toEqual(load.acknowledged);
  }
  const held = [...load.acknowledged.values()]
    .filter(({ status }) => status === 'scheduled')
    .flatMap((visit) =>
      crewOf(visit).map((memberId) => ({ visitId: visit.id, memberId, ...spanOf(visit) })),
    );
  expect(
    held.filter((a) => held.some((b) => a !== b && a.memberId === b.memberId && overlaps(a, b))),
  ).toEqual([]);
  const reminders = await db
    .selectFrom('reminders')
    .select(['visitId', 'memberId', 'sendAt'])
    .execute();
  expect(new Set(reminders)).toEqual(
    new Set(
      held.map(({ visitId, memberId, start }) => ({
        visitId,
        memberId,
        sendAt: toIso(start - 60 * MINUTE),
      })),
    ),
  );

  // The jobs have come back too: this reminder falls due in a moment, and goes out on the next tick.
  await team.book('09:00', {
    startAt: toIso(Date.now() + 60 * MINUTE + 3000),
    serviceType: 'Hornets',
  });
  await expect
    .poll(() => mail.received.filter(({ source }) => source.includes('Hornets')), {
      timeout: 150_000,
    })
    .not.toEqual([]);
}, 400_000);
