import { CONTACT_CHANNELS, getContactUrl } from '@kitesurf/domain/contact';
import type { PlaceCategory } from '@kitesurf/domain/place';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../api/client';
import { formatDistance, joinDetails } from '../../i18n/format';
import { openExternalUrl } from '../../ui/external-url';
import type { IconName } from '../../ui/icons';
import { Card, Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { Picture } from '../media/picture';

export const CATEGORY_ICONS: Record<PlaceCategory, IconName> = {
  school: 'school',
  instructor: 'rider',
  lodging: 'lodging',
  restaurant: 'restaurant',
  shop: 'shop',
  repair: 'repair',
  experience: 'experience',
};
const CHANNEL_ICONS = {
  whatsapp: 'chat',
  phone: 'phone',
  website: 'globe',
  email: 'mail',
} as const;

export const PlaceCard = memo(function PlaceCard({
  place,
}: {
  place: Schema<'NearbyPlace'>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable role="link" onPress={() => router.push(`/places/${place.id}`)}>
      <Card>
        <Row gap={12}>
          <Picture
            id={place.id}
            photoId={place.photoId}
            emblem={CATEGORY_ICONS[place.category]}
            size={72}
          />
          <Column grows align="flex-start">
            <Text variant="strong" numberOfLines={2}>
              {place.name}
            </Text>
            <Text variant="label" tone="action">
              {joinDetails(
                t(`places.category.${place.category}`),
                formatDistance(place.distanceKm),
              )}
            </Text>
            <Text variant="detail" numberOfLines={2}>
              {place.description}
            </Text>
            {place.status === 'pending' && (
              <Tag kind="warning" icon="clock" text={t('common.pending')} />
            )}
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
});

export function PlaceDetails({ place }: { place: Schema<'Place'> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={4}>
      <Text variant="label" tone="action">
        {joinDetails(t(`places.category.${place.category}`), place.cityName)}
      </Text>
      {place.description ? <Text>{place.description}</Text> : null}
      {CONTACT_CHANNELS.map((channel) => {
        const address = place[channel];
        return (
          address !== null && (
            <ListRow
              key={channel}
              icon={CHANNEL_ICONS[channel]}
              title={t(`places.channels.${channel}`)}
              detail={address}
              onPress={() => openExternalUrl(getContactUrl(channel, address))}
            />
          )
        );
      })}
    </Column>
  );
}
