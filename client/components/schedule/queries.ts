import type { Api } from '@nightjar/domain/api/calls';
import type { List } from '@nightjar/domain/api/define';
import type { Visit } from '@nightjar/domain/model/visit';
import { createDiary, spanOf } from '@nightjar/domain/schedule/diary';
import { addDays, datesBetween, toIso } from '@nightjar/domain/time/dates';
import { overlaps } from '@nightjar/domain/time/spans';
import { daySpan, daysSpan } from '@nightjar/domain/time/zone';
import { replaceEqualDeep, useQueries, useQuery, type QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { apiQueryOptions } from '@/hooks/useApiQuery';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { useStableList } from '@/hooks/useStableList';
import { usePendingMoves } from './moves/pending-moves';

/** From the start of `first` to the end of `last`, as the API takes a range. */
export function instantsOf(first: string, last: string, zone: string) {
  const { start, end } = daysSpan(first, last, zone);
  return { from: toIso(start), to: toIso(end) };
}

/** Matches by id, not by position, so that one move leaves every other visit the same object. */
function keepUnchanged(before: unknown, after: unknown): List<Visit> {
  const old = before as List<Visit> | undefined;
  const known = new Map(old?.items.map((visit) => [visit.id, visit]));
  const items = (after as List<Visit>).items.map((visit) =>
    replaceEqualDeep(known.get(visit.id), visit),
  );
  const same = old?.items.length === items.length && items.every((v, at) => v === old.items[at]);
  return same ? old : { items };
}

/** Every visit that touches one company-time day. All screens share this cache entry. */
export const dayVisitsQuery = (api: Api, date: string, zone: string) => ({
  ...apiQueryOptions(api, 'listVisits', instantsOf(date, date, zone)),
  structuralSharing: keepUnchanged,
});

/** Fills the cache for every day from `first` to `last` with one request. */
export async function loadDays(
  queryClient: QueryClient,
  api: Api,
  { first, last, zone }: { first: string; last: string; zone: string },
) {
  const askedAt = Date.now();
  const { items } = await api.listVisits(instantsOf(first, last, zone));
  for (const date of datesBetween(first, last)) {
    const { queryKey } = dayVisitsQuery(api, date, zone);
    if ((queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0) > askedAt) continue;
    const day = daySpan(date, zone);
    const onDay = items.filter((visit) => overlaps(spanOf(visit), day));
    queryClient.setQueryData(queryKey, { items: onDay }, { updatedAt: askedAt });
  }
  return items;
}

const firstOfMonth = (date: string) => `${date.slice(0, 7)}-01`;

/** Time off is rare, so it is cached by the month that holds `date`. */
export function timeOffQuery(api: Api, date: string, zone: string) {
  const first = firstOfMonth(date);
  const last = addDays(firstOfMonth(addDays(first, 31)), -1);
  return apiQueryOptions(api, 'listTimeOff', instantsOf(first, last, zone));
}

/** `data.items` is in order of start, and includes cancelled visits. */
export function useDayVisits(date: string) {
  return useQuery(dayVisitsQuery(useServices().api, date, useSession().company.timeZone));
}

/** A record that crosses midnight or is being moved is in several lists; the last one counts. */
function joinLists<Item extends { id: string }>(lists: readonly (List<Item> | undefined)[]) {
  const items = lists.flatMap((list) => list?.items ?? []);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

/**
 * The visits and time off from `first` to `last`, both included, or nothing while `first` is
 * blank. Until `isLoaded`, it holds only the days that have come.
 */
export function useDiary(first: string | undefined, last = first) {
  const { api } = useServices();
  const zone = useSession().company.timeZone;
  const dates = first && last && first <= last ? datesBetween(first, last) : [];
  const months = [...new Set(dates.map(firstOfMonth))];
  const days = useQueries({ queries: dates.map((date) => dayVisitsQuery(api, date, zone)) });
  const absences = useQueries({ queries: months.map((date) => timeOffQuery(api, date, zone)) });

  const visitLists = useStableList(days.map(({ data }) => data));
  const timeOffLists = useStableList(absences.map(({ data }) => data));
  const pending = usePendingMoves();
  const visits = useMemo(() => joinLists([...visitLists, ...pending]), [visitLists, pending]);
  const timeOff = useMemo(() => joinLists(timeOffLists), [timeOffLists]);
  const diary = useMemo(() => createDiary(visits, timeOff), [visits, timeOff]);

  const missingQueries = [...days, ...absences].filter(({ data }) => data === undefined);
  return {
    diary,
    visits,
    timeOff,
    isLoaded: dates.length > 0 && missingQueries.length === 0,
    missingDates: dates.filter((_, index) => !visitLists[index]),
    error: missingQueries.find(({ error }) => error)?.error ?? null,
    retry: () => missingQueries.forEach(({ refetch }) => void refetch()),
  };
}
