import { QueryClient } from '@tanstack/react-query';
import { beforeEach, expect, test } from 'vitest';
import { cacheSavedVisit, findListedCopies } from './visit-cache';

const DAY_KEY = ['listVisits', {}];
const visit = { id: 'visit-1', version: 2 };
let queryClient;

beforeEach(async () => {
  queryClient = new QueryClient();
  queryClient.setQueryData(DAY_KEY, { items: [visit] });
  await queryClient.infiniteQuery({
    queryKey: ['listVisits', {}, 'pages'],
    queryFn: () => ({ items: [visit] }),
    initialPageParam: undefined,
  });
});

test('a listed visit is found while a paginated list is cached too', () => {
  expect(findListedCopies(queryClient, visit.id)).toEqual([visit]);
});

test('a saved visit replaces an older copy in a list', () => {
  cacheSavedVisit(queryClient, { ...visit, version: 3 });

  expect(queryClient.getQueryData(DAY_KEY).items).toMatchObject([{ version: 3 }]);
});

test('a replayed response does not replace a newer copy', () => {
  cacheSavedVisit(queryClient, { ...visit, version: 1 });

  expect(queryClient.getQueryData(DAY_KEY).items).toMatchObject([{ version: 2 }]);
});
