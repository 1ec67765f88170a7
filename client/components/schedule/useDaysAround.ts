import { addDays, datesBetween } from '@nightjar/domain/time/dates';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTeamDays } from '@/components/booking/queries';
import { useServices } from '@/hooks/useServices';
import { dayVisitsQuery, timeOffQuery } from './queries';
import type { Period } from './usePeriod';

/**
 * The week in view and a day on either side, for the strip's counts, the check of a drop, and a
 * step to the next day. They wait for what is on screen, as do the next and previous weeks.
 */
export function useDaysAround({ view, weekStart, weekEnd }: Period, isShown: boolean) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const days = useTeamDays(isShown ? addDays(weekStart, -1) : undefined, addDays(weekEnd, 1));
  const { zone, isLoaded } = days;

  useEffect(() => {
    if (view === 'day' || !isLoaded) return;
    const next = datesBetween(addDays(weekEnd, 1), addDays(weekEnd, 7));
    const unlessKnown = { staleTime: Infinity };
    for (const date of [...next, ...next.map((day) => addDays(day, -14))]) {
      void queryClient.prefetchQuery({ ...dayVisitsQuery(api, date, zone), ...unlessKnown });
      void queryClient.prefetchQuery({ ...timeOffQuery(api, date, zone), ...unlessKnown });
    }
  }, [api, queryClient, view, weekEnd, zone, isLoaded]);

  return days;
}
