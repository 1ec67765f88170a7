import { randomUUID } from 'node:crypto';
import type { ServiceRecord } from '@nightjar/domain/model/record';
import { asRecorded, recordLines, type RecordLines } from '@nightjar/domain/records/lines';
import type { CompanyContext } from '../context';
import { anyOf } from '../db/any-of';

async function entriesNamedBy({ db, company }: CompanyContext, record: ServiceRecord) {
  const entries = (table: 'pests' | 'techniques', ids: string[]) =>
    db
      .selectFrom(table)
      .selectAll()
      .where('companyId', '=', company.id)
      .where('id', '=', anyOf(ids))
      .execute();
  return {
    pests: await entries(
      'pests',
      record.pests.flatMap(({ pestId }) => pestId ?? []),
    ),
    techniques: await entries('techniques', record.techniqueIds),
    products: await db
      .selectFrom('products')
      .selectAll()
      .where('companyId', '=', company.id)
      .where('id', '=', anyOf(record.products.map(({ productId }) => productId)))
      .execute(),
  };
}

/** A record's lines, named from `kept` and else from the catalogs. Throws for an unknown id. */
export async function nameLines(
  context: CompanyContext,
  record: ServiceRecord,
  kept?: RecordLines,
) {
  const catalogs = await entriesNamedBy(context, record);
  return recordLines(record, kept ? asRecorded(catalogs, kept) : catalogs, randomUUID);
}
