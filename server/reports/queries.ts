import type { Tallies } from '@nightjar/domain/reports/build-report';
import type { VisitTally } from '@nightjar/domain/reports/figures';
import { datesBetween, toIso } from '@nightjar/domain/time/dates';
import { daySpan, daysSpan } from '@nightjar/domain/time/zone';
import { sql } from 'kysely';
import type { CompanyContext } from '../context';

interface Range {
  from: string;
  to: string;
}

function startsIn({ company }: CompanyContext, { from, to }: Range) {
  const { start, end } = daysSpan(from, to, company.timeZone);
  return sql`v.company_id = ${company.id}
    and v.start_at >= ${toIso(start)} and v.start_at < ${toIso(end)}`;
}

type Grouped = VisitTally & ({ date: string } | { date: null; technicianId: string; name: string });

/** By day and by technician in one pass, so that the two always add up to the same. */
export async function tallyVisits(context: CompanyContext, range: Range) {
  const { db, company } = context;
  const midnights = datesBetween(range.from, range.to).map((date) =>
    toIso(daySpan(date, company.timeZone).start),
  );
  const { rows } = await sql<Grouped>`
    select date, technician_id, status, payment_status, count(*), sum(price_cents) as price_cents,
      (select name from members where company_id = ${company.id} and id = technician_id)
    from (
      select technician_id, status, payment_status, price_cents,
        ${range.from}::date + width_bucket(start_at, ${midnights}::timestamptz[]) - 1 as date
      from visits v
      where ${startsIn(context, range)} and status in ('completed', 'missed')
    ) due
    group by status, payment_status, grouping sets (date, technician_id)`.execute(db);
  return {
    byDay: rows.filter((row) => row.date !== null),
    byTechnician: rows.filter((row) => row.date === null),
  };
}

/** The `offset` keeps this a look-up per visit; a plain join reads the lines of all past years. */
const recordLines = (table: string, context: CompanyContext, range: Range) => sql`(
  select line.* from visits v, lateral (
    select * from ${sql.table(table)} where company_id = v.company_id and visit_id = v.id offset 0
  ) line
  where ${startsIn(context, range)} and v.status = 'completed') as line`;

export async function tallyPests(context: CompanyContext, range: Range) {
  const { rows } = await sql<Tallies['pests'][number]>`
    select coalesce(p.name, seen.name) as name, seen.count
    from (
      select pest_id, name, count(*) from ${recordLines('visit_pests', context, range)}
      group by pest_id, name
    ) seen
    left join pests p on p.company_id = ${context.company.id} and p.id = pest_id`.execute(
    context.db,
  );
  return rows;
}

export async function tallyProducts(context: CompanyContext, range: Range) {
  const { rows } = await sql<Tallies['products'][number]>`
    select used.*, p.name, p.unit as catalog_unit
    from (
      select product_id, unit, sum(quantity) as quantity
      from ${recordLines('product_uses', context, range)}
      group by product_id, unit
    ) used
    join products p on p.company_id = ${context.company.id} and p.id = product_id`.execute(
    context.db,
  );
  return rows;
}
