import { getViewBounds, type Point } from '@kitesurf/domain/geo';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, type LatLng } from 'react-native-maps';
import { Text } from '../../ui/text';
import { FIXED_COLORS } from '../../ui/theme';
import type { MapProps } from '../device';

function toPoint({ latitude, longitude }: LatLng): Point {
  return { lat: latitude, lng: longitude };
}

export function NativeMap({
  center,
  spanDegrees,
  markers,
  isStatic,
  onMarkerPress,
  onPress,
  onLongPress,
  onBoundsChange,
}: MapProps): ReactNode {
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      initialRegion={{
        latitude: center.lat,
        longitude: center.lng,
        latitudeDelta: spanDegrees,
        longitudeDelta: spanDegrees,
      }}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress?.(toPoint(nativeEvent.coordinate));
      }}
      onLongPress={({ nativeEvent }) => onLongPress?.(toPoint(nativeEvent.coordinate))}
      onRegionChangeComplete={(region) =>
        onBoundsChange?.(
          getViewBounds(toPoint(region), region.latitudeDelta, region.longitudeDelta),
        )
      }
    >
      {markers.map(({ id, lat, lng, title, label, color }) => (
        <Marker
          key={id}
          coordinate={{ latitude: lat, longitude: lng }}
          anchor={{ x: 0.5, y: 0.5 }}
          accessibilityLabel={title}
          stopPropagation
          onPress={() => onMarkerPress?.(id)}
        >
          <View style={[styles.marker, { backgroundColor: color }]}>
            <Text variant="strong" color={FIXED_COLORS.ink} allowFontScaling={false}>
              {label}
            </Text>
          </View>
        </Marker>
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 40,
    height: 40,
    borderRadius: 20,
    borderWidth: 3,
    borderColor: FIXED_COLORS.white,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
