import { MISSED_AFTER } from '@nightjar/domain/records/steps';
import { afterStep } from '@nightjar/domain/schedule/status';
import { toIso } from '@nightjar/domain/time/dates';
import { sql } from 'kysely';
import type { CompanyContext, PublicContext } from '../context';
import { forEachCompany } from '../jobs/for-each-company';
import { writeSchedule } from '../schedule/write-schedule';
import { selectVisits, visitEnd } from '../visits/select-visits';

function overdue(now: number) {
  const limit = toIso(now - MISSED_AFTER);
  return sql<boolean>`(v.status = 'scheduled' and v.start_at < ${limit} and ${visitEnd} <= ${limit})`;
}

async function sweepCompany(context: CompanyContext) {
  // A visit that is started or moved while this waits for its lock drops out of the answer.
  const visits = await selectVisits(context)
    .where(overdue(context.now))
    .orderBy('v.id')
    .forNoKeyUpdate('v')
    .execute();
  const changes = visits.map((before) => ({
    before,
    after: afterStep('miss', before, before.version),
  }));
  await writeSchedule(context, changes, { keepVersion: true });
}

/** Marks as missed the visits that nobody has started, long after their end. */
export async function sweepMissed(context: PublicContext) {
  const companies = await context.db
    .selectFrom('visits as v')
    .select('companyId')
    .distinct()
    .where(overdue(context.now))
    .execute();
  await forEachCompany(context, companies, sweepCompany);
}
