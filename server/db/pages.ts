/** Keyset paging: a cursor is the sort key of the last row of a page. */
import type { List } from '@nightjar/domain/api/define';
import { invalid } from '@nightjar/domain/api/errors';
import { problems } from '@nightjar/domain/problems';
import type * as z from 'zod';

export function readCursor<Key>(cursor: string, key: z.ZodType<Key>): Key {
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid({ cursor: problems.cursor });
  }
}

export const toCursor = (key: unknown) => Buffer.from(JSON.stringify(key)).toString('base64url');

/** Makes a page from a query that asked for `size + 1` rows. */
export function toPage<Row>(rows: Row[], size: number, keyOf: (row: Row) => unknown): List<Row> {
  const last = rows[size - 1];
  if (rows.length <= size || !last) return { items: rows };
  return { items: rows.slice(0, size), nextCursor: toCursor(keyOf(last)) };
}
