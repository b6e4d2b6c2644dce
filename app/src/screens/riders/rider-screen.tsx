import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../api/client';
import { useMe } from '../../api/me';
import { useApiQuery, usePagedQuery } from '../../api/queries';
import { useOpenDirectThread } from '../../features/chat/direct-threads';
import { ListingCard } from '../../features/gear/listing-card';
import { describeHighlight, HighlightStrip } from '../../features/highlights/highlight-strip';
import { openUpsell, Upsell } from '../../features/plus/upsell';
import { ConnectionButtons } from '../../features/riders/connection-buttons';
import { ProfileHeader } from '../../features/riders/profile-header';
import { useBlockRider } from '../../features/safety/block';
import { buildFlagMenuItem } from '../../features/safety/flag-sheet';
import { Button, IconButton } from '../../ui/button';
import { askConfirmation, MenuButton, openMenu } from '../../ui/dialogs';
import { Card, Heading } from '../../ui/layout';
import { QueryView, ScrollBody } from '../../ui/query-views';
import { Footer, goBack, Screen } from '../../ui/screen';

function RiderMenu({ rider }: { rider: Schema<'RiderProfile'> }): ReactNode {
  const { t } = useTranslation();
  const block = useBlockRider();
  const highlightItems = rider.highlights.map((highlight, index) => ({
    ...buildFlagMenuItem({ targetType: 'highlight', targetId: highlight.id, author: rider }),
    label: describeHighlight(highlight, index),
  }));

  function confirmBlock(): void {
    askConfirmation({
      title: rider.name,
      message: t('safety.blockWarning'),
      confirmLabel: t('safety.block'),
      onConfirm() {
        block.mutate(rider);
        goBack();
      },
    });
  }

  return (
    <MenuButton
      title={rider.name}
      items={[
        buildFlagMenuItem({
          targetType: 'rider',
          targetId: rider.id,
          author: rider,
          onFlagged: goBack,
        }),
        highlightItems.length > 0 && {
          label: t('safety.reportHighlight'),
          icon: 'camera',
          onPress: () => openMenu(t('safety.reportHighlight'), highlightItems),
        },
        { label: t('safety.block'), icon: 'block', isDestructive: true, onPress: confirmBlock },
      ]}
    />
  );
}

function RiderActions({ rider }: { rider: Schema<'RiderProfile'> }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const openThread = useOpenDirectThread();
  if (rider.id === me.id) {
    return (
      <Button
        grows
        variant="secondary"
        label={t('profile.edit')}
        onPress={() => router.push('/edit-profile')}
      />
    );
  }
  const messageAction = {
    icon: 'chat',
    variant: 'secondary',
    label: t('chat.message'),
    onPress: () => (me.plus ? openThread.mutate({ riderId: rider.id }) : openUpsell('messages')),
  } as const;
  return (
    <>
      <ConnectionButtons rider={rider} />
      {rider.connection === 'received' ? (
        <IconButton {...messageAction} />
      ) : (
        <Button grows {...messageAction} isBusy={openThread.isPending} />
      )}
    </>
  );
}

export function RiderScreen(): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const { id, intent } = useLocalSearchParams<{ id: string; intent?: 'contact' }>();
  const query = useApiQuery('/riders/{id}', { path: { id } });
  const { data: listings = [] } = usePagedQuery('/listings', { query: { ownerId: id } });
  return (
    <Screen
      title={t('common.tabs.profile')}
      actions={query.data && id !== me.id && <RiderMenu rider={query.data} />}
    >
      <QueryView query={query}>
        {(rider) => (
          <>
            <ScrollBody query={query}>
              <Card>
                <ProfileHeader rider={rider} />
                <HighlightStrip highlights={rider.highlights} />
              </Card>
              {intent === 'contact' && !me.plus && <Upsell benefit="messages" />}
              {listings.length > 0 && <Heading title={t('gear.listings')} />}
              {listings.map((listing) => (
                <ListingCard key={listing.id} listing={listing} />
              ))}
            </ScrollBody>
            <Footer>
              <RiderActions rider={rider} />
            </Footer>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
