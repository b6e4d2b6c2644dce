import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { usePagedQuery } from '../../api/queries';
import { usePrefetchHistory } from '../../features/chat/history';
import { Upsell } from '../../features/plus/upsell';
import { RiderRow } from '../../features/riders/rider-row';
import { formatAge } from '../../i18n/format';
import { CardList } from '../../ui/card-list';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { CountBadge } from '../../ui/tag';
import { Text } from '../../ui/text';
import { useNow } from '../../ui/use-now';

export function MessagesScreen(): ReactNode {
  const { t } = useTranslation();
  const prefetchHistory = usePrefetchHistory();
  const { plus } = useMe();
  const now = useNow();
  const query = usePagedQuery('/direct-threads', {});
  return (
    <Screen title={t('chat.messages')}>
      <CardList
        query={query}
        header={!plus && <Upsell benefit="messages" />}
        empty={{ icon: 'chat', title: t('chat.noThreads'), hint: t('chat.noThreadsHint') }}
      >
        {({ id, peer, lastMessage, unreadCount }) => (
          <RiderRow
            rider={peer}
            detail={lastMessage?.text}
            onPress={() => {
              prefetchHistory(id);
              router.push(`/messages/${id}`);
            }}
            trailing={
              <Column gap={4} align="flex-end">
                {lastMessage && (
                  <Text variant="caption">{formatAge(lastMessage.createdAt, now)}</Text>
                )}
                <CountBadge count={unreadCount} />
              </Column>
            }
          />
        )}
      </CardList>
    </Screen>
  );
}
