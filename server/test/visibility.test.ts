import { beforeEach, expect, test } from 'vitest';
import { notifyAbsentMembersJob } from '../src/features/chat/jobs';
import { fetchOperations, listRouteCases, requestRoute } from './route-table';
import { plantScene } from './scene';
import { useTestServer } from './support';

const POSTS = ['highlight', 'session', 'message', 'conditionReport', 'spotAccount', 'listing'];
const EVERYTHING_PERSONAL = [...POSTS, 'name', 'bio', 'directMessage'];

const server = useTestServer();
let scene;
beforeEach(async () => {
  // Content of earlier tests would push this test's off the first page.
  for (const table of ['spots', 'places', 'riders']) await server.db.deleteFrom(table).execute();
  scene = await plantScene(server);
  await notifyAbsentMembersJob.run(server.firstInstance.context, {
    threadIds: [scene.threadId, scene.sharedSessionId],
  });
  await server.runScheduledJob('send-wind-alerts');
});

/** Calls every GET route and the notification sync, and returns the names of the absent markers. */
async function listInvisibleMarkers(viewer = scene.viewer) {
  const routeCases = listRouteCases(scene);
  const getRoutes = Object.keys(await fetchOperations(server)).filter((route) =>
    route.startsWith('GET'),
  );
  expect(getRoutes.filter((route) => !routeCases[route])).toEqual([]);
  const responses = await Promise.all([
    // These two list the viewer's own blocks and flags, which name their targets.
    ...getRoutes
      .filter((route) => route !== 'GET /blocks' && route !== 'GET /me/export')
      .map((route) => requestRoute(viewer, route, routeCases[route])),
    ...[
      `/sessions/${scene.sharedSessionId}`,
      `/threads/${scene.sharedSessionId}/messages`,
      '/sessions?scope=mine',
      '/sessions?scope=invites',
    ].map((path) => viewer.request('GET', path)),
    viewer.request('POST', '/notifications/sync', { shownIds: [] }),
  ]);
  expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  const text =
    responses.map((response) => response.text).join() +
    JSON.stringify({ ...(await viewer.get('/me/export')), flags: [] });
  return Object.keys(scene.markers)
    .filter((name) => !text.includes(scene.markers[name]))
    .sort();
}

async function flagContent(reporter, types) {
  for (const targetType of types) {
    await reporter.post('/flags', {
      targetType,
      targetId: scene.ids[targetType],
      reason: 'spam',
      text: '',
    });
  }
}

async function flagByOthers(reporterCount) {
  for (let index = 0; index < reporterCount; index++) {
    const reporter = await server.addRider();
    await reporter.put(`/sessions/${scene.sharedSessionId}/attendance`, { state: 'going' });
    await flagContent(reporter, Object.keys(scene.ids));
  }
}

async function hideContent(types) {
  const moderator = await server.addModerator();
  for (const targetType of types) {
    await moderator.post('/moderation/sanctions', {
      targetType,
      targetId: scene.ids[targetType],
      action: 'hide',
      reason: 'Spam',
    });
  }
}

test.each([
  ['nothing has happened', () => undefined, []],
  [
    'the viewer blocks the author',
    () => scene.viewer.put(`/blocks/${scene.author.id}`),
    EVERYTHING_PERSONAL,
  ],
  [
    'the author blocks the viewer',
    () => scene.author.put(`/blocks/${scene.viewer.id}`),
    EVERYTHING_PERSONAL,
  ],
  [
    'the author is suspended',
    () => server.updateRider(scene.author, { status: 'suspended' }),
    EVERYTHING_PERSONAL,
  ],
  [
    'the author is deleted but not yet erased',
    () => scene.author.delete('/me', { confirm: 'DELETE' }),
    EVERYTHING_PERSONAL.filter((name) => name !== 'session' && name !== 'message'),
  ],
  ['a moderator hides the content', () => hideContent([...POSTS, 'place']), [...POSTS, 'place']],
  [
    'a moderator hides the spot',
    () => hideContent(['spot']),
    ['spot', 'session', 'conditionReport', 'spotAccount'],
  ],
  [
    'the viewer flags the content',
    () => flagContent(scene.viewer, [...POSTS, 'place']),
    [...POSTS, 'place'],
  ],
  ['the viewer flags the rider', () => flagContent(scene.viewer, ['rider']), ['bio', 'highlight']],
  ['two others flag everything', () => flagByOthers(2), []],
  ['three others flag everything', () => flagByOthers(3), [...POSTS, 'place']],
])('when %s, exactly the expected content is invisible', async (_, applyReason, expected) => {
  await applyReason();
  expect(await listInvisibleMarkers()).toEqual([...expected].sort());
});

test('an exclusive session leaves no trace once Plus has ended', async () => {
  await server.db
    .updateTable('sessions')
    .set({ exclusive: true })
    .where('id', '=', scene.ids.session)
    .execute();
  await server.updateRider(scene.viewer, { plusExpiresAt: server.clock.now() });
  expect(await listInvisibleMarkers()).toEqual(['session']);
  expect((await scene.viewer.list('/notifications')).map(({ kind }) => kind)).not.toContain(
    'sessionInvite',
  );
  expect((await scene.viewer.list('/spots?lat=-3.6&lng=-38.7'))[0].sessionStartTimes).toHaveLength(
    1,
  );
});

test('counts leave out a blocked rider', async () => {
  await scene.author.put(`/blocks/${scene.viewer.id}`);
  expect(await scene.viewer.get(`/spots/${scene.spotId}`)).toMatchObject({
    checkInCount: 0,
    sessions: [{ goingCount: 2, unreadCount: 0 }],
  });
});

test.each([
  ['hidden', () => hideContent(['listing', 'highlight'])],
  ['flagged three times', () => flagByOthers(3)],
  ['by a suspended author', () => server.updateRider(scene.author, { status: 'suspended' })],
])('media stops answering once its content is %s', async (_, applyReason) => {
  const listStatuses = () =>
    Promise.all(
      [scene.photoId, scene.ids.highlight].map(
        async (id) => (await server.signedOut.request('GET', `/media/${id}`)).status,
      ),
    );
  expect(await listStatuses()).toEqual([200, 200]);
  await applyReason();
  expect(await listStatuses()).toEqual([404, 404]);
});
