import { randomUUID } from 'node:crypto';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { postMessage } from '@kitesurf/kit/seed';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { planSession, startHttpServer, useTestServer } from '../../../test/support';
import { createLogger } from '../../platform/logger';
import { queueNotifications } from './queue';

const UNREGISTERED = {
  status: 'error',
  message: 'Not registered',
  details: { error: 'DeviceNotRegistered' },
};
let expo;

const expoServer = await startHttpServer(async (request, response) => {
  const body = await json(
    request.headers['content-encoding'] === 'gzip' ? request.pipe(createGunzip()) : request,
  );
  if (expo.failureStatus || body.length > 100) {
    response
      .writeHead(expo.failureStatus ?? 400)
      .end(JSON.stringify({ errors: [{ code: 'FAILED', message: 'Failed' }] }));
  } else if (request.url.includes('getReceipts')) {
    response.end(
      JSON.stringify({
        data: Object.fromEntries(body.ids.map((id) => [id, expo.receipt ?? { status: 'ok' }])),
      }),
    );
  } else {
    expo.messages.push(...body);
    response.end(
      JSON.stringify({ data: body.map(() => expo.ticket ?? { status: 'ok', id: randomUUID() }) }),
    );
  }
});
afterAll(expoServer.close);
// The SDK reads its address when it is imported.
process.env.EXPO_BASE_URL = expoServer.url;
const { createExpoPushSender } = await import('../../platform/expo-push');
const server = useTestServer({
  overrideParts: () => ({ push: createExpoPushSender(), logger: createLogger('silent') }),
});

let rider, sender, token;
beforeEach(async () => {
  expo = { messages: [] };
  [rider, sender] = [await server.addRider(), await server.addRider('Marina')];
  token = `ExponentPushToken[${randomUUID()}]`;
  await rider.put('/me/push-token', { token });
});

async function runJobsWithoutDelay() {
  await sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`.execute(
    server.db,
  );
  await server.runQueuedJobs();
}

async function requestConnection() {
  await sender.put(`/connections/${rider.id}`);
  await runJobsWithoutDelay();
}

const syncDevice = async () => (await rider.post('/notifications/sync', { shownIds: [] })).items;
const listStoredTokens = () =>
  server.db.selectFrom('pushTokens').select('token').where('token', '=', token).execute();

test('a pushed notification is not delivered again on sync', async () => {
  await requestConnection();
  expect(expo.messages).toMatchObject([
    { to: token, title: 'Marina', data: { path: `/riders/${sender.id}` } },
  ]);
  expect(await syncDevice()).toEqual([]);
});

test('a synced notification is not pushed', async () => {
  await sender.put(`/connections/${rider.id}`);
  await syncDevice();
  await runJobsWithoutDelay();
  expect(expo.messages).toEqual([]);
});

test('250 notifications go out within the batch limit', async () => {
  await queueNotifications(
    server.db,
    server.clock.now(),
    Array(250).fill({ riderId: rider.id, kind: 'moderationWork' }),
  );
  await runJobsWithoutDelay();
  expect(expo.messages).toHaveLength(250);
});

test('a server error is retried', async () => {
  expo.failureStatus = 503;
  await requestConnection();
  expo.failureStatus = undefined;
  await runJobsWithoutDelay();
  expect(expo.messages).toHaveLength(1);
});

test('a ticket for an unregistered device drops its token', async () => {
  expo.ticket = UNREGISTERED;
  await requestConnection();
  expect(await listStoredTokens()).toEqual([]);
});

test('a receipt for an unregistered device drops its token', async () => {
  expo.receipt = UNREGISTERED;
  await requestConnection();
  server.clock.advanceMinutes(15);
  await server.runScheduledJob('read-push-receipts');
  expect(await listStoredTokens()).toEqual([]);
});

test('any other failed ticket falls back to the sync', async () => {
  expo.ticket = { status: 'error', message: 'Failed', details: { error: 'InvalidCredentials' } };
  await requestConnection();
  expect(await syncDevice()).toHaveLength(1);
});

test('signing out drops the token', async () => {
  await rider.post('/auth/sign-out', rider.tokens);
  expect(await listStoredTokens()).toEqual([]);
});

test.each([
  [0, ['Marina: one']],
  [2, []],
])('a member who has read %d of 2 messages is pushed %j', async (sequence, bodies) => {
  const { id } = await planSession(server, sender, [rider]);
  for (const text of ['one', 'two']) await postMessage(sender, id, text);
  await rider.put(`/threads/${id}/read-marker`, { sequence });
  await runJobsWithoutDelay();
  expect(expo.messages.map(({ title, body }) => `${title}: ${body}`)).toEqual(bodies);
});
