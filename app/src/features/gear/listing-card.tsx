import { router } from 'expo-router';
import { t } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../api/client';
import { formatAmount, joinDetails } from '../../i18n/format';
import { Card, Column, Row } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { Picture } from '../media/picture';

export function formatPrice({
  priceCentavos,
  mode,
}: Pick<Schema<'Listing'>, 'priceCentavos' | 'mode'>): string {
  return t(`gear.prices.${mode}`, { amount: formatAmount(priceCentavos) });
}

export const ListingCard = memo(function ListingCard({
  listing,
}: {
  listing: Schema<'ListingSummary'>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable role="link" onPress={() => router.push(`/listings/${listing.id}`)}>
      <Card>
        <Row gap={12}>
          <Picture id={listing.id} photoId={listing.photoIds[0]} size={80} />
          <Column grows align="flex-start">
            <Text variant="title">{formatPrice(listing)}</Text>
            <Text numberOfLines={2}>{listing.title}</Text>
            <Text variant="detail" numberOfLines={2}>
              {joinDetails(t(`gear.types.${listing.type}`), listing.size, listing.cityName)}
            </Text>
            {listing.status === 'sold' && <Tag kind="strong" text={t('gear.sold')} />}
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
});
