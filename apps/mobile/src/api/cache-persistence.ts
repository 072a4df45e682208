import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import type { AccountStorage } from './account-storage';
import { CACHE_LIFETIME_MS } from './query-client';

// Android cannot read back an AsyncStorage value above about 2 MB, and a character can take three bytes.
const MAX_PERSISTED_CHARACTER_COUNT = 600_000;

/** Keeps the most recently fetched queries that fit the size limit. */
function serializeCache(cache: PersistedClient): string {
  let characterCount = 0;
  const queries = [...cache.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map((query) => ({ ...query, state: { ...query.state, status: 'success', error: null, isInvalidated: true } }))
    .filter((query) => {
      const length = JSON.stringify(query).length;
      if (characterCount + length > MAX_PERSISTED_CHARACTER_COUNT) return false;
      characterCount += length;
      return true;
    });
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

export function createPersistOptions(storage: AccountStorage): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({ storage, key: 'query-cache', serialize: serializeCache }),
    maxAge: CACHE_LIFETIME_MS,
    // Another app version may expect other response shapes.
    buster: Constants.expoConfig?.version,
    // The default omits a query whose last refetch failed, which would empty the cache while offline.
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  };
}
