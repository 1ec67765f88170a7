import { buildApp } from '@nightjar/server/app';
import { connect } from '@nightjar/server/db/connect';
import { migrate } from '@nightjar/server/db/migrate';
import { apiSettings, readSettings } from '@nightjar/server/settings';
import { connectApi } from './client';
import { at } from './company';
import { createDatabase } from './database';

interface ServerOptions {
  /** Share another server's database instead of making one. */
  databaseUrl?: string;
  now?: string;
  settings?: Record<string, string>;
}

const BASE_SETTINGS = {
  PUBLIC_URL: 'https://nightjar.example.com',
  MAIL_FROM: 'Nightjar <hello@example.com>',
};

/** The real server on a free loopback port, by default on a new database at 06:00 on `TODAY`. */
export async function startServer({
  databaseUrl,
  now = at('06:00'),
  settings,
}: ServerOptions = {}) {
  const own = databaseUrl ? { url: databaseUrl, drop: () => undefined } : await createDatabase();
  const database = connect(own.url);
  await migrate(database.db);
  let time = Date.parse(now);
  const app = await buildApp(
    {
      ...database,
      clock: () => time,
      settings: readSettings(apiSettings, { ...BASE_SETTINGS, ...settings }),
    },
    { logger: { level: 'error' } },
  );
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    ...database,
    app,
    origin,
    databaseUrl: own.url,
    api: (token?: string) => connectApi(origin, token),
    async setClock(instant: string) {
      time = Date.parse(instant);
    },
    async stop() {
      await app.close();
      await database.db.destroy();
      await own.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
