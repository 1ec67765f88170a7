import { statusAt } from '@nightjar/domain/plan';
import { useEffect } from 'react';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useNow } from '@/hooks/useNow';
import { useSession } from '@/hooks/useSession';
import { useAppDispatch } from '@/store/hooks';
import { identityChanged } from '@/store/session';

/** Keeps the session's member and company as the server has them. */
export function useFreshIdentity() {
  const dispatch = useAppDispatch();
  const { data, isFetchedAfterMount, refetch } = useApiQuery('getMe', {}, { staleTime: 0 });
  useEffect(() => {
    if (data && isFetchedAfterMount) dispatch(identityChanged(data));
  }, [data, isFetchedAfterMount, dispatch]);

  // The device's clock only says when to ask; the server decides whether the plan has run out.
  const { company } = useSession();
  const now = useNow();
  useEffect(() => {
    if (statusAt(company, now) !== company.subStatus) void refetch();
  }, [company, now, refetch]);
}
