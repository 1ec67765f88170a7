import { once } from 'node:events';
import { get } from 'node:http';
import { text } from 'node:stream/consumers';
import { exportCalls } from '@nightjar/domain/api/owner';
import { limits } from '@nightjar/domain/limits';
import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createPopulatedCompany } from '../support/populated-company';
import { createCompany } from '../support/company';
import { startServer } from '../support/server';

let server, company;
beforeAll(async () => {
  server = await startServer();
  company = await createPopulatedCompany(server);
});
afterAll(() => server.stop());

const fetchRows = async (name, api = company.api) => parse(await api[name]({}), { columns: true });

async function startDownload({ token }, headers) {
  const request = get(`${server.origin}/api/v1/export/customers.csv`, {
    headers: { authorization: `Bearer ${token}`, ...headers },
  });
  return (await once(request, 'response'))[0];
}

test('quotes, commas, newlines and negative coordinates survive a round trip', async () => {
  const { admin, addCustomer } = await createCompany(server);
  const notes = 'Says "ring twice"\nthen wait';
  await addCustomer('Café Peña, Inc.', { notes, lat: -33.9, lng: -70.6 });
  expect(await fetchRows('exportCustomers', admin.api)).toMatchObject([
    { name: 'Café Peña, Inc.', notes, lat: '-33.9', lng: '-70.6', archived: 'false' },
  ]);
});

test('text that a spreadsheet would run as a formula is escaped', async () => {
  const { admin, addCustomer } = await createCompany(server);
  await addCustomer('=1+1', {
    phone: '+1 555 010 2030',
    city: '@home',
    addressLine: '-2',
    notes: 'a\nb;=1',
  });
  expect(await fetchRows('exportCustomers', admin.api)).toMatchObject([
    {
      name: "'=1+1",
      phone: "'+1 555 010 2030",
      city: "'@home",
      addressLine: "'-2",
      notes: 'a\nb;=1',
    },
  ]);
});

test('the response is a CSV attachment with a byte order mark and CRLF line endings', async () => {
  const { admin, addCustomer } = await createCompany(server);
  await addCustomer('Maria Test', { notes: 'a\nb;=1' });
  const response = await startDownload(admin);
  expect(response.headers['content-disposition']).toBe('attachment; filename="customers.csv"');
  expect(Buffer.concat(await response.toArray()).toString()).toMatch(
    /^\uFEFFid,name,.*\r\n.*,"a\nb;=1",/,
  );
});

test.each(Object.keys(exportCalls))('%s has rows', async (name) => {
  expect(await fetchRows(name)).not.toEqual([]);
});

test('a file without rows still has its header row', async () => {
  const { admin } = await createCompany(server);
  expect(await admin.api.exportProducts({})).toBe(
    'id,name,activeIngredient,registrationNumber,unit,retired\r\n',
  );
});

describe("with names beside ids and times in the company's zone,", () => {
  const expectedRecord = {
    pests: 'Cockroach',
    techniques: 'Baiting',
    price: '150.00',
    currency: 'USD',
  };
  const getExpectedVisit = () => ({
    startAt: '2027-06-15 14:00',
    customerId: company.customer.id,
    customerName: 'Harbor Bakery',
    addressLine: '12 Quay St',
    technicianId: company.ana.id,
    technicianName: 'Ana Ruiz',
  });
  const fetchVisitRow = async ({ id }) =>
    (await fetchRows('exportVisits')).find((row) => row.id === id);

  test('a completed visit is exported with its record', async () => {
    expect(await fetchVisitRow(company.visits.completed)).toMatchObject({
      ...getExpectedVisit(),
      ...expectedRecord,
      products: 'Roach gel 20 g',
    });
  });

  test('helpers are exported', async () => {
    expect((await fetchVisitRow(company.visits.shared)).helperNames).toBe('Olive Owner; Sam Desk');
  });

  test('product uses are exported', async () => {
    expect(await fetchRows('exportProductUses')).toMatchObject([
      { ...getExpectedVisit(), productName: 'Roach gel', quantity: '20', area: 'Kitchen' },
    ]);
  });

  test('handed records are exported, with the treated area', async () => {
    expect(await fetchRows('exportHandedRecords')).toMatchObject([
      { ...expectedRecord, products: 'Roach gel 20 g Kitchen', memberName: 'Ana Ruiz' },
    ]);
  });

  test('time off is exported', async () => {
    expect(await fetchRows('exportTimeOff')).toMatchObject([
      { memberName: 'Ana Ruiz', startAt: '2027-08-02 00:00' },
    ]);
  });
});

describe('a download larger than any buffer', () => {
  const CUSTOMER_COUNT = 12_000;
  let admin;
  beforeAll(async () => {
    admin = (await createCompany(server)).admin;
    await server.pool.query(
      `insert into customers (company_id, name, notes, type, created_at, updated_at)
       select $1, n, notes, 'residential', now(), now() from generate_series(1, ${CUSTOMER_COUNT}) n
       join (
         select k % 100 as kind, string_agg(md5(k::text), '') as notes
         from generate_series(1, 12000) k group by 1
       ) hard_to_compress on kind = n % 100`,
      [admin.company.id],
    );
  });

  const queryExportConnections = async (column = 'pid') =>
    (
      await server.pool.query(`select ${column} from pg_stat_activity
      where datname = current_database() and query like 'fetch %'`)
    ).rowCount;

  test.each(['identity', 'gzip'])(
    'releases its connection when the client disconnects (%s)',
    async (encoding) => {
      const response = await startDownload(admin, { 'accept-encoding': encoding });
      await once(response, 'readable');
      await expect.poll(queryExportConnections, { timeout: 30_000 }).toBe(1);
      response.destroy();
      await expect.poll(queryExportConnections, { timeout: 30_000 }).toBe(0);
    },
  );

  test('aborts when its database connection is lost, and the next one is complete', async () => {
    for (let round = 0; round <= limits.exportsAtOnce; round++) {
      const response = await startDownload(admin);
      await queryExportConnections('pg_terminate_backend(pid)');
      await expect(text(response)).rejects.toThrow('aborted');
    }
    const lines = (await text(await startDownload(admin))).trimEnd().split('\r\n');
    expect(new Set(lines).size).toBe(CUSTOMER_COUNT + 1);
  });
});
