import { isBookable, type Member } from '@nightjar/domain/model/member';
import { useMemo } from 'react';
import { useApiQuery } from '@/hooks/useApiQuery';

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
