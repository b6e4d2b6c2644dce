import { CUMBUCO } from '@kitesurf/kit/seed';
import { beforeEach, expect, test } from 'vitest';
import { expectError, planSession, useTestServer } from '../../../test/support';

const METRES_PER_DEGREE = 111_194.93;
const server = useTestServer();
let rider;
let session;
beforeEach(async () => {
  rider = await server.addRider();
  session = await planSession(server, rider);
});

const checkIn = (fields = {}) =>
  rider.request('PUT', '/me/check-in', { ...CUMBUCO, spotId: session.spotId, ...fields });
const countRidersHere = async () => (await rider.get(`/spots/${session.spotId}`)).checkInCount;

test('1 km away is accepted', async () => {
  await checkIn({ lat: CUMBUCO.lat + 1000 / METRES_PER_DEGREE });
  expect(await countRidersHere()).toBe(1);
});

test('further away is refused with the distance', async () => {
  await expectError(checkIn({ lat: CUMBUCO.lat + 1001 / METRES_PER_DEGREE }), 'check_in_too_far', {
    metres: 1001,
  });
});

test.each([
  [-61, false],
  [-60, true],
  [240, true],
  [241, false],
])('%d minutes from the start, a session check-in succeeds: %s', async (minutes, isAccepted) => {
  server.clock.advanceMinutes(5 * 60 + minutes);
  const { body } = await checkIn({ sessionId: session.id });
  expect(body?.code).toBe(isAccepted ? undefined : 'check_in_outside_window');
  expect((await rider.get(session.path)).attendees).toMatchObject([{ isCheckedIn: isAccepted }]);
});

test.each([
  ['4 hours pass', () => server.clock.advanceMinutes(240)],
  ['the rider checks out', () => rider.delete('/me/check-in')],
  ['the rider checks in elsewhere', async () => checkIn({ spotId: await server.addSpot() })],
])('a check-in ends when %s', async (_, endCheckIn) => {
  await checkIn();
  await endCheckIn();
  expect(await countRidersHere()).toBe(0);
});
