import type { Input } from '@nightjar/domain/api/calls';
import { skipToken } from '@tanstack/react-query';
import { useApiQuery } from '@/hooks/useApiQuery';

/** A report is costly and every booking makes it stale, so it refreshes only while `shown`. */
export const useReport = (range: Input<'getReport'> | undefined, shown: boolean) =>
  useApiQuery('getReport', range ?? skipToken, { subscribed: shown });
