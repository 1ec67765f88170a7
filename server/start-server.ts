import { buildApp } from './app';
import { createThrottle } from './auth/throttle';
import { connect } from './db/connect';
import { migrate } from './db/migrate';
import { loggingOptions, logRequests } from './http/logging';
import { refusePlainHttp, transportOptions } from './http/transport';
import { serveWebApp } from './http/web-app';
import { startJobs } from './jobs/start-jobs';
import { smtpSender } from './mail/smtp';
import { createCourier } from './notifications/courier';
import { relaySender } from './notifications/push-relay';
import type { Settings } from './settings';

/** Migrates, starts the jobs, and serves the API and the web app in `webRoot`. */
export async function startServer(settings: Settings, webRoot: string) {
  const options = { ...transportOptions(settings), ...loggingOptions() };
  const { db, pool } = connect(settings.DATABASE_URL);
  await migrate(db);

  // A separate pool: writes call the throttle while holding a connection from `pool`.
  const throttlePool = connect(settings.DATABASE_URL, { max: 2 }).pool;
  const services = { db, pool, settings, clock: Date.now, throttle: createThrottle(throttlePool) };
  const app = await buildApp(services, options);
  logRequests(app);
  refusePlainHttp(app, settings);
  await serveWebApp(app, webRoot);

  const { PUSH_GATEWAY_URL: relayUrl } = settings;
  const senders = {
    sendMail: smtpSender(settings.SMTP_URL, settings.MAIL_FROM),
    sendPush: relayUrl ? relaySender(relayUrl, settings.IOS_BUNDLE_ID) : undefined,
  };
  const stopJobs = await startJobs(services, createCourier(services, senders, app.log), app.log);
  await app.listen({ host: settings.HOST, port: settings.PORT });

  /** Finishes the requests and jobs under way, and takes no new ones. */
  async function stop() {
    // Closing drops only the connections that are idle at that moment; the rest would be kept alive.
    const sweep = setInterval(() => app.server.closeIdleConnections(), 100);
    await Promise.all([app.close(), stopJobs()]);
    clearInterval(sweep);
    await Promise.all([db.destroy(), throttlePool.end()]);
  }

  return { log: app.log, stop };
}
