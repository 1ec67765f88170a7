import { useApiPages } from '@/hooks/useApiPages';
import { useApiQuery } from '@/hooks/useApiQuery';

/** A visit is left in progress by time passing, which no live hint announces. */
const RECOUNT_MS = 5 * 60_000;

export const useAttentionCount = () =>
  useApiQuery('countAttention', {}, { refetchInterval: RECOUNT_MS }).data;

export const useAttention = () => useApiPages('listAttention', {});
