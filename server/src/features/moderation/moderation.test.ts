import { randomUUID } from 'node:crypto';
import { LISTING_DEFAULTS, postListing, postMessage, SPOT_DEFAULTS } from '@kitesurf/kit/seed';
import { beforeEach, expect, test } from 'vitest';
import {
  expectError,
  listField,
  listSortedStatuses,
  planSession,
  useTestServer,
} from '../../../test/support';

const server = useTestServer();
let moderator, author, bystander, target;
beforeEach(async () => {
  [moderator, author, bystander] = await Promise.all([
    server.addModerator(),
    server.addPlusRider(),
    server.addRider(),
  ]);
  target = { targetType: 'listing', targetId: await postListing(author, { title: 'Scam' }) };
});

async function addFlag(reporter?) {
  const rider = reporter ?? (await server.addRider());
  await rider.post('/flags', { ...target, reason: 'spam', text: '' });
  return rider;
}
const decideFlags = (action, actor = moderator) =>
  actor.request('POST', '/moderation/flag-decisions', {
    ...target,
    action,
    reason: 'Against the rules',
  });
const canSeeListing = async (rider) =>
  (await rider.request('GET', `/listings/${target.targetId}`)).status === 200;
const findFlagGroup = async () =>
  (await moderator.list('/moderation/flags')).find(({ targetId }) => targetId === target.targetId);
const undoDecision = async (logIndex = 0) =>
  moderator.request(
    'POST',
    `/moderation/log/${(await moderator.list('/moderation/log'))[logIndex].id}/undo`,
  );

test("one rider's repeated flag counts once", async () => {
  const reporter = await addFlag();
  await Promise.all([addFlag(reporter), addFlag(reporter), addFlag()]);
  expect([(await findFlagGroup()).flags.length, await canSeeListing(bystander)]).toEqual([2, true]);
});

test('moderators are notified of a flag', async () => {
  await addFlag();
  expect(await listField(moderator, '/notifications', 'path')).toEqual(['/moderation']);
});

test('a flag keeps a copy that an edit does not change', async () => {
  await addFlag();
  await author.put(`/listings/${target.targetId}`, {
    ...LISTING_DEFAULTS,
    cityId: 1,
    title: 'Innocent',
  });
  expect((await findFlagGroup()).text).toContain('Scam');
});

test('the copy is erased 30 days after the flag is closed', async () => {
  await addFlag();
  await decideFlags('dismiss');
  server.clock.advanceMinutes(30 * 24 * 60);
  await server.runScheduledJob('clean-up');
  expect(
    await server.db
      .selectFrom('flagCopies')
      .select('text')
      .where('authorId', '=', author.id)
      .execute(),
  ).toEqual([]);
});

test('dismissal restores content for everyone but its reporters', async () => {
  const [reporter] = await Promise.all([addFlag(), addFlag(), addFlag()]);
  await decideFlags('dismiss');
  expect([await canSeeListing(bystander), await canSeeListing(reporter)]).toEqual([true, false]);
});

test('two moderators acting at once give one decision', async () => {
  await addFlag();
  const colleague = await server.addModerator();
  expect(
    await listSortedStatuses([decideFlags('hide'), decideFlags('dismiss', colleague)]),
  ).toEqual([204, 409]);
});

test('hiding tells the author why', async () => {
  await addFlag();
  await decideFlags('hide');
  expect(await author.list('/notifications')).toMatchObject([
    { title: 'A moderator hid your listing', body: 'Against the rules' },
  ]);
});

test('undoing a hide restores the content and reopens its flags', async () => {
  await addFlag();
  await decideFlags('hide');
  expect(await canSeeListing(bystander)).toBe(false);
  await undoDecision();
  expect([await canSeeListing(bystander), (await findFlagGroup()).flags.length]).toEqual([true, 1]);
});

test('undoing a suspension restores the rider, while the flagged content stays hidden', async () => {
  await addFlag();
  await decideFlags('suspend');
  await undoDecision();
  expect([(await author.get('/me')).status, await canSeeListing(bystander)]).toEqual([
    'active',
    false,
  ]);
});

test('a flag can be decided after a block has removed its message', async () => {
  const thread = await author.post('/direct-threads', { riderId: bystander.id });
  target = { targetType: 'message', targetId: await postMessage(author, thread.id, 'Abuse') };
  await addFlag(bystander);
  await bystander.put(`/blocks/${author.id}`);
  await decideFlags('suspend');
  expect([(await author.get('/me')).status, await findFlagGroup()]).toEqual([
    'suspended',
    undefined,
  ]);
});

test('hiding a spot cancels its sessions with notice', async () => {
  const { spotId } = await planSession(server, author, [bystander]);
  await moderator.post('/moderation/sanctions', {
    targetType: 'spot',
    targetId: spotId,
    action: 'hide',
    reason: 'Closed beach',
  });
  expect(await listField(bystander, '/notifications', 'kind')).toEqual(['sessionCancelled']);
});

test('a suspended rider can read the reason', async () => {
  await moderator.post('/moderation/sanctions', { ...target, action: 'suspend', reason: 'Fraud' });
  expect(await author.get('/me')).toMatchObject({ status: 'suspended', suspensionReason: 'Fraud' });
});

test('suspending a host cancels their sessions with notice, and an undo leaves them cancelled', async () => {
  const { path } = await planSession(server, author, [bystander]);
  await moderator.post('/moderation/sanctions', { ...target, action: 'suspend', reason: 'Fraud' });
  expect(await listField(bystander, '/notifications', 'kind')).toEqual(['sessionCancelled']);
  await undoDecision();
  expect((await bystander.get(path)).status).toBe('cancelled');
});

test('edits are undone newest first', async () => {
  const spotId = await server.addSpot({ name: 'Original' });
  for (const name of ['Second', 'Third']) {
    await moderator.put(`/moderation/spots/${spotId}`, {
      ...SPOT_DEFAULTS,
      name,
      reason: 'Spelling',
    });
  }
  await expectError(undoDecision(1), 'cannot_undo');
  await undoDecision(0);
  expect((await bystander.get(`/spots/${spotId}`)).spot.name).toBe('Second');
});

test('a correction is queued with its spot', async () => {
  const spotId = await server.addSpot();
  await bystander.post(`/spots/${spotId}/corrections`, {
    id: randomUUID(),
    text: 'There is a reef here.',
  });
  expect(await moderator.list('/moderation/submissions')).toMatchObject([
    { targetType: 'correction', correctionText: 'There is a reef here.', spot: { id: spotId } },
  ]);
});

test('a private message reaches moderators only through a flag', async () => {
  const thread = await author.post('/direct-threads', { riderId: bystander.id });
  target = {
    targetType: 'message',
    targetId: await postMessage(author, thread.id, 'Private words'),
  };
  expect(await listField(moderator, '/moderation/feed?limit=100', 'text')).not.toContain(
    'Private words',
  );
  await addFlag(bystander);
  expect((await findFlagGroup()).text).toBe('Private words');
});
