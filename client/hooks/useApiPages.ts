import type { Api, CallName, Input, Output } from '@nightjar/domain/api/calls';
import type { List } from '@nightjar/domain/api/define';
import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type InfiniteQueryObserverResult,
} from '@tanstack/react-query';
import { useServices } from './useServices';

type ListName = { [Name in CallName]: Output<Name> extends List<unknown> ? Name : never }[CallName];
type ItemOf<Name extends ListName> = Output<Name> extends List<infer Item> ? Item : never;

const joinPages = <Item>({ pages }: InfiniteData<List<Item>>) =>
  pages.flatMap(({ items }) => items);

export const apiPagesOptions = <Name extends ListName>(api: Api, name: Name, input: Input<Name>) =>
  infiniteQueryOptions({
    queryKey: [name, input, 'pages'],
    queryFn: ({ pageParam }) =>
      api[name]({ ...input, cursor: pageParam }) as Promise<List<ItemOf<Name>>>,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });

/** A list fires `onEndReached` only once, so a call during a refetch waits for it to finish. */
export async function loadNextPage(query: InfiniteQueryObserverResult) {
  if (!query.hasNextPage || query.isFetchingNextPage) return;
  // With `cancelRefetch: false`, a call joins the request in flight instead of starting one.
  if (query.isFetching) await query.refetch({ cancelRefetch: false });
  await query.fetchNextPage({ cancelRefetch: false });
}

/**
 * A paginated list. `data` holds the items of all loaded pages, and `loadMore` is the handler for
 * `onEndReached`. `keepPrevious` keeps the previous `data` while a new `input` loads.
 */
export function useApiPages<Name extends ListName>(
  name: Name,
  input: Input<Name>,
  { enabled = true, keepPrevious = false } = {},
) {
  const { api } = useServices();
  const query = useInfiniteQuery({
    ...apiPagesOptions(api, name, input),
    select: joinPages<ItemOf<Name>>,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    enabled,
  });

  return { ...query, loadMore: () => void loadNextPage(query) };
}
