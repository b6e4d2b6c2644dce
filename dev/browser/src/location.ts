import type { LocationService, Position } from '@kitesurf/app/device/device';

function getPosition(): Promise<Position> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ lat: coords.latitude, lng: coords.longitude, accuracyMetres: coords.accuracy }),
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
  requestPermission: async () =>
    (await hasPermission()) || getPosition().then(() => true, hasPermission),
  getPosition,
};
