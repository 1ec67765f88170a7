import { Migrator, sql } from 'kysely';
import type { Db } from './connect';
import { accounts } from './migrations/001-accounts';
import { customers } from './migrations/002-customers';
import { schedule } from './migrations/003-schedule';
import { records } from './migrations/004-records';
import { notifications } from './migrations/005-notifications';

/** Run in order of name. A released migration is never edited; a change is a new one. */
const scripts = {
  '001-accounts': accounts,
  '002-customers': customers,
  '003-schedule': schedule,
  '004-records': records,
  '005-notifications': notifications,
};

const migrations = Object.fromEntries(
  Object.entries(scripts).map(([name, script]) => [
    name,
    {
      async up(db: Db) {
        await sql.raw(script).execute(db);
      },
    },
  ]),
);

/** Brings the schema up to date, under a lock, so that several servers can start at once. */
export async function migrate(db: Db) {
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw new Error('The database could not be migrated', { cause: error });
}
