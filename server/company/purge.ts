import { DELETION_DAYS } from '@nightjar/domain/plan';
import { DAY, toIso } from '@nightjar/domain/time/dates';
import { sql } from 'kysely';
import type { PublicContext } from '../context';
import type { Db } from '../db/connect';
import { transact } from '../db/transact';

const ROWS_PER_STEP = 5000;

const selectDue = ({ db, now }: PublicContext) =>
  db
    .selectFrom('companies')
    .select('id')
    .where('deletionRequestedAt', '<=', toIso(now - DELETION_DAYS * DAY));

async function lockEveryoneOut(db: Db, companyId: string) {
  const ours = sql<boolean>`company_id = ${companyId}`;
  await db.deleteFrom('invites').where(ours).execute();
  await db.updateTable('members').set({ active: false }).where(ours).execute();
  await db.deleteFrom('sessions').where(ours).execute();
}

/** Lets the visits go in any order. */
const unlinkVisits = (db: Db, companyId: string) =>
  db
    .updateTable('visits')
    .set({ rebookedFromId: null })
    .where('companyId', '=', companyId)
    .where('rebookedFromId', 'is not', null)
    .execute();

async function deleteInSteps(db: Db, table: 'visits' | 'series' | 'customers', companyId: string) {
  const step = sql`delete from ${sql.table(table)} where ctid = any(array(
    select ctid from ${sql.table(table)} where company_id = ${companyId} limit ${ROWS_PER_STEP}))`;
  for (;;) {
    const { numAffectedRows } = await transact(db, (trx) => step.execute(trx));
    if (!numAffectedRows) return;
  }
}

/**
 * Removes the companies whose time has come. Every table cascades from `companies`, so the last
 * statement alone would do; but in one transaction each member and catalog entry would be checked
 * against years of rows just deleted. A purge that is cut short goes on at the next run.
 */
export async function purgeCompanies({ db, now }: PublicContext) {
  for (const { id } of await selectDue({ db, now }).execute()) {
    const stillDue = await transact(db, async (trx) => {
      const due = await selectDue({ db: trx, now })
        .where('id', '=', id)
        .forUpdate()
        .executeTakeFirst();
      if (due) await lockEveryoneOut(trx, id);
      return due;
    });
    if (!stillDue) continue;
    await unlinkVisits(db, id);
    for (const table of ['visits', 'series', 'customers'] as const)
      await deleteInSteps(db, table, id);
    await db.deleteFrom('companies').where('id', '=', id).execute();
  }
}
