import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';
import { sql, type Expression } from 'kysely';
import type { Db } from '../db/connect';

export type Cell = string | number | boolean | null | undefined;

/** Each column's heading, and how a row fills it. */
export type Columns<Row> = Record<string, (row: Row) => Cell>;

const ROWS_PER_FETCH = 500;

const spreadsheetWriter = (headings: string[]) =>
  stringify({
    columns: headings,
    header: true,
    bom: true,
    record_delimiter: 'windows',
    // Where the comma is the decimal sign, spreadsheets split cells at semicolons.
    quoted_match: /[\r\n\t;]/,
    escape_formulas: true,
    cast: {
      boolean: String,
      number: (value) => ({ value: String(value), escape_formulas: false }),
    },
  });

/**
 * Streams one snapshot of a query, fetching only as fast as the stream is read. Destroying the
 * stream, as Fastify does when the client leaves, ends the transaction.
 */
export function streamCsv<Row>(db: Db, query: Expression<Row>, columns: Columns<Row>) {
  const csv = spreadsheetWriter(Object.keys(columns));
  const cells = Object.values(columns);

  async function* fetchRows(snapshot: Db) {
    await sql`declare export no scroll cursor for ${query}`.execute(snapshot);
    for (;;) {
      const { rows } = await sql<Row>`fetch ${sql.lit(ROWS_PER_FETCH)} from export`.execute(
        snapshot,
      );
      for (const row of rows) yield cells.map((cell) => cell(row));
      if (rows.length < ROWS_PER_FETCH) return;
    }
  }

  db.transaction()
    .execute((snapshot) => pipeline(fetchRows(snapshot), csv))
    .catch((error: Error) => csv.destroy(error));
  return csv;
}
