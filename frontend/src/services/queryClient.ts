import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { getFailure } from '../utils/getFailure';
import { createUserStorage } from './userStorage';

/** Android cannot read an AsyncStorage value over 2 MB, and a character takes up to 3 bytes. */
const MAX_PERSISTED_LENGTH = 600_000;

/** Pass as a query's `meta` to keep its last data on the device for offline use and fast starts. */
export const PERSISTED_QUERY = { isPersisted: true };

export function createQueryClient(signOut: () => Promise<void>): QueryClient {
  const onError = (error: unknown): void => {
    if (getFailure(error).code === 'signedOut') {
      void signOut();
    }
  };
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      queries: {
        // Offline, a request fails at once with `offline`, and the reconnect refetches it.
        networkMode: 'always',
        refetchOnReconnect: true,
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount < 1 && getFailure(error).code === 'serverUnreachable',
      },
      // Nothing typed offline is queued or sent later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Keeps the most recently updated queries that fit, each as its last successful state. */
function serializeCache(client: PersistedClient): string {
  let length = 0;
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .filter((query) => {
      const queryLength = JSON.stringify(query).length;
      const isFitting = length + queryLength <= MAX_PERSISTED_LENGTH;
      length += isFitting ? queryLength : 0;
      return isFitting;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export function createPersistOptions(uid: string): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage: createUserStorage(uid),
      key: 'queries',
      serialize: serializeCache,
    }),
    // Screens show the age of cached data, so it does not expire.
    maxAge: Infinity,
    // The cache copies server data, whose shape may differ in another version of the app.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  };
}
