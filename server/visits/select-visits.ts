import { limits } from '@nightjar/domain/limits';
import type { Place } from '@nightjar/domain/model/place';
import { visitState } from '@nightjar/domain/model/visit';
import { isOffice } from '@nightjar/domain/rights';
import { MINUTE, toIso } from '@nightjar/domain/time/dates';
import type { Span } from '@nightjar/domain/time/spans';
import { sql } from 'kysely';
import type { CompanyContext } from '../context';

type Viewer = Omit<CompanyContext, 'now'>;

/** The member leads or helps on visit `v`. */
export const hasOnCrew = (memberId: string) =>
  sql<boolean>`(v.technician_id = ${memberId} or ${memberId} = any(v.helper_ids))`;

export const visitEnd = sql<string>`(v.start_at + make_interval(mins => v.duration_min))`;

/** Since a visit's length is bounded, the index on its start finds those that end after a time. */
export const endsAfter = (instant: number) =>
  sql<boolean>`(v.start_at > ${toIso(instant - limits.durationMin.max * MINUTE)}
    and ${visitEnd} > ${toIso(instant)})`;

export const overlapping = ({ start, end }: Span) =>
  sql<boolean>`(${endsAfter(start)} and v.start_at < ${toIso(end)})`;

/** The visits, as `v`, that the viewer may see: the company's, or for a technician their own. */
export function visibleVisits({ db, company, member }: Viewer) {
  const visits = db.selectFrom('visits as v').where('v.companyId', '=', company.id);
  return member && !isOffice(member.role) ? visits.where(hasOnCrew(member.id)) : visits;
}

export const placeColumn = <Field extends keyof Place>(field: Field) =>
  sql<Place[Field]>`case
    when v.status = 'completed' then ${sql.ref(`v.${field}`)}
    when v.site_id is null then ${sql.ref(`c.${field}`)}
    else ${sql.ref(`s.${field}`)} end`.as(field);

const columns = [
  ...visitState.keyof().options.map((field) => `v.${field}` as const),
  'c.name as customerName',
  'c.phone as customerPhone',
  's.label as siteLabel',
  's.accessNotes',
  placeColumn('addressLine'),
  placeColumn('city'),
  placeColumn('postalCode'),
  placeColumn('lat'),
  placeColumn('lng'),
] as const;

/**
 * Visible visits as the API sends them. The `limit` keeps each look-up a look-up: given a plain
 * join, the planner hashes every customer of the company to show one week.
 */
export const selectVisits = (viewer: Viewer) =>
  visibleVisits(viewer)
    .crossJoinLateral((eb) =>
      eb
        .selectFrom('customers')
        .selectAll()
        .whereRef('customers.companyId', '=', 'v.companyId')
        .whereRef('customers.id', '=', 'v.customerId')
        .limit(sql.lit(1))
        .as('c'),
    )
    .leftJoinLateral(
      (eb) =>
        eb
          .selectFrom('sites')
          .selectAll()
          .whereRef('sites.id', '=', 'v.siteId')
          .limit(sql.lit(1))
          .as('s'),
      (join) => join.onTrue(),
    )
    .select(columns);
