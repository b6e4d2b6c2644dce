import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/queries';
import { IconButton } from '../../ui/button';

export function InboxButton(): ReactNode {
  const { t } = useTranslation();
  const { data } = useApiQuery('/notifications/unread', {});
  return (
    <IconButton
      icon="bell"
      label={t('notifications.title')}
      badgeCount={data?.unreadCount}
      onPress={() => router.push('/notifications')}
    />
  );
}
