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
  const createEntry = (name) => api[`create${kind}`]({ name, ...fields });
  const listEntries = async (filter = {}) => (await api[`list${kind}s`](filter)).items;

  test('has a unique name, ignoring case and accents', async () => {
    expect(await createEntry('Araña')).toMatchObject({ name: 'Araña', ...fields });
    const expectedError = { status: 400, fields: { name: problems.nameTaken } };
    expect(await refusal(createEntry(' ARANA '))).toMatchObject(expectedError);
    const { id } = await createEntry('Other');
    expect(await refusal(api[`update${kind}`]({ id, name: 'arana' }))).toMatchObject(expectedError);
  });

  test('is retired rather than deleted', async () => {
    const entry = await createEntry('Old');
    const retired = await api[`delete${kind}`]({ id: entry.id });
    expect(await listEntries()).not.toContainEqual(retired);
    expect(await listEntries({ withRetired: true })).toContainEqual({ ...entry, retired: true });
  });

  test('is restored when its name is created again', async () => {
    const entry = await createEntry('Restored');
    await api[`delete${kind}`]({ id: entry.id });
    expect(await createEntry('Restored')).toEqual(entry);
  });
});
