import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { showErrorToast } from '../ui/toast';
import type { ApiClient } from './client';
import { updateOptimistically } from './optimistic-updates';
import { invalidateEverything } from './query-client';
import { useServices } from './services';

const OPTIMISTIC_WRITES = { mutationKey: ['optimistic'], scope: { id: 'optimistic' } };

interface WriteOptions<Input, Result> {
  /** Changes the cache before the request. The change is rolled back if the request fails. */
  updateCache?: (queryClient: QueryClient, input: Input) => void;
  onSuccess?: (result: Result, input: Input) => void;
  /** For navigation: it follows `onSuccess`, unless the rider has left the screen or sheet. */
  onDone?: (input: Input, result: Result) => void;
  /** Replaces the default toast. */
  onError?: (error: Error) => void;
}

export interface Write<Input = void> {
  mutate: (input: Input) => void;
  isPending: boolean;
  variables: Input | undefined;
}

/** Every write marks the cache as stale, so no list can miss a change. */
export function useWrite<Input = void, Result = unknown>(
  write: (api: ApiClient, input: Input) => Promise<Result>,
  { updateCache, onSuccess, onDone, onError = showErrorToast }: WriteOptions<Input, Result> = {},
): Write<Input> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const { mutate, isPending, variables } = useMutation({
    // Optimistic writes run in turn, so that two quick taps reach the server in order.
    ...(updateCache && OPTIMISTIC_WRITES),
    mutationFn: (input: Input) => write(api, input),
    onMutate: (input) =>
      updateCache && updateOptimistically(queryClient, () => updateCache(queryClient, input)),
    onSuccess(result, input, update) {
      update?.confirm();
      onSuccess?.(result, input);
    },
    onError(error, _, update) {
      update?.rollBack();
      onError(error);
    },
    onSettled() {
      // A refetch would erase the optimistic updates that are still pending, so the last one does it.
      const pendingCount = queryClient.isMutating({ mutationKey: OPTIMISTIC_WRITES.mutationKey });
      if (pendingCount === (updateCache ? 1 : 0)) invalidateEverything(queryClient);
    },
  });
  return {
    isPending,
    variables,
    mutate: (input) => mutate(input, { onSuccess: (result) => onDone?.(input, result) }),
  };
}
