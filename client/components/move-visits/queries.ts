import { limits } from '@nightjar/domain/limits';
import type { Visit } from '@nightjar/domain/model/visit';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { StackParams } from '@/app/routes';
import { useApiPages } from '@/hooks/useApiPages';
import { apiQueryOptions } from '@/hooks/useApiQuery';
import { useServices } from '@/hooks/useServices';

export type Scope = NonNullable<StackParams['MoveVisits']>;

const asOneQuery = (results: UseQueryResult<Visit>[]) => ({
  data: results.every(({ data }) => data) ? results.flatMap(({ data }) => data ?? []) : undefined,
  error: results.find(({ error }) => error)?.error,
  fetchStatus: results.find(({ fetchStatus }) => fetchStatus !== 'idle')?.fetchStatus ?? 'idle',
  refetch: () => Promise.all(results.map(({ refetch }) => refetch())),
});

/** The scheduled visits in scope, once all are loaded, up to as many as one move can take. */
export function useMovableVisits({ visitIds, ...range }: Scope) {
  const { api } = useServices();
  const named = useQueries({
    queries: (visitIds ?? []).map((id) => apiQueryOptions(api, 'getVisit', { id })),
    combine: asOneQuery,
  });
  const listed = useApiPages('listVisits', range, { enabled: !visitIds });
  const { hasNextPage, isFetching, isError, fetchNextPage } = listed;
  const loaded = listed.data?.length;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage, loaded]);

  const query = visitIds ? named : listed;
  const scheduled = hasNextPage
    ? undefined
    : query.data?.filter(({ status }) => status === 'scheduled');
  return { ...query, data: scheduled?.slice(0, limits.moves) };
}
