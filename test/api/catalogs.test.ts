import { problems } from '@nightjar/domain/problems';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { refusal } from '../support/client';
import { createCompany } from '../support/company';
import { startServer } from '../support/server';

let server, api;
beforeAll(async () => {
  server = await startServer();
  api = (await createCompany(server)).admin.api;
});
afterAll(() => server.stop());

describe.each([
  ['Pest', {}],
  ['Technique', {}],
  ['Product', { unit: 'g', activeIngredient: 'Fipronil' }],
  ['ServiceType', { durationMin: 45, priceCents: 0 }],
])('a %s', (kind, fields) => {
  const create = (name) => api[`create${kind}`]({ name, ...fields });
  const list = async (filter = {}) => (await api[`list${kind}s`](filter)).items;

  test('cannot share its name, whatever the case and accents', async () => {
    expect(await create('Araña')).toMatchObject({ name: 'Araña', ...fields });
    const taken = { status: 400, fields: { name: problems.nameTaken } };
    expect(await refusal(create(' ARANA '))).toMatchObject(taken);
    const { id } = await create('Other');
    expect(await refusal(api[`update${kind}`]({ id, name: 'arana' }))).toMatchObject(taken);
  });

  test('is retired rather than deleted, and comes back when added again', async () => {
    const entry = await create('Old');
    const retired = await api[`delete${kind}`]({ id: entry.id });
    expect(await list()).not.toContainEqual(retired);
    expect(await list({ withRetired: true })).toContainEqual({ ...entry, retired: true });
    expect(await create('Old')).toEqual(entry);
  });
});
