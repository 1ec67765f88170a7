import type { CleanInput, Input, Output } from '@nightjar/domain/api/calls';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useApiQuery } from '@/hooks/useApiQuery';

interface Filter {
  withRetired?: boolean;
}

export const usePests = (filter: Filter = {}) => useApiQuery('listPests', filter);
export const useProducts = (filter: Filter = {}) => useApiQuery('listProducts', filter);
export const useTechniques = (filter: Filter = {}) => useApiQuery('listTechniques', filter);
export const useServiceTypes = (filter: Filter = {}) => useApiQuery('listServiceTypes', filter);

/** The word that each catalog's calls are named by. */
const nouns = {
  pests: 'Pest',
  products: 'Product',
  techniques: 'Technique',
  serviceTypes: 'ServiceType',
} as const;

export type Catalog = keyof typeof nouns;
export const catalogs = Object.keys(nouns) as Catalog[];

type Noun = (typeof nouns)[Catalog];
export type Entry = Output<`update${Noun}`>;
export type EntryValues = CleanInput<`create${Noun}`>;
export type EntryDraft = Input<`create${Noun}`>;

export const useWholeCatalog = (catalog: Catalog) =>
  useApiQuery(`list${nouns[catalog]}s`, { withRetired: true });
export const useCreateEntry = (catalog: Catalog) => useApiMutation(`create${nouns[catalog]}`);
export const useUpdateEntry = (catalog: Catalog) => useApiMutation(`update${nouns[catalog]}`);
