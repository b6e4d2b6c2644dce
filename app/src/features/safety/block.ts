import { useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import type { Schema } from '../../api/client';
import { useWrite, type Write } from '../../api/mutations';
import { showToast } from '../../ui/toast';
import { dropCachedPages, pruneCachedLists } from './prune-cache';

export function useBlockRider(): Write<Schema<'RiderSummary'>> {
  const queryClient = useQueryClient();
  return useWrite<Schema<'RiderSummary'>>(
    (api, { id }) => api.PUT('/blocks/{id}', { params: { path: { id } } }),
    {
      updateCache: (_, { id }) => pruneCachedLists(queryClient, id),
      onSuccess(_, { id, name }) {
        dropCachedPages(queryClient, id);
        showToast(t('safety.blocked', { name }));
      },
    },
  );
}
