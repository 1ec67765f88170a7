import type { Context } from '../context';
import { selectVisitDetails } from '../visits/select-visit-details';
import { address, crew, crewNames, fields, listed, nameOf, price, times } from './columns';
import { streamCsv } from './stream-csv';

const customerAndSite = fields('customerId', 'customerName', 'siteId', 'siteLabel');

export const exportVisits = (context: Context) =>
  streamCsv(
    context.db,
    selectVisitDetails(context).select(crewNames(context)).orderBy('v.startAt').orderBy('v.id'),
    {
      ...fields('id'),
      ...times(context, 'startAt'),
      ...fields('durationMin', 'status', 'serviceType'),
      ...customerAndSite,
      ...address,
      ...crew,
      ...price(context),
      ...fields('paymentStatus', 'notes'),
      ...times(context, 'startedAt', 'completedAt'),
      pests: ({ pests }) => listed(pests.map(({ name }) => name)),
      products: ({ products }) =>
        listed(products.map(({ name, quantity, unit }) => `${name} ${quantity} ${unit}`)),
      techniques: ({ techniques }) => listed(techniques.map(({ name }) => name)),
      ...fields('technicianNotes', 'licenceNumber', 'missedReason', 'seriesId', 'rebookedFromId'),
    },
  );

export const exportRepeats = (context: Context) =>
  streamCsv(
    context.db,
    context.db
      .selectFrom('series as r')
      .leftJoin('sites as s', 's.id', 'r.siteId')
      .selectAll('r')
      .select([
        's.label as siteLabel',
        nameOf(context, 'customers', 'r.customerId').as('customerName'),
        ...crewNames(context),
      ])
      .where('r.companyId', '=', context.company.id)
      .orderBy('r.startDate'),
    {
      ...fields('id', 'startDate', 'startTime', 'rule', 'durationMin', 'serviceType'),
      ...customerAndSite,
      ...crew,
      ...price(context),
      ...fields('notes'),
    },
  );
