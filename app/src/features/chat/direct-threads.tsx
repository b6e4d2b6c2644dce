import type { NewDirectThread } from '@kitesurf/domain/chat';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { readData } from '../../api/client';
import { useWrite, type Write } from '../../api/mutations';
import { buildQueryKey, usePagedQuery } from '../../api/queries';
import { IconButton } from '../../ui/button';

export function useOpenDirectThread(): Write<NewDirectThread> {
  const queryClient = useQueryClient();
  return useWrite((api, body: NewDirectThread) => readData(api.POST('/direct-threads', { body })), {
    onDone(_, thread) {
      queryClient.setQueryData(
        buildQueryKey('/direct-threads/{id}', { path: { id: thread.id } }),
        thread,
      );
      router.push(`/messages/${thread.id}`);
    },
  });
}

export function MessagesButton(): ReactNode {
  const { t } = useTranslation();
  const { data: threads = [] } = usePagedQuery('/direct-threads', {});
  const unreadCount = threads.reduce((sum, thread) => sum + thread.unreadCount, 0);
  return (
    <IconButton
      icon="chat"
      label={t('chat.messages')}
      badgeCount={unreadCount}
      onPress={() => router.push('/messages')}
    />
  );
}
