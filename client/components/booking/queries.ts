import type { Input } from '@nightjar/domain/api/calls';
import type { Member } from '@nightjar/domain/model/member';
import { keepPreviousData, skipToken } from '@tanstack/react-query';
import { useDiary } from '@/components/schedule/queries';
import { useMembers } from '@/components/team/queries';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useNow } from '@/hooks/useNow';
import { useSession } from '@/hooks/useSession';

const NOBODY: Member[] = [];

/** All that the checks and suggestions need to know about some days. */
export function useTeamDays(first: string | undefined, last = first) {
  const days = useDiary(first, last);
  const members = useMembers().data?.items ?? NOBODY;
  return { ...days, members, zone: useSession().company.timeZone, now: useNow() };
}
export type TeamDays = ReturnType<typeof useTeamDays>;

const byId = (id?: string | null) => (id ? { id } : skipToken);

export const useSourceVisit = (id?: string) => useApiQuery('getVisit', byId(id), { staleTime: 0 });

export const useSeries = (id?: string | null) => useApiQuery('getSeries', byId(id));

export const usePlans = (customerId?: string) =>
  useApiQuery('listSeries', customerId ? { customerId } : skipToken);

/** Openings go out of date with the clock, so none is kept once it is off the screen. */
export const useOpenings = (input: Input<'listOpenings'> | null) =>
  useApiQuery('listOpenings', input ?? skipToken, { gcTime: 0, placeholderData: keepPreviousData });
