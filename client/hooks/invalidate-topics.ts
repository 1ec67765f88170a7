import { calls, type CallName, type Input } from '@nightjar/domain/api/calls';
import type { Call } from '@nightjar/domain/api/define';
import type { Hint } from '@nightjar/domain/api/live';
import { noop, type Query, type QueryClient } from '@tanstack/react-query';

const endsBy = (end?: string, start?: string) =>
  end !== undefined && start !== undefined && Date.parse(end) <= Date.parse(start);

function isTouched({ queryKey: [name, input = {}] }: Query, hint: Hint) {
  const call = calls[name as CallName] as Call | undefined;
  if (!call?.topics.some((topic) => hint.topics.includes(topic))) return false;
  if (name !== 'listVisits') return true;
  const { from, to } = input as Input<'listVisits'>;
  return !endsBy(to, hint.from) && !endsBy(hint.to, from);
}

/** Marks stale every query that depends on the hint's topics, and refreshes those on screen. */
export function invalidateTopics(queryClient: QueryClient, hint: Hint) {
  const predicate = (query: Query) => isTouched(query, hint);

  // A load under way may predate the change. React Query restarts only the refresh of a query on
  // screen, and would take any other's answer for fresh.
  for (const query of queryClient.getQueryCache().findAll({ predicate, fetchStatus: 'fetching' })) {
    if (query.isActive() && query.state.data !== undefined) continue;
    const again = () =>
      queryClient.invalidateQueries(
        { queryKey: query.queryKey, exact: true },
        { cancelRefetch: false },
      );
    query.promise?.then(again, noop);
  }

  return queryClient.invalidateQueries({ predicate });
}
