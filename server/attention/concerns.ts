/** What needs attention follows from the schedule at each request, so nothing can go unflagged. */
import type { AttentionKind } from '@nightjar/domain/model/attention';
import { DAY, HOUR, toIso } from '@nightjar/domain/time/dates';
import { sql } from 'kysely';
import type { CompanyContext } from '../context';

export interface Concern {
  kind: AttentionKind;
  /** A visit's, a due date's or a handed record's, by kind. */
  id: string;
  at: string;
  /** A dismissal stores this value and stops applying when it changes. */
  cause: string;
}

/** How long past its planned length a visit may run before it counts as left in progress. */
const OVERRUN = 3 * HOUR;

/** By then the sweep has long marked a scheduled visit missed, which is a concern of its own. */
const SWEPT_WITHIN = 7 * DAY;

/** Every concern of the company as `c`, dismissed or not. */
export function selectConcerns({ db, company, now }: CompanyContext) {
  const recent = toIso(now - SWEPT_WITHIN);
  const concerns = sql<Concern>`(
    select 'caught' as kind, v.id, v.start_at as at,
      concat_ws(' ', extract(epoch from v.start_at), array_agg(distinct absence.id)) as cause
    from (
      select m.id as member_id, m.id, tstzrange(${recent}, null) as during
      from members m where m.company_id = ${company.id} and not m.active
      union all
      select m.id, t.id, tstzrange(t.start_at, t.end_at)
      from time_off t
      join members m on m.company_id = t.company_id and m.id = coalesce(t.member_id, m.id)
      where t.company_id = ${company.id} and t.end_at > ${recent}
    ) absence
    cross join lateral (
      select v.id, v.start_at
      from visit_crews crew
      join visits v on v.company_id = crew.company_id and v.id = crew.visit_id
      where crew.member_id = absence.member_id and crew.during && absence.during
        and v.status = 'scheduled'
      offset 0 -- one probe of the exclusion index per absence, whatever the statistics say
    ) v
    group by v.id, v.start_at

    union all
    select 'unplaced', id, start_at, '' from series_dates
    where company_id = ${company.id} and visit_id is null

    union all
    select 'handed_record', id, handed_at, '' from handed_records
    where company_id = ${company.id} and resolved_at is null

    union all
    select 'missed', id, start_at, concat_ws(' ', extract(epoch from started_at), missed_reason)
    from visits v
    where company_id = ${company.id} and status = 'missed' and not exists (
      select from visits
      where company_id = v.company_id and rebooked_from_id = v.id and status <> 'cancelled')

    union all
    select 'left_in_progress', id, start_at, '' from visits
    where company_id = ${company.id} and status = 'in_progress'
      and coalesce(started_at, start_at) + make_interval(mins => duration_min) < ${toIso(now - OVERRUN)}
  )`;
  return db.selectFrom(concerns.as('c'));
}

export const selectOpenConcerns = (context: CompanyContext) =>
  selectConcerns(context).where(sql<boolean>`not exists (
    select from dismissals
    where (company_id, item_id, kind, cause) = (${context.company.id}, c.id, c.kind, c.cause))`);
