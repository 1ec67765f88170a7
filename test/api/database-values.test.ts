import { connect } from '@nightjar/server/db/connect';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createDatabase } from '../support/database';

let database, db;

beforeAll(async () => {
  database = await createDatabase();
  const nonStandardDefaults = '-c timezone=Asia/Kathmandu -c datestyle=German';
  db = connect(database.url, { options: nonStandardDefaults }).db;
});

afterAll(async () => {
  await db.destroy();
  await database.drop();
});

test.each([
  ['2027-06-15 09:00-04', '2027-06-15T13:00:00.000Z'],
  ['2027-06-15 13:00:00.5Z', '2027-06-15T13:00:00.500Z'],
  ['2027-06-15 13:00:00.012Z', '2027-06-15T13:00:00.012Z'],
  ['2027-12-31 23:59:59.999999Z', '2027-12-31T23:59:59.999Z'],
])('the timestamp %s is read as %s under any session defaults', async (input, expected) => {
  const { rows } = await sql`select ${input}::timestamptz as instant`.execute(db);
  expect(rows).toEqual([{ instant: expected }]);
});

test('column names become camel case, and keys inside JSON values do not', async () => {
  const { rows } = await sql`
    select row_index, json_build_object('inner_key', row_index) as json_value
    from generate_series(1, 2) as row_index`.execute(db);
  expect(rows).toEqual([
    { rowIndex: 1, jsonValue: { inner_key: 1 } },
    { rowIndex: 2, jsonValue: { inner_key: 2 } },
  ]);
});
