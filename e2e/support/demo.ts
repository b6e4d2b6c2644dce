import { findSpot } from '@kitesurf/dev-server/demo/find-spot';
import { signInDemoRiders } from '@kitesurf/dev-server/demo/riders';
import { seedDemo } from '@kitesurf/dev-server/demo/seed-demo';
import { createBundledSource } from '@kitesurf/server/features/forecast/bundled-source';
import { expect } from '@playwright/test';

/** Loads the demo with its sample forecast, and returns a path to every screen for Marina. */
export async function loadDemo(server) {
  Object.assign(server.forecast, createBundledSource());
  server.clock.advanceMinutes(130);
  await seedDemo(server.firstInstance.context);
  const riders = await signInDemoRiders(server.url);
  const { marina, joao } = riders;
  const spot = await findSpot(marina, 'Cumbuco');
  const findFirstId = async (path) => (await marina.list(path))[0].id;
  const sessionId = await findFirstId('/sessions');
  const placeId = await findFirstId(`/places?cityId=${spot.cityId}`);
  const listingId = await findFirstId(`/listings?ownerId=${marina.id}`);
  const tripId = await findFirstId('/trips');
  await marina.put(`/spots/${spot.id}/follow`, { muted: false });

  const paths = {
    spots: '/',
    spot: `/spots/${spot.id}`,
    share: `/spots/${spot.id}/share`,
    'spot-reports': `/spots/${spot.id}/reports`,
    'spot-accounts': `/spots/${spot.id}/accounts`,
    'spot-sessions': `/spots/${spot.id}/sessions`,
    'spot-edit': `/spots/${spot.id}/edit`,
    'spot-new': '/spots/new?lat=-3.627&lng=-38.731',
    session: `/sessions/${sessionId}`,
    'session-edit': `/sessions/${sessionId}/edit`,
    'session-new': `/sessions/new?spotId=${spot.id}`,
    place: `/places/${placeId}`,
    'place-edit': `/places/${placeId}/edit`,
    listing: `/listings/${listingId}`,
    'listing-edit': `/listings/${listingId}/edit`,
    rider: `/riders/${joao.id}`,
    thread: `/messages/${await findFirstId('/direct-threads')}`,
    trip: `/trips/${tripId}`,
    'trip-edit': `/trips/${tripId}/edit`,
  };
  const staticPaths = [
    'sessions',
    'explore',
    'gear',
    'profile',
    'places/new',
    'listings/new',
    'listings/mine',
    'riders',
    'messages',
    'notifications',
    'trips',
    'trips/new',
    'edit-profile',
    'calculator',
    'hours',
    'followed-spots',
    'blocked',
    'subscription',
    'verification',
    'moderation',
    'unknown',
  ];
  for (const path of staticPaths) paths[path.replace('/', '-')] = `/${path}`;
  return { riders, paths };
}

export async function waitForContent({ page, pendingRequests }) {
  await expect(page.getByRole('button').first()).toBeVisible();
  await expect.poll(() => pendingRequests.size, { intervals: [50] }).toBe(0);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}
