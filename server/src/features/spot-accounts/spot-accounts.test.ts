import { expect, test } from 'vitest';
import { listField, useTestServer } from '../../../test/support';

const server = useTestServer();

test("writing again edits the rider's one account", async () => {
  const [rider, spotId] = [await server.addRider(), await server.addSpot()];
  await rider.put(`/spots/${spotId}/account`, { text: 'Flat water at low tide.' });
  await rider.put(`/spots/${spotId}/account`, { text: "Choppy at high tide'); --" });
  expect(await listField(rider, `/spots/${spotId}/accounts`, 'text')).toEqual([
    "Choppy at high tide'); --",
  ]);
});

test.each([
  [19, 400],
  [20, 204],
  [2000, 204],
  [2001, 400],
])('%d characters get status %d', async (length, status) => {
  const response = await (
    await server.addRider()
  ).request('PUT', `/spots/${await server.addSpot()}/account`, { text: 'a'.repeat(length) });
  expect(response.status).toBe(status);
});
