import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { showErrorToast } from '../ui/toast';
import type { ApiClient } from './client';
import { useServices } from './services';

// No write changes the first three, and the socket keeps messages current.
const UNAFFECTED_PATHS: unknown[] = [
  '/forecast',
  '/spots/{id}/tide',
  '/cities',
  '/threads/{id}/messages',
];

interface WriteOptions<Input, Result> {
  /** Changes the cache before the request. The change is rolled back if the request fails. */
  updateCache?: (queryClient: QueryClient, input: Input) => void;
  onSuccess?: (result: Result, input: Input) => void;
  /** Replaces the default toast. */
  onError?: (error: Error) => void;
}

/** Returns a function that restores the queries that `update` changed. */
function updateReversibly(queryClient: QueryClient, update: () => void): () => void {
  const snapshot = queryClient.getQueriesData({});
  update();
  const changed = snapshot.filter(
    ([queryKey, data]) => queryClient.getQueryData(queryKey) !== data,
  );
  // A response that is already on its way would overwrite the update.
  for (const [queryKey] of changed) void queryClient.cancelQueries({ queryKey, exact: true });
  return () => changed.forEach(([queryKey, data]) => queryClient.setQueryData(queryKey, data));
}

/** Cheap, because only the visible screen refetches. */
export function invalidateEverything(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({
    predicate: ({ queryKey }) => !UNAFFECTED_PATHS.includes(queryKey[0]),
  });
}

/** Every write marks every query as stale, so no list can miss a change. */
export function useWrite<Input = void, Result = unknown>(
  write: (api: ApiClient, input: Input) => Promise<Result>,
  { updateCache, onSuccess, onError = showErrorToast }: WriteOptions<Input, Result> = {},
): UseMutationResult<Result, Error, Input, () => void> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    // Optimistic writes run in turn, so that two quick taps reach the server in order.
    scope: updateCache && { id: 'optimistic' },
    mutationFn: (input) => write(api, input),
    onMutate: (input) => updateReversibly(queryClient, () => updateCache?.(queryClient, input)),
    onSuccess,
    onError(error, _, rollBack) {
      rollBack?.();
      onError(error);
    },
    onSettled: () => invalidateEverything(queryClient),
  });
}

export type Write<Input = void, Result = unknown> = ReturnType<typeof useWrite<Input, Result>>;
