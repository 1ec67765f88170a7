import type { PaidTerm } from '@nightjar/domain/model/company';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { invalidateTopics } from '@/hooks/invalidate-topics';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useServices } from '@/hooks/useServices';

export const usePlan = () => useApiQuery('getPlan', {});

/** The company is read again after each of these, as it is on every return to the app. */
export function useBilling() {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const onSuccess = () => invalidateTopics(queryClient, { topics: ['company'] });

  async function checkOut(term: PaidTerm) {
    await billing.startCheckout(term);
    return billing.getStatus();
  }

  return {
    checkout: useMutation({ mutationFn: checkOut, onSuccess }),
    restore: useMutation({ mutationFn: billing.restore, onSuccess }),
  };
}
