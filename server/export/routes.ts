import type { Readable } from 'node:stream';
import { limits } from '@nightjar/domain/limits';
import type { Context, Services } from '../context';
import { connect } from '../db/connect';
import type { Routes } from '../http/router';
import { exportPests, exportProducts, exportServiceTypes, exportTechniques } from './catalogs';
import { exportCustomers, exportSites } from './customers';
import { exportHandedRecords, exportProductUses } from './records';
import { exportRepeats, exportVisits } from './schedule';
import { exportMembers, exportTimeOff } from './team';

export function exportRoutes({ pool }: Services) {
  // A download holds its connection for as long as the client takes, so it must not be one that
  // bookings wait for. Each is closed after one use, which leaves nothing to close at the end.
  const { db } = connect(pool.options.connectionString, { max: limits.exportsAtOnce, maxUses: 1 });
  const apart = (stream: (context: Context) => Readable) => (context: Context) =>
    Promise.resolve(stream({ ...context, db }));

  return {
    exportCustomers: apart(exportCustomers),
    exportSites: apart(exportSites),
    exportVisits: apart(exportVisits),
    exportProductUses: apart(exportProductUses),
    exportHandedRecords: apart(exportHandedRecords),
    exportRepeats: apart(exportRepeats),
    exportMembers: apart(exportMembers),
    exportTimeOff: apart(exportTimeOff),
    exportPests: apart(exportPests),
    exportProducts: apart(exportProducts),
    exportTechniques: apart(exportTechniques),
    exportServiceTypes: apart(exportServiceTypes),
  } satisfies Routes;
}
