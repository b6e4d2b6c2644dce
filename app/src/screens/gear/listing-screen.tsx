import { getContactUrl } from '@kitesurf/domain/contact';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schema } from '../../api/client';
import { useMe } from '../../api/me';
import { useWrite } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { useOpenDirectThread } from '../../features/chat/direct-threads';
import { formatPrice } from '../../features/gear/listing-card';
import { MediaTile } from '../../features/media/media-tile';
import { Picture } from '../../features/media/picture';
import { RiderRow } from '../../features/riders/rider-row';
import { FlagButton } from '../../features/safety/flag-sheet';
import { formatAge, joinDetails } from '../../i18n/format';
import { Button, IconButton } from '../../ui/button';
import { ChipRow } from '../../ui/chips';
import { askConfirmation } from '../../ui/dialogs';
import { openExternalUrl } from '../../ui/external-url';
import { Card, Row } from '../../ui/layout';
import { QueryView, ScrollBody } from '../../ui/query-views';
import { Footer, goBack, Screen } from '../../ui/screen';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { useNow } from '../../ui/use-now';
import { useRouteId } from '../route-id';

interface ListingProps {
  listing: Schema<'Listing'>;
}

function OwnerActions({ listing: { id, title, status } }: ListingProps): ReactNode {
  const { t } = useTranslation();
  const params = { path: { id } };
  const toggleSold = useWrite((api) =>
    api.PUT('/listings/{id}/status', {
      params,
      body: { status: status === 'sold' ? 'active' : 'sold' },
    }),
  );
  const remove = useWrite((api) => api.DELETE('/listings/{id}', { params }), { onDone: goBack });
  return (
    <>
      <IconButton
        variant="danger"
        icon="delete"
        label={t('common.remove')}
        onPress={() =>
          askConfirmation({
            title,
            message: t('common.cannotUndo'),
            confirmLabel: t('common.remove'),
            onConfirm: remove.mutate,
          })
        }
      />
      <Button
        grows
        variant="secondary"
        label={t('common.edit')}
        onPress={() => router.push(`/listings/${id}/edit`)}
      />
      <Button
        grows
        label={t(status === 'sold' ? 'gear.relist' : 'gear.markSold')}
        isBusy={toggleSold.isPending}
        onPress={toggleSold.mutate}
      />
    </>
  );
}

function BuyerActions({ listing: { id, owner, whatsapp } }: ListingProps): ReactNode {
  const { t } = useTranslation();
  const { plus } = useMe();
  const openThread = useOpenDirectThread();
  return (
    <>
      {whatsapp !== null && plus && (
        <Button
          grows
          variant="secondary"
          label={t('places.channels.whatsapp')}
          onPress={() => openExternalUrl(getContactUrl('whatsapp', whatsapp))}
        />
      )}
      <Button
        grows
        icon="chat"
        label={t('gear.contact')}
        isBusy={openThread.isPending}
        onPress={() =>
          plus
            ? openThread.mutate({ riderId: owner.id, listingId: id })
            : router.push(`/riders/${owner.id}?intent=contact`)
        }
      />
    </>
  );
}

function ListingDetails({ listing }: ListingProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { id, photoIds, condition, year } = listing;
  const facts = [
    t(`gear.modes.${listing.mode}`),
    t(`gear.types.${listing.type}`),
    listing.size,
    listing.brand,
    year && String(year),
    condition && t(`gear.conditions.${condition}`),
    t(`common.sports.${listing.sport}`),
  ];
  return (
    <>
      {photoIds.length === 0 ? (
        <Picture id={id} photoId={null} style={styles.picture} />
      ) : (
        <ChipRow scrolls>
          {photoIds.map((photoId) => (
            <MediaTile
              key={photoId}
              media={{ id: photoId, kind: 'photo' }}
              size={280}
              label={t('media.open')}
            />
          ))}
        </ChipRow>
      )}
      <Card gap={8}>
        <Text variant="display">{formatPrice(listing)}</Text>
        <Text variant="strong">{listing.title}</Text>
        <Row wraps gap={4}>
          {listing.status === 'sold' && <Tag kind="strong" text={t('gear.sold')} />}
          {facts.map((fact, index) => (fact ? <Tag key={index} text={fact} /> : null))}
        </Row>
        {listing.description ? <Text>{listing.description}</Text> : null}
      </Card>
      <Card>
        <RiderRow
          rider={listing.owner}
          detail={joinDetails(listing.city.name, formatAge(listing.createdAt, now))}
        />
      </Card>
    </>
  );
}

export function ListingScreen(): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const id = useRouteId();
  const query = useApiQuery('/listings/{id}', { path: { id } });
  return (
    <Screen
      title={t('gear.listing')}
      actions={
        query.data && (
          <FlagButton
            targetType="listing"
            targetId={id}
            author={query.data.owner}
            onFlagged={goBack}
          />
        )
      }
    >
      <QueryView query={query}>
        {(listing) => (
          <>
            <ScrollBody query={query}>
              <ListingDetails listing={listing} />
            </ScrollBody>
            <Footer>
              {listing.owner.id === me.id ? (
                <OwnerActions listing={listing} />
              ) : (
                <BuyerActions listing={listing} />
              )}
            </Footer>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ picture: { height: 180 } });
