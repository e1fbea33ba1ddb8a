import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import { hasErrorCode } from './errors';

export const POLL_INTERVAL_MS = 10_000;
/** The `staleTime` of a query that mutations write to, so that the return from a form does not fetch it again. */
export const WRITTEN_DATA_STALE_TIME_MS = 2000;
const CACHE_FORMAT_VERSION = '1';

/** Spread into the options of a query that is small and must open offline. */
export const SAVED_OFFLINE = { meta: { isSavedOffline: true }, gcTime: Infinity };

/** A covered screen stays mounted, so its queries pass `subscribed: useIsFocused()` to stop polling until it returns. */
export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    // The next poll is the retry.
    queries: { refetchInterval: POLL_INTERVAL_MS, retry: false, networkMode: 'always' },
    // The default mode would hold a mutation while offline and send it later, which a fuel cut must never do.
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onError: (error) => {
      // The caller's role has changed. Fresh data hides the control.
      if (hasErrorCode(error, 'forbidden', 'not_found')) void queryClient.invalidateQueries();
    },
  }),
});

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'keepsight.queries' }),
  buster: CACHE_FORMAT_VERSION,
  maxAge: Infinity,
  dehydrateOptions: {
    // The default leaves out a query whose last fetch failed, which would erase the saved data while offline.
    shouldDehydrateQuery: (query) => query.meta?.isSavedOffline === true && query.state.data !== undefined,
  },
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
};

export async function clearQueryCache(): Promise<void> {
  queryClient.clear();
  await persistOptions.persister.removeClient();
}
