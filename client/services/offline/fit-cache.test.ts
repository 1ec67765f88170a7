import { DAY, toIso } from '@nightjar/domain/time/dates';
import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CACHE_BYTES, DAYS_AHEAD, fitCache } from './fit-cache';

const now = Date.parse('2027-06-15T14:00:00Z');
const midnight = (day) => toIso(Date.parse('2027-06-15T04:00:00Z') + day * DAY);
const dayKey = (day) => ['listVisits', { from: midnight(day), to: midnight(day + 1) }];
const visit = (day, technicianId, notes = '') => ({
  id: `visit-${day}`,
  customerId: `customer-${day}`,
  technicianId,
  helperIds: [],
  notes,
});
const daysAhead = Array.from({ length: DAYS_AHEAD + 1 }, (_, day) => day);

function storeAndRestore(client) {
  const clientState = dehydrate(client, { shouldDehydrateQuery: () => true });
  const text = JSON.stringify(fitCache({ timestamp: now, buster: '', clientState }, 'me'));
  const restored = new QueryClient();
  hydrate(restored, JSON.parse(text).clientState);
  return { bytes: Buffer.byteLength(text), restored };
}

test('whatever was browsed, the cache fits and keeps the coming days with their customers', () => {
  const browsed = fc.record({
    key: fc.oneof(
      fc.uuid().map((id) => ['getCustomer', { id }]),
      fc.string({ minLength: 1 }).map((q) => ['listCustomers', { q }]),
      fc.integer({ min: -300, max: -1 }).map(dayKey),
    ),
    letter: fc.constantFrom('a', 'é', '蚁', '🐜', '"'),
    length: fc.integer({ min: 0, max: 400_000 }),
  });
  fc.assert(
    fc.property(fc.array(browsed, { minLength: 5, maxLength: 20 }), (entries) => {
      const client = new QueryClient();
      for (const day of daysAhead) {
        const long = { updatedAt: now - 9 * DAY };
        client.setQueryData(dayKey(day), { items: [visit(day, 'me')] }, long);
        client.setQueryData(
          ['getCustomer', { id: `customer-${day}` }],
          { notes: 'x'.repeat(4000) },
          long,
        );
      }
      for (const { key, letter, length } of entries) {
        client.setQueryData(
          key,
          { items: [visit(99, 'other', letter.repeat(length))] },
          { updatedAt: now },
        );
      }

      const { bytes, restored } = storeAndRestore(client);
      expect(bytes).toBeLessThanOrEqual(CACHE_BYTES);
      for (const day of daysAhead) {
        expect(restored.getQueryData(dayKey(day))).toBeDefined();
        expect(restored.getQueryData(['getCustomer', { id: `customer-${day}` }])).toBeDefined();
      }
    }),
    { numRuns: 15 },
  );
});

test('of a large team’s days, the member’s own come first and then the nearest', () => {
  const client = new QueryClient();
  for (const day of daysAhead) {
    const items = [visit(day, day === 12 ? 'me' : 'other', 'x'.repeat(CACHE_BYTES / 3.5))];
    client.setQueryData(dayKey(day), { items });
  }
  const { restored } = storeAndRestore(client);
  expect(daysAhead.filter((day) => restored.getQueryData(dayKey(day)))).toEqual([0, 1, 12]);
});

test('a list whose refresh failed comes back loaded, and stale', async () => {
  const client = new QueryClient();
  client.setQueryData(dayKey(0), { items: [] });
  const queryFn = () => Promise.reject(new Error('No signal'));
  await expect(client.query({ queryKey: dayKey(0), queryFn })).rejects.toThrow();

  expect(storeAndRestore(client).restored.getQueryState(dayKey(0))).toMatchObject({
    data: { items: [] },
    status: 'success',
    error: null,
    isInvalidated: true,
  });
});

test('a long list keeps its first pages', async () => {
  const client = new QueryClient();
  const queryKey = ['listCustomers', {}, 'pages'];
  await client.infiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => pageParam,
    initialPageParam: 1,
    getNextPageParam: (page) => page + 1,
    pages: 100,
  });

  expect(storeAndRestore(client).restored.getQueryData(queryKey)).toEqual({
    pages: [1, 2, 3, 4],
    pageParams: [1, 2, 3, 4],
  });
});

test('a paginated list of upcoming visits does not prevent saving the cache', async () => {
  const client = new QueryClient();
  client.setQueryData(dayKey(0), { items: [visit(0, 'me')] });
  await client.infiniteQuery({
    queryKey: [...dayKey(1), 'pages'],
    queryFn: () => ({ items: [visit(1, 'me')] }),
    initialPageParam: undefined,
  });

  const { restored } = storeAndRestore(client);

  expect(restored.getQueryData(dayKey(0))).toEqual({ items: [visit(0, 'me')] });
});
