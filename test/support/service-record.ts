import assert from 'node:assert/strict';
import type { Api, Input } from '@nightjar/domain/api/calls';
import type { Visit } from '@nightjar/domain/model/visit';

export function findByName<Entry extends { name: string }>(
  { items }: { items: Entry[] },
  name: string,
) {
  return (
    items.find((entry) => entry.name === name) ??
    assert.fail(`items has no entry with name ${name}`)
  );
}

/** A service record with only the required fields: one pest, one technique and a price. */
export const buildMinimalRecord = async (api: Api) => ({
  pests: [{ pestId: findByName(await api.listPests({}), 'Cockroach').id }],
  techniqueIds: [findByName(await api.listTechniques({}), 'Baiting').id],
  priceCents: 15_000,
});

export async function startAndCompleteVisit(
  api: Api,
  visit: Visit,
  record: Partial<Input<'completeVisit'>> = {},
) {
  const { id, version } = await api.startVisit({ id: visit.id, version: visit.version });
  return api.completeVisit({ id, version, ...(await buildMinimalRecord(api)), ...record });
}
