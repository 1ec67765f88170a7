import type { Input, Output } from '@nightjar/domain/api/calls';
import { notFound } from '@nightjar/domain/api/errors';
import { isBookable, type Member } from '@nightjar/domain/model/member';
import { toIso } from '@nightjar/domain/time/dates';
import { toInstant } from '@nightjar/domain/time/zone';
import { useMemo } from 'react';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { useToday } from '@/i18n/useToday';

/** Everyone by name, deactivated members too. */
export const useMembers = () => useApiQuery('listMembers', {});

export function useMemberLookup(): (id: string | null | undefined) => Member | undefined {
  const { data } = useMembers();
  return useMemo(() => {
    const byId = new Map(data?.items.map((member) => [member.id, member]));
    return (id) => byId.get(id ?? '');
  }, [data]);
}

/** Those who have a column on the schedule. */
export function useBookableMembers(): Member[] {
  const { data } = useMembers();
  return useMemo(() => data?.items.filter(isBookable) ?? [], [data]);
}

export function useMember(id: string) {
  const { data, error, fetchStatus, refetch } = useMembers();
  const member = data?.items.find((each) => each.id === id);
  return {
    data: member,
    error: data && !member ? notFound('Member') : error,
    fetchStatus,
    refetch,
  };
}

export const useInvites = () => useApiQuery('listInvites', {});

export const useStartOfToday = () => toIso(toInstant(useToday(), 0, useSession().company.timeZone));

export const useUpcomingTimeOff = (memberId?: string) =>
  useApiQuery('listTimeOff', { from: useStartOfToday(), memberId });

/** A page with a `nextCursor` counts as true, since later pages may hold scheduled visits. */
const hasScheduledVisits = ({ items, nextCursor }: Output<'listVisits'>) =>
  nextCursor !== undefined || items.some(({ status }) => status === 'scheduled');

export function useHasUpcomingVisits(technicianId: string) {
  const filter = { technicianId, from: useStartOfToday() };
  const options = { select: hasScheduledVisits, gcTime: 0, meta: { stored: false } };
  return useApiQuery('listVisits', filter, options).data ?? false;
}

/** The check runs after a successful save, so a failed request resolves to true, not an error. */
export function useHasScheduledVisits() {
  const { api } = useServices();
  return (filter: Input<'listVisits'>) =>
    api.listVisits(filter).then(hasScheduledVisits, () => true);
}

export const useUpdateMember = () => useApiMutation('updateMember');
export const useSetWorkingHours = () => useApiMutation('setWorkingHours');
export const useCreateInvite = () => useApiMutation('createInvite');
export const useRevokeInvite = () => useApiMutation('revokeInvite');
export const useCreateTimeOff = () => useApiMutation('createTimeOff');
export const useDeleteTimeOff = () => useApiMutation('deleteTimeOff');
