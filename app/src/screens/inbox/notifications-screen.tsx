import { MAX_PAGE_SIZE } from '@kitesurf/domain/page';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../api/client';
import { useWrite } from '../../api/mutations';
import { usePagedQuery } from '../../api/queries';
import { openNotificationPath } from '../../features/notifications/sync';
import { formatAge } from '../../i18n/format';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card-list';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useNow } from '../../ui/use-now';

function NotificationRow({ notification }: { notification: Schema<'Notification'> }): ReactNode {
  const { t } = useTranslation();
  const { title, body, path, isRead, createdAt, suggestedSession } = notification;
  return (
    <>
      <Touchable role="link" onPress={() => openNotificationPath(path)}>
        <Column gap={4}>
          <Row>
            <Text variant="strong" grows>
              {title}
            </Text>
            {!isRead && <Tag kind="action" text={t('notifications.unread')} />}
          </Row>
          {body ? (
            <Text variant="detail" tone="ink">
              {body}
            </Text>
          ) : null}
          <Text variant="caption">{formatAge(createdAt, useNow())}</Text>
        </Column>
      </Touchable>
      {suggestedSession && (
        <Button
          variant="secondary"
          icon="calendarAdd"
          label={t('sessions.plan')}
          onPress={() => router.push({ pathname: '/sessions/new', params: suggestedSession })}
        />
      )}
    </>
  );
}

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery('/notifications', {});
  const markRead = useWrite((api, ids: string[]) =>
    api.POST('/notifications/read', { body: { ids } }),
  );
  // On leaving, so that the rider can see which ones are new.
  const markLoadedAsRead = useEffectEvent(() => {
    const unreadIds = query.data?.filter(({ isRead }) => !isRead).map(({ id }) => id) ?? [];
    if (unreadIds.length > 0) markRead.mutate(unreadIds.slice(0, MAX_PAGE_SIZE));
  });
  useEffect(() => () => markLoadedAsRead(), []);
  return (
    <Screen title={t('notifications.title')}>
      <CardList
        query={query}
        empty={{
          icon: 'bell',
          title: t('notifications.empty'),
          hint: t('notifications.emptyHint'),
        }}
      >
        {(notification) => <NotificationRow notification={notification} />}
      </CardList>
    </Screen>
  );
}
