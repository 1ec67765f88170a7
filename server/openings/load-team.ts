import { notFound } from '@nightjar/domain/api/errors';
import { limits } from '@nightjar/domain/limits';
import type { Team, Teammate } from '@nightjar/domain/planning/free-time';
import { createDiary, type Booked } from '@nightjar/domain/schedule/diary';
import { toIso } from '@nightjar/domain/time/dates';
import { cover, merge, type Span } from '@nightjar/domain/time/spans';
import { daySpan } from '@nightjar/domain/time/zone';
import { sql } from 'kysely';
import type { CompanyContext } from '../context';
import { timeOffDuring } from '../time-off/queries';
import { visitEnd } from '../visits/select-visits';

export const findTeammates = ({ db, company }: CompanyContext): Promise<Teammate[]> =>
  db
    .selectFrom('members')
    .select(['id', 'workingHours', 'active', 'takesVisits'])
    .where('companyId', '=', company.id)
    // Among equally good offers the first wins, and an owner should not be first in line.
    .orderBy(sql`role <> 'technician'`)
    .orderBy('colorIndex')
    .execute();

/** The company's members with `visits`, and their time off during `span`, ready for planning. */
export const teamWith = async <V extends Booked>(
  context: CompanyContext,
  visits: readonly V[],
  span: Span,
): Promise<Team<V>> => ({
  members: await findTeammates(context),
  diary: createDiary(visits, await timeOffDuring(context, span)),
  zone: context.company.timeZone,
  now: context.now,
});

/** The team, or only `memberIds` of it, with all that takes its time on `dates`. */
export async function loadTeam(
  context: CompanyContext,
  dates: readonly string[],
  memberIds?: readonly string[],
): Promise<Team> {
  const { db, company } = context;
  const spans = merge([...new Set(dates)].map((date) => daySpan(date, company.timeZone)));
  const { rows } = await sql<Booked>`
    select v.* from unnest(
      ${spans.map(({ start }) => toIso(start))}::timestamptz[],
      ${spans.map(({ end }) => toIso(end))}::timestamptz[]
    ) as span (start_at, end_at)
    cross join lateral (
      select v.id, v.technician_id, v.helper_ids, v.start_at, v.duration_min, v.status
      from visits v
      where v.company_id = ${company.id} and v.status <> 'cancelled'
        and v.start_at > span.start_at - make_interval(mins => ${limits.durationMin.max})
        and v.start_at < span.end_at and ${visitEnd} > span.start_at
        and ${memberIds ? sql`v.technician_id || v.helper_ids && ${memberIds}::uuid[]` : true}
      offset 0 -- one range of the index per span, whatever the statistics say
    ) v`.execute(db);
  const team = await teamWith(context, rows, cover(spans));
  return { ...team, members: team.members.filter(({ id }) => memberIds?.includes(id) ?? true) };
}

/** Throws `not_found` for the first field that names someone who is not in the company. */
export function assertMembers(
  members: readonly Teammate[],
  fields: Record<string, string | readonly string[] | undefined>,
) {
  for (const [field, ids = []] of Object.entries(fields)) {
    const known = [ids].flat().every((id) => members.some((member) => member.id === id));
    if (!known) throw notFound('Technician', field);
  }
}
