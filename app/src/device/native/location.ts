import { MINUTE_MS } from '@kitesurf/domain/time';
import * as Location from 'expo-location';
import type { LocationService } from '../device';

export const nativeLocation: LocationService = {
  hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  async getPosition(accuracy) {
    const isPrecise = accuracy === 'precise';
    const recent = isPrecise
      ? null
      : await Location.getLastKnownPositionAsync({ maxAge: 5 * MINUTE_MS });
    const { coords } =
      recent ??
      (await Location.getCurrentPositionAsync({
        accuracy: isPrecise ? Location.Accuracy.High : Location.Accuracy.Balanced,
        // Android's dialog pauses the app, and resuming refetches, so a list would reopen it forever.
        mayShowUserSettingsDialog: isPrecise,
      }));
    return { lat: coords.latitude, lng: coords.longitude, accuracyMetres: coords.accuracy ?? 0 };
  },
};
