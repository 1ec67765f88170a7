import type { Api } from '@nightjar/domain/api/calls';
import type { Visit } from '@nightjar/domain/model/visit';
import { crewOf, spanOf } from '@nightjar/domain/schedule/diary';
import { datesBetween, HOUR, toIso } from '@nightjar/domain/time/dates';
import { overlaps } from '@nightjar/domain/time/spans';
import { daySpan, daysSpan } from '@nightjar/domain/time/zone';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { dayVisitsQuery } from '@/components/schedule/queries';
import { apiPagesOptions } from '@/hooks/useApiPages';
import { apiQueryOptions } from '@/hooks/useApiQuery';
import { PAGES_KEPT } from '@/services/offline/fit-cache';

export interface Days {
  first: string;
  last: string;
  zone: string;
}

/** Every change to any visit makes all customers stale, which is no reason to load them all. */
export const CUSTOMERS_GOOD_FOR = 6 * HOUR;

export function ownVisitsFilter({ first, last, zone }: Days, technicianId: string) {
  const { start, end } = daysSpan(first, last, zone);
  return { from: toIso(start), to: toIso(end), technicianId };
}

/** A day of the office's holds the whole team, so it loads only when the member's part changed. */
export async function loadOwnDays(
  queryClient: QueryClient,
  api: Api,
  days: Days,
  memberId: string,
) {
  const { items } = await api.listVisits(ownVisitsFilter(days, memberId));
  const isOwn = (visit: Visit) => crewOf(visit).includes(memberId);

  for (const date of datesBetween(days.first, days.last)) {
    const query = dayVisitsQuery(api, date, days.zone);
    const held = queryClient.getQueryData(query.queryKey)?.items.filter(isOwn) ?? [];
    const fresh = items.filter((visit) => overlaps(spanOf(visit), daySpan(date, days.zone)));
    if (JSON.stringify(held) === JSON.stringify(fresh)) continue;
    await queryClient.query({ ...query, staleTime: 0 });
  }
  return items;
}

/** One request at a time, to leave a weak connection free for what the member is doing. */
export async function loadCustomers(
  queryClient: QueryClient,
  api: Api,
  ids: readonly string[],
  signal: AbortSignal,
) {
  const isDue = ({ queryKey }: { queryKey: QueryKey }) =>
    !signal.aborted &&
    Date.now() - (queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0) >= CUSTOMERS_GOOD_FOR;

  await queryClient.infiniteQuery({
    ...apiPagesOptions(api, 'listCustomers', {}),
    pages: PAGES_KEPT,
  });
  for (const id of ids) {
    const customer = apiQueryOptions(api, 'getCustomer', { id });
    if (isDue(customer)) await queryClient.query(customer);
    const history = apiPagesOptions(api, 'listCustomerHistory', { id });
    if (isDue(history)) await queryClient.infiniteQuery(history);
  }
  return ids.length;
}
