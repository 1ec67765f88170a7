import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { onLoopback } from './loopback';

/**
 * Another address for a test's database, which can be taken away without disturbing other tests.
 * Going down does to its users what a restart does: their sessions are ended by PostgreSQL, and
 * new connections are refused.
 */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port, user = '', password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const proxy = await onLoopback(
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
