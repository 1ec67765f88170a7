import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { isRefusal } from '@/services/errors';
import { storedCalls } from '@/services/offline/stored-cache';

/** Saves and live hints mark data stale at once; this only bounds a hint that was lost. */
const STALE_AFTER_MS = 30_000;

export function createQueryClient() {
  /** Such a refusal means that the member's role or the company's plan has changed. */
  function onError(error: Error) {
    if (!isRefusal(error, 'company_expired', 'forbidden')) return;
    void queryClient.invalidateQueries({ queryKey: ['getMe'] });
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError: (error, { queryKey }) => queryKey[0] !== 'getMe' && onError(error),
    }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      // One try, even when offline: a screen shows Retry within a single time-out.
      queries: { retry: false, networkMode: 'offlineFirst', staleTime: STALE_AFTER_MS },
      mutations: { networkMode: 'always' },
    },
  });
  // What is dropped from memory is dropped from the device too.
  for (const name of storedCalls) queryClient.setQueryDefaults([name], { gcTime: Infinity });
  return queryClient;
}
