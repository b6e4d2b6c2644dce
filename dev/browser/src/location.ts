import type { LocationService } from '@kitesurf/app/device/device';
import type { Point } from '@kitesurf/domain/geo';

function getPosition(): Promise<Point> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      reject,
      { maximumAge: 0 },
    );
  });
}

async function hasPermission(): Promise<boolean> {
  return (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted';
}

export const browserLocation: LocationService = {
  hasPermission,
  // A browser prompts only when a position is requested.
  requestPermission: () => getPosition().then(() => true, hasPermission),
  getPosition,
};
