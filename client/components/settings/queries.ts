import type { ExportName } from '@nightjar/domain/api/owner';
import type { Identity } from '@nightjar/domain/model/account';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { toastError } from '@/components/common/toast';
import { useApiMutation } from '@/hooks/useApiMutation';
import { apiQueryOptions } from '@/hooks/useApiQuery';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/i18n/useToday';
import { shareAllExports, shareExport } from '@/services/files/share-export';

/** Shows a saved change without waiting for the refresh that follows it. */
function useShowSaved() {
  const queryClient = useQueryClient();
  const { queryKey } = apiQueryOptions(useServices().api, 'getMe', {});
  return (saved: Partial<Identity>) =>
    queryClient.setQueryData(queryKey, (identity) => identity && { ...identity, ...saved });
}

export function useUpdateMe() {
  const showSaved = useShowSaved();
  return useApiMutation('updateMe', { onSuccess: (member) => showSaved({ member }) });
}

export function useChangeCompany<
  Name extends 'updateCompany' | 'requestDeletion' | 'cancelDeletion',
>(name: Name) {
  const showSaved = useShowSaved();
  return useApiMutation(name, { onSuccess: (company) => showSaved({ company }) });
}

export function useExport() {
  const { api } = useServices();
  const today = useToday();
  return useMutation({
    mutationFn: (kind: ExportName | 'everything') =>
      kind === 'everything' ? shareAllExports(api, `nightjar-${today}`) : shareExport(api, kind),
    onError: toastError,
  });
}
