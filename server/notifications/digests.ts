import type { Visit } from '@nightjar/domain/model/visit';
import { isDigestTime } from '@nightjar/domain/notifications/digest';
import { isOffice } from '@nightjar/domain/rights';
import { crewOf } from '@nightjar/domain/schedule/diary';
import { addDays, toIso } from '@nightjar/domain/time/dates';
import { dateOf, daySpan } from '@nightjar/domain/time/zone';
import { sql } from 'kysely';
import type { CompanyContext, PublicContext } from '../context';
import { forEachCompany } from '../jobs/for-each-company';
import { selectVisits } from '../visits/select-visits';
import { queueMessages, type NewMessage } from './outbox';
import { digestWords } from './wording';

/** Of two servers that claim a day at once, the second waits on the key and then gets nothing. */
async function claimDay({ db, company }: CompanyContext, date: string) {
  await db
    .deleteFrom('digests')
    .where('companyId', '=', company.id)
    .where('date', '<', addDays(date, -7))
    .execute();
  return db
    .insertInto('digests')
    .values({ companyId: company.id, date })
    .onConflict((conflict) => conflict.doNothing())
    .returning('date')
    .executeTakeFirst();
}

async function writeDigests(context: CompanyContext) {
  const { id: companyId, timeZone } = context.company;
  const today = dateOf(context.now, timeZone);
  if (!(await claimDay(context, today))) return;

  const { start, end } = daySpan(today, timeZone);
  const visits = await selectVisits(context)
    .where('v.startAt', '>=', toIso(start))
    .where('v.startAt', '<', toIso(end))
    .where('v.status', '<>', 'cancelled')
    .orderBy('v.startAt')
    .execute();
  const members = await context.db
    .selectFrom('members')
    .select(['id', 'name', 'role'])
    .where('companyId', '=', companyId)
    .execute();
  const names = new Map(members.map(({ id, name }) => [id, name]));
  const crewNames = (visit: Visit) =>
    crewOf(visit)
      .map((id) => names.get(id))
      .join(', ');

  const messages = members.flatMap(({ id: memberId, role }): NewMessage[] => {
    const [first, ...rest] = visits.filter(
      (visit) => isOffice(role) || crewOf(visit).includes(memberId),
    );
    if (!first) return [];
    const words = digestWords([first, ...rest], timeZone, isOffice(role) ? crewNames : undefined);
    return [{ ...words, companyId, memberId, kind: 'digest', expiresAt: toIso(end) }];
  });
  await queueMessages(context, messages);
}

/** Writes the day's digest for each company whose morning it is, once. An empty day has none. */
export async function sendDigests(context: PublicContext) {
  const { db, now } = context;
  const inUse = await db.selectFrom('companies').select('timeZone').distinct().execute();
  const zones = inUse.map(({ timeZone }) => timeZone).filter((zone) => isDigestTime(now, zone));
  const { rows } = await sql<{ companyId: string }>`
    select id as company_id
    from unnest(${zones}::text[], ${zones.map((zone) => dateOf(now, zone))}::date[])
      as morning (time_zone, date)
    join companies using (time_zone)
    where not exists (
      select from digests where company_id = companies.id and date = morning.date)`.execute(db);
  await forEachCompany(context, rows, writeDigests);
}
