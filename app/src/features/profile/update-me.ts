import type { RiderUpdate } from '@kitesurf/domain/rider';
import { useQueryClient } from '@tanstack/react-query';
import { readData, type Schema } from '../../api/client';
import { useWrite, type Write } from '../../api/mutations';
import { buildQueryKey } from '../../api/queries';

const ME_KEY = buildQueryKey('/me', {});

/** The change shows everywhere at once, because every screen reads the one cached profile. */
export function useUpdateMe({
  onSuccess,
  onDone,
}: { onSuccess?: () => void; onDone?: () => void } = {}): Write<RiderUpdate> {
  const queryClient = useQueryClient();
  return useWrite((api, body: RiderUpdate) => readData(api.PATCH('/me', { body })), {
    updateCache: (_, changes) =>
      queryClient.setQueryData<Schema<'Me'>>(ME_KEY, (me) => me && { ...me, ...changes }),
    onSuccess(me) {
      // A later change that is still pending would be overwritten by this older profile.
      if (queryClient.isMutating() === 1) queryClient.setQueryData(ME_KEY, me);
      onSuccess?.();
    },
    onDone,
  });
}
