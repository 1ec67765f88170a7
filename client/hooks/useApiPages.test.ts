import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';
import { beforeEach, expect, test } from 'vitest';
import { apiPagesOptions, loadNextPage } from './useApiPages';

let observer;
let requestedCursors;

beforeEach(async () => {
  requestedCursors = [];
  async function listCustomers({ cursor = 0 }) {
    requestedCursors.push(cursor);
    return { items: [], nextCursor: cursor + 1 };
  }
  const options = apiPagesOptions({ listCustomers }, 'listCustomers', {});
  observer = new InfiniteQueryObserver(new QueryClient(), options);
  await observer.refetch();
});

test('a page requested during a refetch loads after the refetch', async () => {
  observer.subscribe(() => {});
  void observer.refetch({ cancelRefetch: false });
  await loadNextPage(observer.getCurrentResult());
  expect(requestedCursors).toEqual([0, 0, 1]);
});

test('concurrent calls load one page', async () => {
  const query = observer.getCurrentResult();
  await Promise.all([loadNextPage(query), loadNextPage(query)]);
  expect(requestedCursors).toEqual([0, 1]);
});
