import type { List } from '@nightjar/domain/api/define';
import type { VisitDetail } from '@nightjar/domain/model/record';
import type { Visit } from '@nightjar/domain/model/visit';
import type { QueryClient } from '@tanstack/react-query';
import { invalidateTopics } from '@/hooks/invalidate-topics';

const lists = { queryKey: ['listVisits'] };

/** Among equal versions, the one given first. */
export const newestOf = (copies: readonly (Visit | null | undefined)[]) =>
  copies.reduce<Visit | undefined>(
    (newest, copy) => (copy && copy.version > (newest?.version ?? -1) ? copy : newest),
    undefined,
  );

export const listedCopies = (queryClient: QueryClient, id: string) =>
  queryClient
    .getQueriesData<List<Visit>>(lists)
    .map(([, list]) => list?.items.find((visit) => visit.id === id));

/** Shows the server's answer at once, since the signal may be gone again before a refresh. */
export function showSavedVisit(queryClient: QueryClient, saved: VisitDetail) {
  const isOlder = ({ id, version }: Visit) => id === saved.id && version < saved.version;
  queryClient.setQueryData<VisitDetail>(['getVisit', { id: saved.id }], (held) =>
    !held || isOlder(held) ? saved : undefined,
  );
  queryClient.setQueriesData<List<Visit>>(lists, (list) =>
    list?.items.some(isOlder)
      ? { ...list, items: list.items.map((visit) => (isOlder(visit) ? saved : visit)) }
      : undefined,
  );
  void invalidateTopics(queryClient, { topics: ['visits'] });
}
