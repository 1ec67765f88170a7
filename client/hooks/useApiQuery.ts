import type { Api, CallName, Input, Output } from '@nightjar/domain/api/calls';
import {
  queryOptions,
  skipToken,
  useQuery,
  type SkipToken,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useServices } from './useServices';

export type ApiQueryOptions<Name extends CallName, Data = Output<Name>> = Omit<
  UseQueryOptions<Output<Name>, Error, Data>,
  'queryKey' | 'queryFn'
>;

/** A call's key and fetcher, for `useQueries`, `prefetchQuery` and `setQueryData`. */
export function apiQueryOptions<Name extends CallName>(
  api: Api,
  name: Name,
  input: Input<Name> | SkipToken,
) {
  return queryOptions<Output<Name>>(
    typeof input === 'symbol'
      ? { queryKey: [name], queryFn: skipToken }
      : { queryKey: [name, input], queryFn: () => api[name](input) },
  );
}

/** Pass `skipToken` while the input is not known. After a failed refresh, `data` is still there. */
export function useApiQuery<Name extends CallName, Data = Output<Name>>(
  name: Name,
  input: Input<Name> | SkipToken,
  options?: ApiQueryOptions<Name, Data>,
) {
  const { queryKey, queryFn } = apiQueryOptions(useServices().api, name, input);
  return useQuery<Output<Name>, Error, Data>({ queryKey, queryFn, ...options });
}
