import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schema } from '../../api/client';
import { useMe } from '../../api/me';
import { IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Shade } from '../../ui/scene';
import { goBack } from '../../ui/screen';
import { Text } from '../../ui/text';
import { FIXED_COLORS, PAGE_MARGIN } from '../../ui/theme';
import { Picture } from '../media/picture';
import { describeIdealConditions } from './spot-facts';

export function SpotHeader({
  spot,
  children,
}: {
  spot: Schema<'Spot'>;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Column style={styles.header}>
      <Picture
        id={spot.id}
        photoId={spot.photoId}
        style={[StyleSheet.absoluteFill, styles.picture]}
      />
      <Shade edge="bottom" />
      <Row>
        <IconButton icon="back" variant="card" label={t('common.back')} onPress={goBack} />
        <Column grows />
        {children}
      </Row>
      <Column>
        <Text variant="display" role="heading" color={FIXED_COLORS.white}>
          {spot.name}
        </Text>
        <Text variant="label" color={FIXED_COLORS.white}>
          {describeIdealConditions(spot, useMe().sport)}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { gap: 60, padding: PAGE_MARGIN, backgroundColor: FIXED_COLORS.brand },
  picture: { borderRadius: 0 },
});
