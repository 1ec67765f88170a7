import type { Database } from '@nightjar/server/db/connect';

/** Every table of ours, from the database's own catalog, so that a new one cannot be missed. */
async function tableNames({ pool }: Database) {
  const { rows } = await pool.query<{ tablename: string }>(`
    select tablename from pg_tables
    where schemaname = 'public' and tablename not like 'kysely%' and tablename <> 'rate_limits'`);
  return rows.map(({ tablename }) => tablename);
}

/** A checksum of the rows in each table, of one company or of all; null where there are none. */
export async function tableChecksums(database: Database, companyId?: string) {
  const parts = (await tableNames(database)).map(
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
