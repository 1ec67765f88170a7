import type { Database } from '@nightjar/server/db/connect';

/** Reads the application's tables from `pg_tables`, so that new tables are included. */
async function listTableNames({ pool }: Database) {
  const { rows } = await pool.query<{ tablename: string }>(`
    select tablename from pg_tables
    where schemaname = 'public' and tablename not like 'kysely%' and tablename <> 'rate_limits'`);
  return rows.map(({ tablename }) => tablename);
}

/** Maps each table to the MD5 of its rows, or null if it has none. `companyId` filters the rows. */
export async function getTableChecksums(database: Database, companyId?: string) {
  const parts = (await listTableNames(database)).map(
    (table) => `
      select '${table}' as name, md5(string_agg(t::text, '' order by t::text)) from ${table} t
      where $1::uuid is null or ${table === 'companies' ? 'id' : 'company_id'} = $1`,
  );
  const { rows } = await database.pool.query<{ name: string; md5: string | null }>(
    parts.join(' union all '),
    [companyId],
  );
  return Object.fromEntries(rows.map(({ name, md5 }) => [name, md5]));
}

/**
 * Makes every transaction that writes fail at commit with SQLSTATE `disk_full`, which the server
 * reports as 503. Returns the function that undoes this.
 */
export async function failCommits(database: Database) {
  await database.pool.query(`
    create function fail_commit() returns trigger language plpgsql
    as 'begin raise disk_full; end'`);
  for (const table of await listTableNames(database)) {
    await database.pool.query(`
      create constraint trigger fail_commit after insert or update or delete on ${table}
      initially deferred for each row execute function fail_commit()`);
  }
  return () => database.pool.query('drop function fail_commit cascade');
}
