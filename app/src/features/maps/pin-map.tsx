import type { Point } from '@kitesurf/domain/geo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useDevice } from '../../api/services';
import type { MapProps } from '../../device/device';
import { Button } from '../../ui/button';
import { openExternalUrl } from '../../ui/external-url';
import { FIXED_COLORS, RADII } from '../../ui/theme';

interface PinMapProps extends Partial<Pick<MapProps, 'spanDegrees'>> {
  center: Point;
  pin: Point | null;
  /** Makes the map interactive: a tap moves the pin. */
  onMovePin?: (point: Point) => void;
}

export function PinMap({ center, pin, spanDegrees = 0.04, onMovePin }: PinMapProps): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const markers = pin
    ? [
        {
          id: 'pin',
          lat: pin.lat,
          lng: pin.lng,
          title: t('spots.pin'),
          label: '●',
          color: FIXED_COLORS.pin,
        },
      ]
    : [];
  return (
    <View role="group" aria-label={t('spots.map')} style={styles.frame}>
      <MapView
        center={center}
        spanDegrees={spanDegrees}
        markers={markers}
        isStatic={!onMovePin}
        onPress={onMovePin}
      />
    </View>
  );
}

export function DirectionsButton({ point: { lat, lng } }: { point: Point }): ReactNode {
  const { t } = useTranslation();
  const url =
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lng}`
      : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
  return (
    <Button
      variant="secondary"
      icon="map"
      label={t('common.directions')}
      onPress={() => openExternalUrl(url)}
    />
  );
}

const styles = StyleSheet.create({
  frame: { height: 200, borderRadius: RADII.medium, overflow: 'hidden' },
});
