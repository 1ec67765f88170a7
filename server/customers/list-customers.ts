import { limits } from '@nightjar/domain/limits';
import { id, name } from '@nightjar/domain/model/fields';
import { searchTerms } from '@nightjar/domain/search';
import { sql } from 'kysely';
import * as z from 'zod';
import { readCursor, toPage } from '../db/pages';
import type { Action } from '../http/router';
import { customerColumns, visibleCustomers } from './queries';

const customerCursor = z.tuple([name, id]);

/** How many customers are tried in name order before the trigram index is asked. */
const NEAR_ROWS = 1000;

const contains = (term: string) => sql<boolean>`search_text like
  '%' || regexp_replace(searchable(${term}), '[%_!]', '!\\&', 'g') || '%' escape '!'`;

export const listCustomers: Action<'listCustomers'> = async (context, filter) => {
  const terms = searchTerms(filter.q ?? '');
  const matches = sql<boolean>`${sql.join([sql`true`, ...terms.map(contains)], sql` and `)}`;
  let candidates = visibleCustomers(context).where('archived', '=', filter.archived ?? false);
  if (filter.cursor) {
    const [lastName, lastId] = readCursor(filter.cursor, customerCursor);
    candidates = candidates.where(
      sql<boolean>`(sort_name, id) > (fold_text(${lastName}), ${lastId})`,
    );
  }
  const keys = candidates.select(['id', 'sortName', 'searchText']);

  const firstPage = (found: typeof keys, condition = sql<boolean>`true`) => {
    const ids = context.db
      .selectFrom(found.as('found'))
      .select('id')
      .where(condition)
      .orderBy('sortName')
      .orderBy('id')
      .limit(limits.pageSize + 1);
    return context.db
      .selectFrom('customers')
      .select(customerColumns)
      .where('companyId', '=', context.company.id)
      .where('id', '=', sql<string>`any(array${ids})`)
      .orderBy('sortName')
      .orderBy('id')
      .execute();
  };

  // The planner cannot tell how far down the alphabet a term's matches lie, and walks all of it
  // when it guesses wrong. So a short walk serves common terms, and the rest are looked up first
  // and sorted afterwards, which the `offset` enforces.
  let rows = await firstPage(keys.orderBy('sortName').orderBy('id').limit(NEAR_ROWS), matches);
  if (terms.length > 0 && rows.length <= limits.pageSize) {
    rows = await firstPage(keys.where(matches).offset(sql.lit(0)));
  }
  return toPage(rows, limits.pageSize, (customer) => [customer.name, customer.id]);
};
