import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { expectError, useTestServer } from '../../../test/support';

const server = useTestServer();
const TRIP = { cityId: 1, fromDate: '2027-08-12', toDate: '2027-08-20' };

test('one response holds the risks, contacts and forecast of saved items', async () => {
  const rider = await server.addPlusRider();
  const path = `/trips/${randomUUID()}`;
  await rider.put(path, TRIP);
  await rider.post(`${path}/items`, {
    type: 'spot',
    itemId: await server.addSpot({ risks: ['Reef'] }),
  });
  await rider.post(`${path}/items`, {
    type: 'place',
    itemId: await server.addPlace({ email: 'school@example.com' }),
  });
  expect(await rider.get(path)).toMatchObject({
    fromDate: '2027-08-12',
    spots: [{ risks: ['Reef'], wind: { speedKn: Array(192).fill(18) } }],
    places: [{ email: 'school@example.com' }],
  });
});

test('a trip cannot end before it starts', async () => {
  await expectError(
    (await server.addPlusRider()).request('PUT', `/trips/${randomUUID()}`, {
      ...TRIP,
      toDate: '2027-08-11',
    }),
    'invalid_input',
    { toDate: expect.any(String) },
  );
});
