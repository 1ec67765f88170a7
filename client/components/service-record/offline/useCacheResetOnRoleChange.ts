import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useSession } from '@/hooks/useSession';

/** Responses depend on the member's role, so data cached under a previous role is removed. */
export function useCacheResetOnRoleChange() {
  const queryClient = useQueryClient();
  const { role } = useSession().member;
  const cachedRole = useRef(role);

  useEffect(() => {
    if (cachedRole.current === role) return;
    cachedRole.current = role;
    void queryClient.resetQueries();
  }, [queryClient, role]);
}
