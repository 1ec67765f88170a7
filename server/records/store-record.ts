import { place } from '@nightjar/domain/model/place';
import type { ServiceRecord } from '@nightjar/domain/model/record';
import type { Visit } from '@nightjar/domain/model/visit';
import type { RecordLines } from '@nightjar/domain/records/lines';
import type { CompanyContext } from '../context';
import { writeVisit } from '../schedule/write-schedule';
import { getVisit } from '../visits/select-visit-details';
import { nameLines } from './name-lines';

async function replaceLines({ db, company }: CompanyContext, visitId: string, lines: RecordLines) {
  const key = { companyId: company.id, visitId };
  const tables = [
    ['visitPests', lines.pests.map(({ pestId, name }) => ({ pestId, name }))],
    ['visitTechniques', lines.techniques],
    ['productUses', lines.products],
  ] as const;
  for (const [table, rows] of tables) {
    await db
      .deleteFrom(table)
      .where((eb) => eb.and(key))
      .execute();
    if (rows.length === 0) continue;
    await db
      .insertInto(table)
      .values(rows.map((row, position) => ({ ...row, ...key, position })))
      .execute();
  }
}

/**
 * Saves a visit that is completed by, or corrected to, `record`. Its address is kept as it now is.
 * `servicedBy` is the member whose licence number goes with it; a correction names nobody.
 */
export async function storeRecord(
  context: CompanyContext,
  { before, after }: { before: Visit; after: Visit },
  record: ServiceRecord,
  servicedBy?: string,
) {
  const { db, company } = context;
  const corrected = before.status === 'completed';
  const lines = await nameLines(
    context,
    record,
    corrected ? await getVisit(context, before) : undefined,
  );
  await writeVisit(context, { before, after, corrected });
  await replaceLines(context, before.id, lines);
  await db
    .updateTable('visits')
    .set({
      ...place.parse(before),
      technicianNotes: record.technicianNotes,
      licenceNumber:
        servicedBy &&
        db
          .selectFrom('members')
          .select('licenceNumber')
          .where('companyId', '=', company.id)
          .where('id', '=', servicedBy),
    })
    .where('companyId', '=', company.id)
    .where('id', '=', before.id)
    .execute();
  return getVisit(context, before);
}
