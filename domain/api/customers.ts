import * as z from 'zod';
import {
  customer,
  customerChanges,
  customerDetail,
  newCustomer,
  newSite,
  site,
  siteChanges,
} from '../model/customer';
import { cursor, flag, line } from '../model/fields';
import { visitDetail } from '../model/record';
import { defineCalls, listOf } from './define';

export const customerCalls = defineCalls({
  listCustomers: {
    summary: 'Customers by name, searched by name, phone or address',
    method: 'GET',
    path: '/customers',
    access: 'member',
    input: z.object({
      q: line.optional(),
      archived: flag.optional().describe('List the archived customers instead'),
      cursor,
    }),
    output: listOf(customer),
    topics: ['customers'],
  },
  createCustomer: {
    summary: 'Add a customer',
    method: 'POST',
    path: '/customers',
    access: 'office',
    input: newCustomer,
    output: customer,
    creates: true,
    topics: ['customers'],
  },
  getCustomer: {
    summary: 'A customer with their sites, and their last and next visits',
    method: 'GET',
    path: '/customers/:id',
    access: 'member',
    output: customerDetail,
    topics: ['customers', 'visits'],
  },
  updateCustomer: {
    summary: 'Change a customer, or restore an archived one',
    method: 'PATCH',
    path: '/customers/:id',
    access: 'office',
    input: customerChanges,
    output: customer,
    topics: ['customers', 'visits'],
  },
  deleteCustomer: {
    summary: 'Delete a customer, or archive one who has visits',
    method: 'DELETE',
    path: '/customers/:id',
    access: 'office',
    input: z.object({
      cancelFuture: flag
        .optional()
        .describe('Also cancel their future visits and end their repeats'),
    }),
    output: customer.extend({ deleted: z.boolean() }),
    topics: ['customers', 'visits'],
  },
  listCustomerHistory: {
    summary: "A customer's visits with their records, newest first",
    method: 'GET',
    path: '/customers/:id/history',
    access: 'member',
    input: z.object({
      upcoming: flag
        .optional()
        .describe('List the scheduled visits still ahead instead, soonest first'),
      cursor,
    }),
    output: listOf(visitDetail),
    topics: ['visits'],
  },
  createSite: {
    summary: 'Add a site to a customer',
    method: 'POST',
    path: '/customers/:customerId/sites',
    access: 'office',
    input: newSite,
    output: site,
    creates: true,
    topics: ['customers'],
  },
  updateSite: {
    summary: 'Change a site',
    method: 'PATCH',
    path: '/sites/:id',
    access: 'office',
    input: siteChanges,
    output: site,
    topics: ['customers', 'visits'],
  },
  deleteSite: {
    summary: 'Remove a site; visits there keep its address',
    method: 'DELETE',
    path: '/sites/:id',
    access: 'office',
    output: site,
    topics: ['customers'],
  },
});
