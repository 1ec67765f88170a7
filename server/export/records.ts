import { sql } from 'kysely';
import type { Context } from '../context';
import { selectVisits } from '../visits/select-visits';
import { address, crew, crewNames, fields, listed, nameOf, price, times } from './columns';
import { streamCsv } from './stream-csv';

export const exportProductUses = (context: Context) =>
  streamCsv(
    context.db,
    selectVisits(context)
      .innerJoin('productUses as u', (join) =>
        join.onRef('u.companyId', '=', 'v.companyId').onRef('u.visitId', '=', 'v.id'),
      )
      .select(['u.visitId', 'u.productId', 'u.name as productName', 'u.quantity', 'u.unit'])
      .select(['u.activeIngredient', 'u.registrationNumber', 'u.area', 'u.mixRate'])
      .select(['v.licenceNumber', ...crewNames(context)])
      .orderBy('v.startAt')
      .orderBy('v.id')
      .orderBy('u.position'),
    {
      ...fields('visitId'),
      ...times(context, 'startAt', 'completedAt'),
      ...fields('productId', 'productName', 'activeIngredient', 'registrationNumber'),
      ...fields('quantity', 'unit', 'mixRate', 'area', 'customerId', 'customerName'),
      ...address,
      ...crew,
      ...fields('licenceNumber'),
    },
  );

/** A handed record is stored as it was sent, with ids where a completed one has names. */
const handedLines = (context: Context) =>
  [
    sql<string[]>`array(
      select coalesce(${nameOf(context, 'pests', 'pest')}, line->>'freeText')
      from jsonb_array_elements(record->'pests') line, cast(line->>'pestId' as uuid) pest
    )`.as('pests'),
    sql<string[]>`array(
      select concat_ws(' ', ${nameOf(context, 'products', 'product')},
        line->>'quantity', line->>'unit', line->>'mixRate', line->>'area')
      from jsonb_array_elements(record->'products') line, cast(line->>'productId' as uuid) product
    )`.as('products'),
    sql<string[]>`array(
      select ${nameOf(context, 'techniques', 'technique')}
      from jsonb_array_elements_text(record->'techniqueIds') line, cast(line as uuid) technique
    )`.as('techniques'),
    sql<number>`(record->>'priceCents')::integer`.as('priceCents'),
  ] as const;

export const exportHandedRecords = (context: Context) =>
  streamCsv(
    context.db,
    context.db
      .selectFrom('handedRecords as h')
      .innerJoin('visits as v', (join) =>
        join.onRef('v.companyId', '=', 'h.companyId').onRef('v.id', '=', 'h.visitId'),
      )
      .selectAll('h')
      .select([
        nameOf(context, 'customers', 'v.customerId').as('customerName'),
        nameOf(context, 'members', 'h.memberId').as('memberName'),
        ...handedLines(context),
      ])
      .where('h.companyId', '=', context.company.id)
      .orderBy('h.handedAt'),
    {
      ...fields('id', 'visitId', 'customerName', 'memberId', 'memberName'),
      ...times(context, 'startedAt', 'completedAt', 'handedAt', 'resolvedAt'),
      pests: ({ pests }) => listed(pests),
      products: ({ products }) => listed(products),
      techniques: ({ techniques }) => listed(techniques),
      ...price(context),
      paymentStatus: ({ record }) => record.paymentStatus,
      technicianNotes: ({ record }) => record.technicianNotes,
    },
  );
