import { skipToken } from '@tanstack/react-query';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useApiPages } from '@/hooks/useApiPages';
import { useApiQuery } from '@/hooks/useApiQuery';

/** While a new search loads, the last one's customers stay and `isPlaceholderData` is on. */
export const useCustomers = ({ q, archived }: { q?: string; archived?: boolean } = {}) =>
  useApiPages(
    'listCustomers',
    { q: q || undefined, archived: archived || undefined },
    { keepPrevious: true },
  );

export const useCustomer = (id: string | null | undefined) =>
  useApiQuery('getCustomer', id ? { id } : skipToken);

export const useCustomerVisits = (id: string, upcoming?: boolean) =>
  useApiPages('listCustomerHistory', { id, upcoming });

export const useCreateCustomer = () => useApiMutation('createCustomer');
export const useUpdateCustomer = () => useApiMutation('updateCustomer');
export const useDeleteCustomer = () => useApiMutation('deleteCustomer');
export const useCreateSite = () => useApiMutation('createSite');
export const useUpdateSite = () => useApiMutation('updateSite');
export const useDeleteSite = () => useApiMutation('deleteSite');
