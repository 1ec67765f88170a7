import type { CallName } from '@nightjar/domain/api/calls';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { isRefusal } from '../errors';
import { fitCache } from './fit-cache';

const KEY = 'nightjar.cache';

/** Raise this when a stored answer changes shape; the cache then starts afresh. */
const FORMAT = 1;

/** The calls whose answers can be read with no network. */
export const storedCalls: readonly CallName[] = [
  'listMembers',
  'listPests',
  'listProducts',
  'listTechniques',
  'listServiceTypes',
  'listVisits',
  'listTimeOff',
  'getVisit',
  'listCustomers',
  'getCustomer',
  'listCustomerHistory',
];

/** A failed refresh keeps its data, unless the member may no longer see it. */
const shouldDehydrateQuery = ({ queryKey: [name], state, meta }: Query) =>
  storedCalls.some((stored) => stored === name) &&
  meta?.stored !== false &&
  state.data !== undefined &&
  !isRefusal(state.error, 'not_found', 'forbidden');

export const wipeStoredCache = () => AsyncStorage.removeItem(KEY);

export function storedCacheOptions(
  memberId: string,
  isSignedIn: () => boolean,
): PersistQueryClientProviderProps['persistOptions'] {
  const persister = createAsyncStoragePersister({
    key: KEY,
    serialize: (client) => JSON.stringify(fitCache(client, memberId)),
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      // Saves are throttled, so one can fall due after sign-out has wiped the cache.
      setItem: (key, value) => isSignedIn() && AsyncStorage.setItem(key, value),
      removeItem: wipeStoredCache,
    },
  });
  return {
    persister,
    buster: `${FORMAT}.${memberId}`,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery },
  };
}
