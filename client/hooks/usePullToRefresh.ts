import { useState } from 'react';

/** Props for a list whose spinner shows during a pull only, not during a background refetch. */
export function usePullToRefresh(refetch: () => Promise<unknown>) {
  // Not `useTransition`: a pending async action delays every other transition in the app,
  // including the schedule's viewport updates.
  const [refreshing, setRefreshing] = useState(false);

  function refreshList() {
    setRefreshing(true);
    void refetch().finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh: refreshList };
}
