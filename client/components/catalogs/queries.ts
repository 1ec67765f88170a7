import { useApiQuery } from '@/hooks/useApiQuery';

interface Filter {
  withRetired?: boolean;
}

export const usePests = (filter: Filter = {}) => useApiQuery('listPests', filter);
export const useProducts = (filter: Filter = {}) => useApiQuery('listProducts', filter);
export const useTechniques = (filter: Filter = {}) => useApiQuery('listTechniques', filter);
export const useServiceTypes = (filter: Filter = {}) => useApiQuery('listServiceTypes', filter);
