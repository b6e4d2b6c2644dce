import { uploadMedia } from '@kitesurf/kit/seed';
import { beforeEach, expect, test } from 'vitest';
import { useTestServer } from '../../../test/support';

const server = useTestServer();
let rider, moderator, selfieId;
beforeEach(async () => {
  [rider, moderator] = [await server.addPlusRider('Marina'), await server.addModerator()];
  selfieId = await uploadMedia(rider);
  await rider.post('/me/verification', { selfieId });
});

const reviewRequest = (action) =>
  moderator.post('/moderation/reviews', {
    action,
    targetType: 'verification',
    targetId: selfieId,
    reason: 'Too dark',
  });
const getSelfieStatus = async (viewer) =>
  (await viewer.request('GET', `/media/${selfieId}`)).status;

test('only its owner and moderators can fetch a selfie', async () => {
  expect(
    await Promise.all(
      [rider, moderator, await server.addPlusRider(), server.signedOut].map(getSelfieStatus),
    ),
  ).toEqual([200, 200, 404, 404]);
});

test('a rejection gives its reason and erases the selfie', async () => {
  await reviewRequest('reject');
  expect(await rider.get('/me/verification')).toEqual({
    status: 'rejected',
    rejectionReason: 'Too dark',
    selfieId: null,
  });
  expect(await getSelfieStatus(moderator)).toBe(404);
});

test.each([
  ['a new bio', true, () => rider.patch('/me', { name: 'Marina', bio: 'Hello' })],
  ['a new name', false, () => rider.patch('/me', { name: 'Someone Else' })],
  ['a new avatar', false, async () => rider.patch('/me', { avatarId: await uploadMedia(rider) })],
  [
    'the end of Plus',
    false,
    () => server.updateRider(rider, { plusExpiresAt: server.clock.now() }),
  ],
])('after %s the badge shows: %s', async (_, expected, change) => {
  await reviewRequest('approve');
  await change();
  expect((await moderator.get(`/riders/${rider.id}`)).verified).toBe(expected);
});
