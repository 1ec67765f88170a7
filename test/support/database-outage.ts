import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { listenOnLoopback } from './loopback';

/**
 * Starts a TCP proxy to `databaseUrl`. `down` simulates a PostgreSQL restart for that database
 * only: it terminates the open sessions and refuses new connections.
 */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port, user = '', password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const proxy = await listenOnLoopback(
    createServer({ noDelay: true }, (socket) =>
      pipeline(socket, connect(target).setNoDelay(), socket, () => undefined),
    ),
  );
  return {
    url: `postgres://${encodeURIComponent(user)}:${encodeURIComponent(password ?? '')}@${proxy.host}/${database}`,
    up: proxy.up,
    async down() {
      void proxy.down();
      const client = new pg.Client(databaseUrl);
      await client.connect();
      await client.query(`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);
      await client.end();
    },
  };
}
