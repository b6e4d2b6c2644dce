import { addPendingPlace } from '@kitesurf/kit/seed';
import { expect, test } from 'vitest';
import { listField, useTestServer } from '../../../test/support';

const server = useTestServer();
const NEARBY = '/places?lat=-3.72&lng=-38.54';

test('a search stays within its category and radius', async () => {
  await server.addPlace({ name: 'Maré Alta' });
  await server.addPlace({ name: 'Maré Baixa', category: 'restaurant' });
  await server.addPlace({ name: 'Maré Distante', lat: -2.8, lng: -40.4 });
  expect(
    await listField(await server.addRider(), `${NEARBY}&category=school&q=mare`, 'name'),
  ).toEqual(['Maré Alta']);
});

test('a suggested place shows to others only after approval', async () => {
  const viewer = await server.addRider();
  const targetId = await addPendingPlace(await server.addRider(), { category: 'shop' });
  expect(await viewer.list(`${NEARBY}&category=shop`)).toEqual([]);
  await (
    await server.addModerator()
  ).post('/moderation/reviews', { action: 'approve', targetType: 'place', targetId });
  expect(await listField(viewer, `${NEARBY}&category=shop`, 'id')).toEqual([targetId]);
});
