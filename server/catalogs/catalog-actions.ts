import { invalid, notFound } from '@nightjar/domain/api/errors';
import type { CatalogEntry } from '@nightjar/domain/model/catalog';
import { problems } from '@nightjar/domain/problems';
import { sql } from 'kysely';
import pg from 'pg';
import type { Context } from '../context';
import { byName } from '../db/by-name';

export type CatalogTable = 'pests' | 'techniques' | 'products' | 'serviceTypes';

const UNIQUE_VIOLATION = '23505';

const nameTaken = () => invalid({ name: problems.nameTaken });

export const selectCatalog = ({ db, company }: Context, table: CatalogTable) =>
  db.selectFrom(table).selectAll().where('companyId', '=', company.id).orderBy(byName);

/** The four actions on one catalog, whose rows are `Entry`. */
export function catalogActions<Entry extends CatalogEntry>(table: CatalogTable) {
  const list = async (context: Context, { withRetired }: { withRetired?: boolean }) => ({
    items: await selectCatalog(context, table)
      .where('retired', 'in', [false, withRetired ?? false])
      .$castTo<Entry>()
      .execute(),
  });

  // Adding a retired name brings its entry back, so that reports go on counting it as one.
  const create = ({ db, company }: Context, fields: { name: string }) =>
    db
      .insertInto(table)
      .values({ ...fields, companyId: company.id })
      .onConflict((conflict) =>
        conflict
          .expression(sql`company_id, fold_text(name)`)
          .doUpdateSet({ ...fields, retired: false })
          .where(sql.ref<boolean>(`${table}.retired`)),
      )
      .returningAll()
      .$castTo<Entry>()
      .executeTakeFirstOrThrow(nameTaken);

  const update = ({ db, company }: Context, changes: { id: string; retired?: boolean }) =>
    db
      .updateTable(table)
      .set(changes)
      .where('companyId', '=', company.id)
      .where('id', '=', changes.id)
      .returningAll()
      .$castTo<Entry>()
      .executeTakeFirstOrThrow(() => notFound('Entry'))
      .catch((error: unknown) => {
        const taken = error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION;
        throw taken ? nameTaken() : error;
      });

  const retire = (context: Context, { id }: { id: string }) =>
    update(context, { id, retired: true });

  return { list, create, update, retire };
}
