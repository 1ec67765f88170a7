import type { Api, CallName, Input, Output } from '@nightjar/domain/api/calls';
import type { List } from '@nightjar/domain/api/define';
import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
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

/**
 * A list that comes in pages. `data` holds all the items so far, and `loadMore` suits
 * `onEndReached`. `keepPrevious` leaves the old items in view while a new input loads.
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

  function loadMore() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }
  return { ...query, loadMore };
}
