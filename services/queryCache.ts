import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import superjson from 'superjson';

/**
 * A cache saved under another format version is discarded. Saved data is not parsed again, so a
 * change of its shape needs a migration in `deserialize`.
 */
const CACHE_FORMAT_VERSION = '1.0.0';

/** Query options that keep the data on the phone, without expiry, until sign-out. */
export const savedQueryOptions = { meta: { isSaved: true }, gcTime: Infinity };

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // react-query would otherwise pause offline work and run it on reconnection.
      queries: { networkMode: 'always', retry: false },
      // The variables of a mutation can hold a password, so they are dropped with its screen.
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
      hydrate: { queries: savedQueryOptions },
    },
  });
}

export function createCachePersistence(): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'sunup.queryCache',
      // A delayed write would be lost if the app closed right after a change.
      throttleTime: 0,
      // superjson restores Date values.
      serialize: superjson.stringify,
      deserialize: superjson.parse,
    }),
    maxAge: Infinity,
    buster: CACHE_FORMAT_VERSION,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.isSaved === true && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}
