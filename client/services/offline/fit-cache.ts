import type { CallName, Input } from '@nightjar/domain/api/calls';
import type { List } from '@nightjar/domain/api/define';
import type { Visit } from '@nightjar/domain/model/visit';
import { crewOf } from '@nightjar/domain/schedule/diary';
import { DAY } from '@nightjar/domain/time/dates';
import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

export const DAYS_AHEAD = 14;

/** Android cannot read back a stored value of about 2 MB. */
export const CACHE_BYTES = 1_500_000;

/** A restored list refreshes page by page, so a long one would be slow as well as large. */
export const PAGES_KEPT = 4;

type StoredQuery = PersistedClient['clientState']['queries'][number];

function firstPages({ state, queryType }: StoredQuery) {
  if (queryType !== 'infinite') return state.data;
  const { pages, pageParams } = state.data as InfiniteData<unknown>;
  return { pages: pages.slice(0, PAGES_KEPT), pageParams: pageParams.slice(0, PAGES_KEPT) };
}

/** A query comes back as loaded but stale, even if its last refresh failed. */
const asLoaded = (query: StoredQuery): StoredQuery => ({
  ...query,
  state: {
    ...query.state,
    data: firstPages(query),
    status: 'success',
    isInvalidated: true,
    error: null,
    fetchFailureReason: null,
    fetchMeta: null,
  },
});

/** Milliseconds until an unpaginated visit list starts; null outside the `DAYS_AHEAD` window. */
function getTimeUntilStart({ queryKey: [name, input], queryType }: StoredQuery, now: number) {
  if (name !== 'listVisits' || queryType === 'infinite') return null;
  const { from = '', to = '' } = input as Input<'listVisits'>;
  const msUntilStart = Date.parse(from) - now;
  return Date.parse(to) > now && msUntilStart < (DAYS_AHEAD + 1) * DAY ? msUntilStart : null;
}

function sortByPriority(queries: StoredQuery[], memberId: string, now: number) {
  const getOwnUpcomingVisits = (query: StoredQuery) =>
    getTimeUntilStart(query, now) === null
      ? []
      : (query.state.data as List<Visit>).items.filter((visit) => crewOf(visit).includes(memberId));
  const ownIds = new Set(
    queries.flatMap(getOwnUpcomingVisits).flatMap(({ id, customerId }) => [id, customerId]),
  );

  function getTier(query: StoredQuery) {
    const [name, { id = '', q } = {}] = query.queryKey as [CallName, { id?: string; q?: string }?];
    const tiers = [
      ['listMembers', 'listPests', 'listProducts', 'listTechniques'].includes(name),
      getOwnUpcomingVisits(query).length > 0,
      ownIds.has(id) && (name === 'getVisit' || name === 'getCustomer'),
      name === 'listTimeOff' || (name === 'listCustomers' && !q),
      getTimeUntilStart(query, now) !== null,
      ownIds.has(id),
      true,
    ];
    return tiers.indexOf(true);
  }

  const getAgeMs = (query: StoredQuery) => now - query.state.dataUpdatedAt;
  return queries
    .map((query) => ({
      query,
      tier: getTier(query),
      distanceMs: getTimeUntilStart(query, now) ?? getAgeMs(query),
    }))
    .sort((a, b) => a.tier - b.tier || a.distanceMs - b.distanceMs)
    .map(({ query }) => query);
}

const bytesOf = (value: unknown) => new TextEncoder().encode(JSON.stringify(value)).length;

/** Data is never changed in place, and most of it is the same from one save to the next. */
const measured = new WeakMap<object, number>();

function sizeOf(query: StoredQuery) {
  const data = query.state.data as object;
  const dataBytes = measured.get(data) ?? bytesOf(firstPages(query));
  measured.set(data, dataBytes);
  return dataBytes + bytesOf({ ...query, state: { ...asLoaded(query).state, data: null } });
}

/** The part of the cache that fits in one stored value, leaving out what is needed least. */
export function fitCache(client: PersistedClient, memberId: string): PersistedClient {
  const queries: StoredQuery[] = [];
  const fitted = { ...client, clientState: { mutations: [], queries } };
  let room = CACHE_BYTES - bytesOf(fitted);
  for (const query of sortByPriority(client.clientState.queries, memberId, client.timestamp)) {
    const size = sizeOf(query);
    if (size > room) continue;
    room -= size;
    queries.push(asLoaded(query));
  }
  return fitted;
}
