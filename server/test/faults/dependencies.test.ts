import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { addHours } from '@kitesurf/domain/time';
import { ChatClient } from '@kitesurf/kit/chat-client';
import { quoteDatabaseName, runMaintenanceStatement, runStatement } from '@kitesurf/kit/databases';
import {
  addPendingSpot,
  buildUploadBody,
  createSession,
  drawPhoto,
  signUpRider,
} from '@kitesurf/kit/seed';
import getPort from 'get-port';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { systemClock } from '../../src/platform/clock';
import { startOpenMeteo } from '../open-meteo';
import { expectError, joinChat } from '../support';
import { createDatabase, startServer } from './support';

test('mail queued while SMTP is down arrives once it is back', async () => {
  const port = await getPort();
  const server = await startServer({ SMTP_URL: `smtp://127.0.0.1:${port}` });
  const email = 'ana@example.com';
  const rider = await signUpRider(server.url, { email });
  await rider.post('/auth/reset-code', { email });
  await expect.poll(() => server.readLog()).toContain('ECONNREFUSED');

  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _, done) {
      mails.push(await text(stream));
      done();
    },
  });
  smtp.listen(port, '127.0.0.1');
  onTestFinished(() => smtp.close());
  await expect.poll(() => mails).toHaveLength(1);
  expect(
    await rider.post('/auth/reset', {
      email,
      code: /code is (\d{6})/.exec(mails[0])[1],
      password: 'maré-cheia-22',
    }),
  ).toMatchObject({ riderId: rider.id });
});

test.each([
  ['down', (upstream) => upstream.close()],
  ['slow', (upstream) => (upstream.behaviour = 'hanging')],
])('with the forecast source %s, spots still list', async (_, breakSource) => {
  const upstream = await startOpenMeteo(systemClock);
  onTestFinished(upstream.close);
  const rider = await signUpRider(
    (await startServer({ FORECAST_SOURCE: 'open-meteo', OPEN_METEO_URL: upstream.url })).url,
  );
  await addPendingSpot(rider);
  breakSource(upstream);
  const forecast = rider.request('GET', '/forecast?lat=-2.79&lng=-40.51');
  expect(await rider.list('/spot-outlooks?lat=-3.6&lng=-38.7')).toMatchObject([{ wind: null }]);
  await expectError(forecast, 'forecast_unavailable');
});

test('an unwritable media directory gives a clear error until it is fixed', async () => {
  const server = await startServer();
  const rider = await signUpRider(server.url);
  const uploadPhoto = async () =>
    rider.request('POST', '/media', buildUploadBody(await drawPhoto()));
  // A file in its place, because permissions do not stop root.
  const mediaPath = path.join(server.directory, 'media');
  await writeFile(mediaPath, '');
  await expectError(uploadPhoto(), 'storage_unavailable');
  await rm(mediaPath);
  expect((await uploadPhoto()).status).toBe(200);
});

test('the health check follows the database', async () => {
  const databaseUrl = await createDatabase();
  const server = await startServer({ DATABASE_URL: databaseUrl });
  const getHealth = async () => (await fetch(`${server.url}/health`)).status;
  await runMaintenanceStatement(
    `alter database ${quoteDatabaseName(databaseUrl)} allow_connections false`,
  );
  await runMaintenanceStatement(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = '${new URL(databaseUrl).pathname.slice(1)}' and usename = current_user`);
  await expect.poll(getHealth).toBe(503);
  await runMaintenanceStatement(
    `alter database ${quoteDatabaseName(databaseUrl)} allow_connections true`,
  );
  await expect.poll(getHealth).toBe(200);
});

test('a flooding client is dropped without the server growing', async () => {
  const server = await startServer();
  const chat = await ChatClient.connect(await signUpRider(server.url));
  const memoryBeforeMb = await server.measureMemoryMb();
  const frame = JSON.stringify({
    type: 'message',
    id: randomUUID(),
    threadId: randomUUID(),
    text: 'x'.repeat(1000),
  });
  for (let index = 0; index < 100_000; index++) chat.socket.send(frame);
  await chat.closed;
  expect((await server.measureMemoryMb()) - memoryBeforeMb).toBeLessThan(30);
});

test('a client that stops reading is dropped while the others keep chatting', async () => {
  const databaseUrl = await createDatabase();
  const server = await startServer({ DATABASE_URL: databaseUrl });
  const rider = await signUpRider(server.url);
  const spotId = await addPendingSpot(rider);
  await runStatement(databaseUrl, "update spots set status = 'approved'");
  const threadId = await createSession(rider, {
    spotId,
    startsAt: addHours(new Date(), 30).toISOString(),
  });
  const stalled = await joinChat(rider, threadId);
  stalled.socket.pause();

  // 20 MB in all, which is more than the operating system's socket buffers hold.
  const [burstCount, burstSize] = [60, 100];
  for (let burst = 0; burst < burstCount; burst++) {
    const sender = await joinChat(rider, threadId);
    for (let index = 0; index < burstSize; index++) {
      sender.sendFrame({ type: 'message', id: randomUUID(), threadId, text: '風'.repeat(1000) });
    }
    await expect.poll(() => sender.messageTexts.length).toBe(burstSize);
    sender.socket.close();
  }
  stalled.socket.resume();
  expect(await stalled.closed).toBe(1006);
  expect(stalled.messageTexts.length).toBeLessThan(burstCount * burstSize);
});
