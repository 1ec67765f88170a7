import { useTransition } from 'react';

/** Props for a list whose spinner shows during a pull only, not during a background refetch. */
export function usePullToRefresh(refetch: () => Promise<unknown>) {
  const [refreshing, startTransition] = useTransition();
  const onRefresh = () =>
    startTransition(async () => {
      await refetch();
    });
  return { refreshing, onRefresh };
}
