import { uploadMedia } from '@kitesurf/kit/seed';
import { expect, test } from 'vitest';
import { listSortedStatuses, useTestServer } from '../../../test/support';

const server = useTestServer();
const uploadPhotos = (rider, count) =>
  Promise.all(Array.from({ length: count }, () => uploadMedia(rider)));

test('of 12 simultaneous highlights 10 are accepted', async () => {
  const rider = await server.addRider();
  const requests = (await uploadPhotos(rider, 12)).map((mediaId) =>
    rider.request('POST', '/me/highlights', { mediaId }),
  );
  expect(await listSortedStatuses(requests)).toEqual([...Array(10).fill(204), 409, 409]);
});

test('others see the chosen order, with unlisted highlights last', async () => {
  const rider = await server.addRider();
  const [first, second, third] = await uploadPhotos(rider, 3);
  for (const mediaId of [first, second, third]) await rider.post('/me/highlights', { mediaId });
  await rider.put('/me/highlights/order', { ids: [third, second] });
  const { highlights } = await (await server.addRider()).get(`/riders/${rider.id}`);
  expect(highlights.map(({ id }) => id)).toEqual([third, second, first]);
});
