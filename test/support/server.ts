import { startDevServer, type DevServerOptions } from '@nightjar/dev/server/dev-server';
import { connectApi } from './client';
import { at } from './company';
import { createDatabase } from './database';

interface ServerOptions extends Pick<
  DevServerOptions,
  'port' | 'webRoot' | 'senders' | 'settings'
> {
  /** Share another server's database instead of making one. */
  databaseUrl?: string;
  now?: string;
}

/**
 * The real server on a free loopback port, by default on a new database at 06:00 on `TODAY`. Its
 * clock moves only by `setClock`, which also runs the chores that are then due.
 */
export async function startServer({
  databaseUrl,
  now = at('06:00'),
  ...options
}: ServerOptions = {}) {
  const own = databaseUrl ? { url: databaseUrl, drop: () => undefined } : await createDatabase();
  const server = await startDevServer({
    ...options,
    settings: { PUBLIC_URL: 'https://nightjar.example.com', ...options.settings },
    databaseUrl: own.url,
    frozenAt: Date.parse(now),
  });
  return {
    ...server,
    databaseUrl: own.url,
    api: (token?: string) => connectApi(server.origin, token),
    async stop() {
      await server.stop();
      await own.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;

export async function listMailsTo(server: TestServer, email: string) {
  const { mails } = await server.outbox();
  return mails.filter(({ to }) => to === email);
}
