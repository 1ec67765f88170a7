import type { List } from '@nightjar/domain/api/define';
import type { VisitDetail } from '@nightjar/domain/model/record';
import type { Visit } from '@nightjar/domain/model/visit';
import type { QueryClient, QueryFilters } from '@tanstack/react-query';
import { invalidateTopics } from '@/hooks/invalidate-topics';

/** Excludes infinite queries, whose data is an array of pages and has no `items`. */
const visitListFilter: QueryFilters = {
  queryKey: ['listVisits'],
  predicate: ({ queryType }) => queryType !== 'infinite',
};

/** Returns the copy with the highest version; the first of them on a tie. */
export const findNewestCopy = (copies: readonly (Visit | null | undefined)[]) =>
  copies.reduce<Visit | undefined>(
    (newest, copy) => (copy && copy.version > (newest?.version ?? -1) ? copy : newest),
    undefined,
  );

export const findListedCopies = (queryClient: QueryClient, id: string) =>
  queryClient
    .getQueriesData<List<Visit>>(visitListFilter)
    .flatMap(([, list]) => list?.items.find((visit) => visit.id === id) ?? []);

/** Writes `saved` to the cache at once, because the connection may drop before a refetch. */
export function cacheSavedVisit(queryClient: QueryClient, saved: VisitDetail) {
  const isOlder = ({ id, version }: Visit) => id === saved.id && version < saved.version;
  queryClient.setQueryData<VisitDetail>(['getVisit', { id: saved.id }], (cached) =>
    !cached || isOlder(cached) ? saved : undefined,
  );
  queryClient.setQueriesData<List<Visit>>(visitListFilter, (list) =>
    list?.items.some(isOlder)
      ? { ...list, items: list.items.map((visit) => (isOlder(visit) ? saved : visit)) }
      : undefined,
  );
  void invalidateTopics(queryClient, { topics: ['visits'] });
}
