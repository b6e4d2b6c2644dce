import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../api/client';
import { useMe } from '../../api/me';
import { useApiQuery } from '../../api/queries';
import { ChatView } from '../../features/chat/chat-view';
import { formatPrice } from '../../features/gear/listing-card';
import { Picture } from '../../features/media/picture';
import { openUpsell } from '../../features/plus/upsell';
import { AvatarLink } from '../../features/riders/avatar';
import { getPhoneTimeZone } from '../../i18n/format';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { Placeholder, StaleBanner } from '../../ui/query-views';
import { Footer, Screen, Toolbar } from '../../ui/screen';
import { Notice } from '../../ui/tag';
import { Text } from '../../ui/text';
import { useRouteId } from '../route-id';

function ThreadContext({
  thread: { listing, peer, peerHasPlus },
}: {
  thread: Schema<'DirectThread'>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Toolbar>
      {listing && (
        <ListRow
          title={listing.title}
          detail={formatPrice(listing)}
          leading={<Picture id={listing.id} photoId={listing.photoIds[0]} size={44} />}
          onPress={() => router.push(`/listings/${listing.id}`)}
        />
      )}
      {!peerHasPlus && <Notice icon="info" text={t('chat.peerReadOnly', { name: peer.name })} />}
    </Toolbar>
  );
}

function ReadOnlyFooter(): ReactNode {
  const { t } = useTranslation();
  return (
    <Footer>
      <Text variant="detail" grows>
        {t('chat.readOnly')}
      </Text>
      <Button label={t('plus.get')} onPress={() => openUpsell('messages')} />
    </Footer>
  );
}

export function ThreadScreen(): ReactNode {
  const { t } = useTranslation();
  const { plus } = useMe();
  const id = useRouteId();
  const query = useApiQuery('/direct-threads/{id}', { path: { id } });
  const thread = query.data;
  return (
    <Screen
      title={thread?.peer.name ?? t('chat.messages')}
      subtitle={thread?.peer.verified ? t('riders.verified') : undefined}
      actions={thread && <AvatarLink rider={thread.peer} />}
    >
      <StaleBanner query={query} />
      {thread && <ThreadContext thread={thread} />}
      {!thread && query.error ? (
        <Placeholder query={query} />
      ) : (
        <ChatView
          threadId={id}
          timeZone={getPhoneTimeZone()}
          readOnlyFooter={plus ? undefined : <ReadOnlyFooter />}
        />
      )}
    </Screen>
  );
}
