import { createPageSchema } from '@kitesurf/domain/page';
import { nearbySpotSchema, spotOutlookSchema } from '@kitesurf/domain/spot';
import { spotPageSchema } from '@kitesurf/domain/spot-page';
import {
  addPendingSpot,
  createSession,
  CUMBUCO,
  findCityId,
  reportConditions,
} from '@kitesurf/kit/seed';
import { beforeAll, expect, test } from 'vitest';
import { expectError, listField, useTestServer } from '../../../test/support';

const server = useTestServer();
let rider;
let cumbucoId;
let origin;
beforeAll(async () => {
  rider = await server.addRider();
  origin = `cityId=${await findCityId(rider, 'Fortaleza')}`;
  cumbucoId = await server.addSpot({ name: 'Cumbuco' });
  await server.addSpot({ name: 'Futuro 100%', lat: -3.7374, lng: -38.4508 });
  await server.addSpot({ name: 'Preá', lat: -2.8124, lng: -40.415 });
  await reportConditions(rider, cumbucoId);
  await createSession(rider, { spotId: cumbucoId, startsAt: server.getTimeInHours(3) });
  await rider.put(`/spots/${cumbucoId}/account`, { text: 'Steady wind from late morning.' });
  await rider.put(`/spots/${cumbucoId}/follow`, { muted: true });
  await rider.put('/me/check-in', { ...CUMBUCO, spotId: cumbucoId });
});

test('a city lists the spots within 60 km, nearest first', async () => {
  expect(await rider.list(`/spots?${origin}`)).toMatchObject([
    { name: 'Futuro 100%' },
    { name: 'Cumbuco', checkInCount: 1, sessionStartTimes: [expect.any(String)] },
  ]);
});

test('a distant spot is listed for the city that is nearest to it', async () => {
  const id = await server.addSpot({ lat: -20.51, lng: -29.32 });
  const { spot } = await rider.get(`/spots/${id}`);
  expect(await listField(rider, `/spots?cityId=${spot.cityId}`, 'id')).toEqual([id]);
});

test.each([
  [' PREA ', ['Preá']],
  ['%', ['Futuro 100%']],
  ['_', []],
])('searching for %j finds %j', async (text, names) => {
  expect(await listField(rider, `/spots?${origin}&q=${encodeURIComponent(text)}`, 'name')).toEqual(
    names,
  );
});

test('the cursor continues the list', async () => {
  const { nextCursor } = await rider.get(`/spots?${origin}&limit=1`);
  expect(await rider.get(`/spots?${origin}&cursor=${nextCursor}`)).toMatchObject({
    items: [{ name: 'Cumbuco' }],
    nextCursor: null,
  });
});

test('the map gets what is in view', async () => {
  expect(
    await listField(rider, '/spot-outlooks/in-view?south=-3&north=-2&west=-41&east=-40', 'name'),
  ).toEqual(['Preá']);
});

test('a pending spot is visible only to its creator', async () => {
  const id = await addPendingSpot(rider, { lat: 36.01, lng: -5.6 });
  expect(await rider.list('/spots?lat=36&lng=-5.6')).toMatchObject([
    { status: 'pending', timeZone: 'Europe/Madrid' },
  ]);
  await expectError((await server.addRider()).request('GET', `/spots/${id}`), 'not_found');
});

test.each([
  [() => `/spots/${cumbucoId}`, spotPageSchema],
  [() => `/spots?${origin}`, createPageSchema(nearbySpotSchema)],
  [() => `/spot-outlooks?${origin}`, createPageSchema(spotOutlookSchema)],
])('JSON that bypasses the serializer matches its schema exactly (%#)', async (getPath, schema) => {
  const body = await rider.get(getPath());
  expect(schema.parse(body)).toEqual(body);
});

test('concurrent reads, which share a statement, each get their own answer', async () => {
  const riders = await Promise.all([1, 2, 3].map(() => server.addRider()));
  const spotIds = await Promise.all(riders.map((rider) => addPendingSpot(rider)));
  const readIds = await Promise.all(
    riders.flatMap((rider) =>
      spotIds.map(async (id) => (await rider.request('GET', `/spots/${id}`)).body.spot?.id),
    ),
  );
  expect(readIds).toEqual(
    spotIds.flatMap((ownId) => spotIds.map((id) => (id === ownId ? id : undefined))),
  );
});

test.each(['lat=89.9999999&lng=1e-320', 'cityId=2147483647', 'lat=90&lng=180&cursor=999999'])(
  'the extreme origin %s gives an empty list',
  async (query) => {
    expect(await (await server.addRider()).list(`/spots?${query}`)).toEqual([]);
  },
);
