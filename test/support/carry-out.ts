import assert from 'node:assert/strict';
import type { Api, Input } from '@nightjar/domain/api/calls';
import type { Visit } from '@nightjar/domain/model/visit';

export function named<Entry extends { name: string }>({ items }: { items: Entry[] }, name: string) {
  return items.find((entry) => entry.name === name) ?? assert.fail(`Nothing is called ${name}`);
}

/** Cockroaches, baited for 150. */
export const plainRecord = async (api: Api) => ({
  pests: [{ pestId: named(await api.listPests({}), 'Cockroach').id }],
  techniqueIds: [named(await api.listTechniques({}), 'Baiting').id],
  priceCents: 15_000,
});

/** Starts a visit and completes it. */
export async function carryOut(
  api: Api,
  visit: Visit,
  record: Partial<Input<'completeVisit'>> = {},
) {
  const { id, version } = await api.startVisit({ id: visit.id, version: visit.version });
  return api.completeVisit({ id, version, ...(await plainRecord(api)), ...record });
}
