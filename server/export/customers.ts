import { customerColumns, visibleCustomers } from '../customers/queries';
import type { Context } from '../context';
import { address, fields, nameOf, times } from './columns';
import { streamCsv } from './stream-csv';

export const exportCustomers = (context: Context) =>
  streamCsv(
    context.db,
    visibleCustomers(context).select(customerColumns).orderBy('archived').orderBy('sortName'),
    {
      ...fields('id', 'name', 'type', 'phone', 'email'),
      ...address,
      ...fields('notes', 'archived'),
      ...times(context, 'createdAt', 'updatedAt'),
    },
  );

export const exportSites = (context: Context) =>
  streamCsv(
    context.db,
    context.db
      .selectFrom('sites')
      .selectAll()
      .select(nameOf(context, 'customers', 'customerId').as('customerName'))
      .where('companyId', '=', context.company.id)
      .orderBy('customerName')
      .orderBy('label'),
    {
      ...fields('id', 'customerId', 'customerName', 'label'),
      ...address,
      ...fields('accessNotes', 'removed'),
    },
  );
