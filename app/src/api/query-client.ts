import { DAY_MS, MINUTE_MS } from '@kitesurf/domain/time';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { hasErrorCode } from './app-error';
import type { RiderStorage } from './rider-storage';
import { serializeCache } from './saved-cache';

const CACHE_LIFETIME_MS = 20 * DAY_MS;
/** Increase it when a response changes shape, to discard what older versions cached. */
const CACHE_VERSION = '1';
// No write changes the others, and the socket keeps messages current.
const UNAFFECTED_KEYS: unknown[] = [
  'position',
  '/forecast',
  '/spots/{id}/tide',
  '/cities',
  '/threads/{id}/messages',
];

/** Options for a query that is neither saved nor kept for long, such as a search or a map view. */
export const TRANSIENT_QUERY = { gcTime: 5 * MINUTE_MS, meta: { isTransient: true } };

export function createQueryClient(): QueryClient {
  /** These refusals mean that the cached profile is out of date. */
  function refreshProfileAfter(error: Error): void {
    if (hasErrorCode(error, 'suspended', 'plus_required', 'forbidden')) {
      void queryClient.invalidateQueries({ queryKey: ['/me'] });
    }
  }

  const queryClient = new QueryClient({
    mutationCache: new MutationCache({ onError: refreshProfileAfter }),
    queryCache: new QueryCache({
      onError(error, query) {
        refreshProfileAfter(error);
        // Saved data outlives a lost connection, but not the right to see it.
        if (hasErrorCode(error, 'not_found', 'forbidden', 'plus_required')) {
          query.setState({ data: undefined });
        }
      },
    }),
    defaultOptions: {
      // With no connection a request fails at once, instead of pausing behind a skeleton.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: 15_000,
        gcTime: CACHE_LIFETIME_MS,
        retry: (failureCount, error) =>
          failureCount < 1 && hasErrorCode(error, 'network', 'unavailable'),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}

/** Cheap, because only the visible screen refetches. */
export function invalidateEverything(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({
    predicate: ({ queryKey }) => !UNAFFECTED_KEYS.includes(queryKey[0]),
  });
}

/** Restores the saved cache and keeps saving it. Returns a function that stops saving. */
export async function persistQueries(
  queryClient: QueryClient,
  storage: RiderStorage,
): Promise<() => void> {
  const [stopSaving, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: 'queries', serialize: serializeCache }),
    maxAge: CACHE_LIFETIME_MS,
    buster: CACHE_VERSION,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isTransient,
    },
  });
  // An unreadable cache is discarded, and the app starts without one.
  await restoration.catch(() => undefined);
  // The app may have been closed before it saved the result of its last write.
  invalidateEverything(queryClient);
  return stopSaving;
}
