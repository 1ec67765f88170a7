import type { Db } from '@nightjar/server/db/connect';
import type { Tables } from '@nightjar/server/db/tables';
import { sql, type Insertable, type Selectable } from 'kysely';

/** A jsonb column takes its value as selected, not stringified: whole rows are sent as JSON. */
export type Row<Table extends keyof Tables> =
  Insertable<Tables[Table]> | Omit<Selectable<Tables[Table]>, 'id'>;

const snakeCase = (name: string) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** Inserts any number of rows as one parameter. All have the fields of the first. */
export async function insertRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly Row<Table>[],
) {
  if (!rows[0]) return;
  const fields = Object.keys(rows[0]).map((field) => [field, snakeCase(field)] as const);
  const columns = sql.join(fields.map(([, column]) => sql.id(column)));
  const records = rows.map((row: Record<string, unknown>) =>
    Object.fromEntries(fields.map(([field, column]) => [column, row[field]])),
  );
  await sql`
    insert into ${sql.table(table)} (${columns})
    select ${columns}
    from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})`.execute(
    db,
  );
}
