import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { ColumnNamePlugin } from './column-names';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

/** `formatTimestamp` depends on the time zone. JIT compilation takes longer than our queries run. */
export const SESSION_SETTINGS_SQL = "set timezone = 'UTC'; set datestyle = 'ISO'; set jit = off";

/** Converts `2027-06-15 13:00:00.5+00` to `2027-06-15T13:00:00.500Z`, faster than `Date` does. */
function formatTimestamp(utcText: string) {
  const milliseconds = utcText.slice(20, -'+00'.length).padEnd(3, '0').slice(0, 3);
  return `${utcText.slice(0, 10)}T${utcText.slice(11, 19)}.${milliseconds}Z`;
}

// Values leave the database in the form that the API sends.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, formatTimestamp);
types.setTypeParser(pg.types.builtins.DATE, (text) => text);
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export interface Database {
  db: Db;
  pool: pg.Pool;
}

export function connect(connectionString: string | undefined, options?: pg.PoolConfig): Database {
  const pool = new pg.Pool({
    connectionString,
    types,
    max: 16,
    connectionTimeoutMillis: 10_000,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg awaits this hook.
    onConnect: (client) => client.query(SESSION_SETTINGS_SQL),
    ...options,
  });
  // A broken connection fails its own query and leaves the pool; unheard, it would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new ColumnNamePlugin()],
  });
  return { db, pool };
}
