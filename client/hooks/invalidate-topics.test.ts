import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { invalidateTopics } from './invalidate-topics';

const day = (date) => ({ from: `2027-06-${date}T04:00:00Z`, to: `2027-06-${date + 1}T04:00:00Z` });

const keys = {
  monday: ['listVisits', day(14)],
  tuesday: ['listVisits', day(15)],
  wednesday: ['listVisits', day(16)],
  fromMonday: ['listVisits', { from: day(14).from }],
  customer: ['getCustomer', { id: '1' }],
  customers: ['listCustomers', {}, 'pages'],
  notACall: ['pushPermission'],
};

async function staleAfter(hint) {
  const client = new QueryClient();
  Object.values(keys).forEach((key) => client.setQueryData(key, {}));
  await invalidateTopics(client, hint);
  return Object.keys(keys).filter((name) => client.getQueryState(keys[name]).isInvalidated);
}

test('a hint touches only the queries on its topics', async () => {
  expect(await staleAfter({ topics: ['customers'] })).toEqual(['customer', 'customers']);
});

test('a hint with a range spares the days beside it', async () => {
  expect(await staleAfter({ topics: ['visits'], ...day(15) })).toEqual([
    'tuesday',
    'fromMonday',
    'customer',
  ]);
});

test('a first load that began before the change is not trusted', async () => {
  const client = new QueryClient();
  const answers = ['before', 'after'];
  const observer = new QueryObserver(client, {
    queryKey: keys.tuesday,
    queryFn: async () => answers.shift(),
  });
  observer.subscribe(() => {});
  await invalidateTopics(client, { topics: ['visits'] });
  await expect.poll(() => observer.getCurrentResult().data).toBe('after');
});
