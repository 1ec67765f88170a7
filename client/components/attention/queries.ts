import { useApiPages } from '@/hooks/useApiPages';
import { useApiQuery } from '@/hooks/useApiQuery';

/** The count is polled because `left_in_progress` items appear over time, without a live event. */
const REFETCH_INTERVAL_MS = 5 * 60_000;

export const useAttentionCount = () =>
  useApiQuery('countAttention', {}, { refetchInterval: REFETCH_INTERVAL_MS }).data;

export const useAttention = () => useApiPages('listAttention', {});
