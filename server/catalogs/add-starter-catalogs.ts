import { starterCatalogs } from '@nightjar/domain/starter-catalogs';
import type { Db } from '../db/connect';

export async function addStarterCatalogs(db: Db, companyId: string) {
  for (const table of ['pests', 'techniques', 'serviceTypes'] as const) {
    const entries = starterCatalogs[table].map((entry) => ({ ...entry, companyId }));
    await db.insertInto(table).values(entries).execute();
  }
}
