/** The kinds of column that exports share. */
import { minuteToClock } from '@nightjar/domain/time/dates';
import { toWall } from '@nightjar/domain/time/zone';
import { sql } from 'kysely';
import type { CompanyContext } from '../context';
import type { Cell, Columns } from './stream-csv';

export const fields = <Key extends string>(...keys: Key[]): Columns<Record<Key, Cell>> =>
  Object.fromEntries(keys.map((key) => [key, (row) => row[key]]));

function wallTime(instant: string, zone: string) {
  const { date, minute } = toWall(Date.parse(instant), zone);
  return `${date} ${minuteToClock(minute)}`;
}

/** Instants as the company's clocks showed them, in a form that spreadsheets take for a date. */
export const times = <Key extends string>(
  { company }: CompanyContext,
  ...keys: Key[]
): Columns<Record<Key, string | null>> =>
  Object.fromEntries(
    keys.map((key) => [key, (row) => row[key] && wallTime(row[key], company.timeZone)]),
  );

export const price = ({ company }: CompanyContext): Columns<{ priceCents: number | null }> => ({
  price: ({ priceCents }) => (priceCents === null ? null : (priceCents / 100).toFixed(2)),
  currency: ({ priceCents }) => (priceCents === null ? null : company.currency),
});

export const address = fields('addressLine', 'city', 'postalCode', 'lat', 'lng');

export const listed = (entries: readonly string[]) => entries.join('; ');

/** The name that goes with the id in `column`. */
export const nameOf = ({ company }: CompanyContext, table: string, column: string) =>
  sql<string | null>`(select name from ${sql.table(table)} named
    where named.company_id = ${company.id} and named.id = ${sql.ref(column)})`;

/** For a visit or a repeat. */
export const crewNames = (context: CompanyContext) =>
  [
    nameOf(context, 'members', 'technicianId').as('technicianName'),
    sql<string[]>`array(select ${nameOf(context, 'members', 'helper')}
      from unnest(helper_ids) helper)`.as('helperNames'),
  ] as const;

export const crew: Columns<
  Record<'technicianId' | 'technicianName', Cell> & Record<'helperIds' | 'helperNames', string[]>
> = {
  ...fields('technicianId', 'technicianName'),
  helperIds: ({ helperIds }) => listed(helperIds),
  helperNames: ({ helperNames }) => listed(helperNames),
};
