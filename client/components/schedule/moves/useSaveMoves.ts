import { spanOf } from '@nightjar/domain/schedule/diary';
import { toIso } from '@nightjar/domain/time/dates';
import { cover, overlaps } from '@nightjar/domain/time/spans';
import { dateOf, daySpan } from '@nightjar/domain/time/zone';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { invalidateTopics } from '@/hooks/invalidate-topics';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { dayVisitsQuery } from '../queries';
import { createMoveQueue } from './move-queue';
import { MOVING_KEY, type Moving } from './pending-moves';

/** Diaries show a move for as long as it is pending, so a refused one goes back by itself. */
export function useSaveMoves() {
  const { api } = useServices();
  const zone = useSession().company.timeZone;
  const queryClient = useQueryClient();
  const [send] = useState(() => createMoveQueue(api));

  return useMutation({
    mutationKey: MOVING_KEY,
    mutationFn: ({ items }: Moving) => send(items),
    onSuccess(saved, { before }) {
      const spans = [...before, ...saved].map(spanOf);
      const dates = spans.flatMap(({ start, end }) => [dateOf(start, zone), dateOf(end - 1, zone)]);
      for (const date of new Set(dates)) {
        const arrived = saved.filter((visit) => overlaps(spanOf(visit), daySpan(date, zone)));
        queryClient.setQueryData(dayVisitsQuery(api, date, zone).queryKey, (day) => {
          const others = day?.items.filter((visit) => !saved.some(({ id }) => id === visit.id));
          return (
            others && {
              items: [...others, ...arrived].sort((a, b) => spanOf(a).start - spanOf(b).start),
            }
          );
        });
      }
      const { start, end } = cover(spans);
      void invalidateTopics(queryClient, {
        topics: ['visits'],
        from: toIso(start),
        to: toIso(end),
      });
    },
    onError: () => void invalidateTopics(queryClient, { topics: ['visits', 'timeOff', 'members'] }),
  }).mutateAsync;
}
