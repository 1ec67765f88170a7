import { notFound } from '@nightjar/domain/api/errors';
import type { VisitDetail } from '@nightjar/domain/model/record';
import { sql, type RawBuilder } from 'kysely';
import type { CompanyContext } from '../context';
import { selectVisits } from './select-visits';

const lines = <Field extends keyof VisitDetail>(
  field: Field,
  table: string,
  columns: RawBuilder<unknown>,
) =>
  sql<VisitDetail[Field]>`(
    select coalesce(json_agg(line), '[]') from (
      select ${columns} from ${sql.table(table)}
      where company_id = v.company_id and visit_id = v.id order by position
    ) line)`.as(field);

const recordColumns = [
  'v.technicianNotes',
  'v.licenceNumber',
  lines(
    'pests',
    'visit_pests',
    sql`pest_id as "pestId", name,
    case when pest_id is null then name end as "freeText"`,
  ),
  lines('techniques', 'visit_techniques', sql`technique_id as "techniqueId", name`),
  lines(
    'products',
    'product_uses',
    sql`id, product_id as "productId", name, quantity, unit, area, mix_rate as "mixRate",
    active_ingredient as "activeIngredient", registration_number as "registrationNumber"`,
  ),
] as const;

/** Visible visits with their service records. */
export const selectVisitDetails = (context: CompanyContext) =>
  selectVisits(context).select(recordColumns);

export const getVisit = (context: CompanyContext, { id }: { id: string }): Promise<VisitDetail> =>
  selectVisitDetails(context)
    .where('v.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('Visit'));
