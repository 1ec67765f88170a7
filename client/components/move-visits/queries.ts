import type { Api, Input } from '@nightjar/domain/api/calls';
import { limits } from '@nightjar/domain/limits';
import type { ProposalRequest } from '@nightjar/domain/model/move-proposal';
import type { Visit } from '@nightjar/domain/model/visit';
import { useQuery } from '@tanstack/react-query';
import type { StackParams } from '@/app/routes';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useServices } from '@/hooks/useServices';

export type MoveScope = Omit<NonNullable<StackParams['MoveVisits']>, 'step'>;

const isScheduled = ({ status }: Visit) => status === 'scheduled';

async function fetchAllPages(api: Api, filter: Input<'listVisits'>): Promise<Visit[]> {
  const { items, nextCursor } = await api.listVisits(filter);
  if (!nextCursor) return items;
  return [...items, ...(await fetchAllPages(api, { ...filter, cursor: nextCursor }))];
}

async function fetchMovableVisits(api: Api, { visitIds, ...filter }: MoveScope) {
  const visits = visitIds
    ? await Promise.all(visitIds.map((id) => api.getVisit({ id })))
    : await fetchAllPages(api, filter);
  return { items: visits.filter(isScheduled).slice(0, limits.moves) };
}

/** The scheduled visits in `scope`, up to `limits.moves`. Not cached: a stale list omits visits. */
export function useMovableVisits(scope: MoveScope) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['listVisits', scope, 'movable'],
    queryFn: () => fetchMovableVisits(api, scope),
    gcTime: 0,
    meta: { stored: false },
  });
}

/** `staleTime: 'static'` stops live updates from replacing a proposal during its review. */
export const useProposalQuery = (request: ProposalRequest) =>
  useApiQuery('proposeMoves', request, { staleTime: 'static', gcTime: 0 });
