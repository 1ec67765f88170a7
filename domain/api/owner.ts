import * as z from 'zod';
import { company, companyChanges, plan } from '../model/company';
import { report, reportRange } from '../model/report';
import { defineCalls } from './define';

const companyWrite = {
  access: 'admin',
  output: company,
  whenExpired: true,
  topics: ['company'],
} as const;

const csv = <Kind extends string>(kind: Kind, summary: string) =>
  ({
    summary,
    method: 'GET',
    path: `/export/${kind}.csv`,
    access: 'admin',
    output: z.string(),
    topics: [],
  }) as const;

export const exportCalls = defineCalls({
  exportCustomers: csv('customers', 'All customers, archived ones too'),
  exportSites: csv('sites', "Customers' further sites"),
  exportVisits: csv('visits', 'All visits with their service records'),
  exportProductUses: csv('product-uses', 'Each product applied on each visit'),
  exportHandedRecords: csv('handed-records', 'Records that technicians handed to the office'),
  exportRepeats: csv('repeats', 'Repeat plans'),
  exportMembers: csv('members', 'The team, with working hours'),
  exportTimeOff: csv('time-off', 'Time off and company holidays'),
  exportPests: csv('pests', 'The catalog of pests'),
  exportProducts: csv('products', 'The catalog of products'),
  exportTechniques: csv('techniques', 'The catalog of techniques'),
  exportServiceTypes: csv('service-types', 'The catalog of service types'),
});
export type ExportName = keyof typeof exportCalls;

export const ownerCalls = defineCalls({
  updateCompany: {
    summary: 'Change the company; an expired one can change only its consent',
    ...companyWrite,
    method: 'PATCH',
    path: '/company',
    input: companyChanges,
  },
  requestDeletion: {
    summary: "Have all of the company's data deleted in 30 days",
    ...companyWrite,
    method: 'POST',
    path: '/company/deletion',
  },
  cancelDeletion: {
    summary: 'Withdraw the request for deletion',
    ...companyWrite,
    method: 'DELETE',
    path: '/company/deletion',
  },
  getPlan: {
    summary: "The company's plan, the terms on offer and where to buy one",
    method: 'GET',
    path: '/plan',
    access: 'member',
    output: plan,
    topics: ['company'],
  },
  getReport: {
    summary: 'Figures for the visits that start in a range of days',
    method: 'GET',
    path: '/reports',
    access: 'admin',
    input: reportRange,
    output: report,
    topics: ['visits'],
  },
  ...exportCalls,
});
