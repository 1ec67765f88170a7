import { expect, test, vi } from 'vitest';
import { createPersistentMap } from './persistent-map';

function createFixture() {
  const items = new Map();
  const storage = {
    getAllKeys: vi.fn(async () => [...items.keys()]),
    getItem: vi.fn(async (key) => items.get(key) ?? null),
    setItem: vi.fn(async (key, json) => void items.set(key, json)),
    removeItem: vi.fn(async (key) => void items.delete(key)),
  };
  const openMap = (keyPrefix = 'ana.') => createPersistentMap(storage, keyPrefix, () => {});
  return { storage, openMap };
}

test('a value is written even if storage cannot be read', async () => {
  const { storage, openMap } = createFixture();
  storage.getAllKeys.mockRejectedValueOnce(new Error('Database is locked'));

  await openMap().set('first', 'Ants');

  expect(await openMap().load()).toEqual(['Ants']);
});

test('a failed read returns the last known values', async () => {
  const { storage, openMap } = createFixture();
  const map = openMap();
  await map.set('first', 'Ants');

  storage.getAllKeys.mockRejectedValue(new Error('Database is locked'));
  storage.getItem.mockRejectedValue(new Error('Database is locked'));

  expect(await map.load()).toEqual(['Ants']);
});

test('one unreadable entry does not hide the others', async () => {
  const { storage, openMap } = createFixture();
  await openMap().set('first', 'Ants');
  await openMap().set('second', 'Wasps');

  storage.getItem.mockRejectedValueOnce(new Error('Row too big'));

  expect(await openMap().load()).toEqual(['Wasps']);
});

test('a failed delete is retried on the next update', async () => {
  const { storage, openMap } = createFixture();
  const map = openMap();
  await map.set('first', 'Ants');
  storage.removeItem.mockRejectedValueOnce(new Error('Database is locked'));
  await map.set('first', null);

  await map.load();

  expect(await openMap().load()).toEqual([]);
});

test('entries under another key prefix are not returned', async () => {
  const { openMap } = createFixture();
  await openMap('ana.').set('first', 'Ants');

  expect(await openMap('ben.').load()).toEqual([]);
});
