import { DAY, HOUR, toIso } from '@nightjar/domain/time/dates';
import type { CompanyContext, PublicContext } from '@nightjar/server/context';
import { transact } from '@nightjar/server/db/transact';
import { selectVisits } from '@nightjar/server/visits/select-visits';
import { sql } from 'kysely';
import { generateCompany } from './generate-company';
import { demoLogins } from './logins';

/** This machine's zone, so that the demo works when you do; New York's if it names no place. */
function homeZone() {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return /^(?!Etc)\w+\//.test(timeZone) ? timeZone : 'America/New_York';
}

/** Time off that was added over booked work, for the office to sort out. */
async function addLateTimeOff(context: CompanyContext) {
  const {
    companyId,
    technicianId: memberId,
    startAt,
  } = await selectVisits(context)
    .where('v.status', '=', 'scheduled')
    .where('v.startAt', '>', toIso(context.now + 4 * DAY))
    .orderBy('v.startAt')
    .limit(1)
    .executeTakeFirstOrThrow();
  const endAt = toIso(Date.parse(startAt) + 2 * HOUR);
  await context.db
    .insertInto('timeOff')
    .values({ companyId, memberId, startAt, endAt, reason: 'Dentist' })
    .execute();
}

/** Adds the demo company, whole or not at all, unless the database has it. */
export const loadDemo = ({ db: pool, now }: PublicContext) =>
  transact(pool, async (db) => {
    await sql`select pg_advisory_xact_lock(hashtext('demo'))`.execute(db);
    const owner = db.selectFrom('users').select('id').where('email', '=', demoLogins().admin);
    if (await owner.executeTakeFirst()) return;
    const { company } = await generateCompany({ db, now }, { timeZone: homeZone(), repeats: 24 });
    await addLateTimeOff({ db, now, company });
  });
