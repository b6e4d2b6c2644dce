import { beforeAll, expect, test } from 'vitest';
import { findCityId } from '@kitesurf/kit/seed';
import { listField, useTestServer } from '../../../test/support';

const server = useTestServer();
let rider;
beforeAll(async () => {
  rider = await server.addRider();
  await server.addSpot();
  await server.addSpot({ lat: -5.1164, lng: -35.6201 });
});

test.each([
  ['prea', 'Preá', 'Ceará'],
  [' SAO  miguel ', 'São Miguel do Gostoso', 'Rio Grande do Norte'],
  ['fortaleza', 'Fortaleza', 'Ceará'],
])('searching for %j offers %s', async (text, name, region) => {
  const [first] = await rider.list(`/cities?q=${encodeURIComponent(text)}`);
  expect(first).toMatchObject({ name, region });
});

test.each(['%%%', '___', '％％％', '%'])('%s is text, not a pattern', async (text) => {
  expect(await rider.list(`/cities?q=${encodeURIComponent(text)}`)).toEqual([]);
});

test('a point resolves to the nearest city', async () => {
  expect(await rider.get('/cities/nearest?lat=-2.79&lng=-40.51')).toMatchObject({
    name: 'Jericoacoara',
  });
});

test('a city without spots is offered the nearest that have some', async () => {
  expect(
    await listField(
      rider,
      `/cities/with-spots?cityId=${await findCityId(rider, 'Manaus')}`,
      'name',
    ),
  ).toEqual(['Cumbuco', 'São Miguel do Gostoso']);
});
