import { once } from 'node:events';
import { get } from 'node:http';
import { text } from 'node:stream/consumers';
import { exportCalls } from '@nightjar/domain/api/owner';
import { limits } from '@nightjar/domain/limits';
import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createBusyCompany } from '../support/busy-company';
import { createCompany } from '../support/company';
import { startServer } from '../support/server';

let server, company;
beforeAll(async () => {
  server = await startServer();
  company = await createBusyCompany(server);
});
afterAll(() => server.stop());

const rows = async (name, api = company.api) => parse(await api[name]({}), { columns: true });

async function download({ token }, headers) {
  const request = get(`${server.origin}/api/v1/export/customers.csv`, { headers: { authorization: `Bearer ${token}`, ...headers } });
  return (await once(request, 'response'))[0];
}

test('any text opens whole in a spreadsheet, as text, and coordinates as numbers', async () => {
  const { admin, addCustomer } = await createCompany(server);
  const notes = 'Says "ring twice"\nthen wait';
  await addCustomer('Café Peña, Inc.', { notes, lat: -33.9, lng: -70.6 });
  await addCustomer('=1+1', { phone: '+1 555 010 2030', city: '@home', addressLine: '-2', notes: 'a\nb;=1' });
  expect(await rows('exportCustomers', admin.api)).toMatchObject([
    { name: "'=1+1", phone: "'+1 555 010 2030", city: "'@home", addressLine: "'-2", notes: 'a\nb;=1' },
    { name: 'Café Peña, Inc.', notes, lat: '-33.9', lng: '-70.6', archived: 'false' },
  ]);
  const response = await download(admin);
  expect(response.headers['content-disposition']).toBe('attachment; filename="customers.csv"');
  expect(Buffer.concat(await response.toArray()).toString()).toMatch(/^\uFEFFid,name,.*\r\n.*,"a\nb;=1",/);
});

test.each(Object.keys(exportCalls))('%s has rows', async (name) => {
  expect(await rows(name)).not.toEqual([]);
});

test('a file without rows still has its headings', async () => {
  const { admin } = await createCompany(server);
  expect(await admin.api.exportProducts({})).toBe('id,name,activeIngredient,registrationNumber,unit,retired\r\n');
});

test("records have names beside their ids, and the company's times", async () => {
  const { visits, ana, customer } = company;
  const record = { pests: 'Cockroach', products: 'Roach gel 20 g', techniques: 'Baiting', price: '150.00', currency: 'USD' };
  const visit = { startAt: '2027-06-15 14:00', customerId: customer.id, customerName: 'Harbor Bakery', addressLine: '12 Quay St', technicianId: ana.id, technicianName: 'Ana Ruiz' };
  const exported = Object.fromEntries((await rows('exportVisits')).map((row) => [row.id, row]));
  expect(exported[visits.completed.id]).toMatchObject({ ...visit, ...record });
  expect(exported[visits.shared.id].helperNames).toBe('Olive Owner; Sam Desk');
  expect(await rows('exportProductUses')).toMatchObject([{ ...visit, productName: 'Roach gel', quantity: '20' }]);
  expect(await rows('exportHandedRecords')).toMatchObject([{ ...record, memberName: 'Ana Ruiz' }]);
  expect(await rows('exportTimeOff')).toMatchObject([{ memberName: 'Ana Ruiz', startAt: '2027-08-02 00:00' }]);
});

describe('a download larger than any buffer', () => {
  const COUNT = 12_000;
  let admin;
  beforeAll(async () => {
    admin = (await createCompany(server)).admin;
    await server.pool.query(
      `insert into customers (company_id, name, notes, type, created_at, updated_at)
       select $1, n, notes, 'residential', now(), now() from generate_series(1, ${COUNT}) n
       join (
         select k % 100 as kind, string_agg(md5(k::text), '') as notes
         from generate_series(1, 12000) k group by 1
       ) hard_to_compress on kind = n % 100`,
      [admin.company.id],
    );
  });

  const exporting = async (column = 'pid') =>
    (await server.pool.query(`select ${column} from pg_stat_activity
      where datname = current_database() and query like 'fetch %'`)).rowCount;

  test.each(['identity', 'gzip'])('gives up its connection when the client leaves (%s)', async (encoding) => {
    const response = await download(admin, { 'accept-encoding': encoding });
    await once(response, 'readable');
    await expect.poll(exporting, { timeout: 30_000 }).toBe(1);
    response.destroy();
    await expect.poll(exporting, { timeout: 30_000 }).toBe(0);
  });

  test('fails, rather than ends short, when the database goes; the next one is whole', async () => {
    for (let round = 0; round <= limits.exportsAtOnce; round++) {
      const response = await download(admin);
      await exporting('pg_terminate_backend(pid)');
      await expect(text(response)).rejects.toThrow('aborted');
    }
    const lines = (await text(await download(admin))).trimEnd().split('\r\n');
    expect(new Set(lines).size).toBe(COUNT + 1);
  });
});
