import cors from '@fastify/cors';
import { planTerm, subStatus } from '@nightjar/domain/model/company';
import { id, instant } from '@nightjar/domain/model/fields';
import { buildApp } from '@nightjar/server/app';
import { connect } from '@nightjar/server/db/connect';
import { migrate } from '@nightjar/server/db/migrate';
import { serveWebApp } from '@nightjar/server/http/web-app';
import { runAllChores } from '@nightjar/server/jobs/chores';
import { startJobs } from '@nightjar/server/jobs/start-jobs';
import { createCourier } from '@nightjar/server/notifications/courier';
import type { Mail, Senders } from '@nightjar/server/notifications/senders';
import { runPlanCommand } from '@nightjar/server/plan/plan-command';
import { apiSettings, readSettings } from '@nightjar/server/settings';
import * as z from 'zod';
import { createClock } from './clock';
import { createMemorySenders } from './memory-senders';

export interface DevServerOptions {
  databaseUrl: string;
  host?: string;
  /** A free one, if left out. */
  port?: number;
  /** The clock stands still, and nothing runs in the background: only `setClock` runs chores. */
  frozenAt?: number;
  /** The folder of an exported web app to serve beside the API. */
  webRoot?: string;
  /** As in the environment, such as `CHECKOUT_URL`. */
  settings?: NodeJS.Dict<string>;
  /** Take the place of the in-memory ones. */
  senders?: Partial<Senders>;
  onMail?: (mail: Mail) => void;
}

const clockSetting = z.object({ now: instant });
const planSetting = z.object({ companyId: id, subStatus, planTerm });

/** The real server, migrated and listening, with stand-ins for the clock, mail and push. */
export async function startDevServer(options: DevServerOptions) {
  const { databaseUrl, host = '127.0.0.1', port = 0, frozenAt, webRoot } = options;
  const settings = readSettings(apiSettings, {
    PUBLIC_URL: 'http://localhost',
    ...options.settings,
    MAIL_FROM: 'Nightjar <hello@example.com>',
  });
  const { db, pool } = connect(databaseUrl);
  await migrate(db);

  const clock = createClock(frozenAt);
  const services = { db, pool, clock: clock.now, settings };
  const app = await buildApp(services, { logger: { level: 'error' }, forceCloseConnections: true });
  const { sent, senders } = createMemorySenders(options.onMail);
  const courier = createCourier(services, { ...senders, ...options.senders }, app.log);

  async function setClock(now: string) {
    // What was queued a moment ago would have gone out long before the new time.
    await courier.deliverDue();
    clock.set(Date.parse(now));
    await runAllChores({ db, now: clock.now() });
    await courier.deliverDue();
  }

  async function outbox() {
    await courier.deliverDue();
    return structuredClone(sent);
  }

  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: 'content-disposition',
    maxAge: 7200,
  });
  app.get('/dev/outbox', { schema: { hide: true } }, outbox);
  app.post('/dev/clock', { schema: { hide: true } }, async ({ body }) => {
    const setting = clockSetting.parse(body);
    await setClock(setting.now);
    return setting;
  });
  app.post('/dev/plan', { schema: { hide: true } }, async ({ body }) => {
    const plan = planSetting.parse(body);
    await runPlanCommand({ db, now: clock.now() }, [plan.companyId, plan.subStatus, plan.planTerm]);
    return plan;
  });
  if (webRoot) await serveWebApp(app, webRoot);

  const origin = await app.listen({ host, port });
  const stopJobs = frozenAt === undefined ? await startJobs(services, courier, app.log) : undefined;

  async function stop() {
    await Promise.all([app.close(), stopJobs?.()]);
    await db.destroy();
  }

  return { ...services, app, origin, setClock, outbox, stop };
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;
