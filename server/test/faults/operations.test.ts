import { cp } from 'node:fs/promises';
import path from 'node:path';
import { addHours } from '@kitesurf/domain/time';
import { ChatClient } from '@kitesurf/kit/chat-client';
import {
  createSession,
  PASSWORD,
  postMessage,
  signInRider,
  signUpRider,
  uploadMedia,
} from '@kitesurf/kit/seed';
import { PROJECT_ROOT } from '@kitesurf/kit/server-process';
import { execa } from 'execa';
import { expect, test } from 'vitest';
import { createDatabase, runAdmin, startServer } from './support';

const EMAIL = 'operator@example.com';
const importSpots = (databaseUrl) =>
  runAdmin(databaseUrl, 'import', 'spots', 'dev/server/data/spots.csv');

test('without settings the server names every missing one and exits', async () => {
  const { exitCode, stderr } = await execa('npm', ['start'], {
    cwd: PROJECT_ROOT,
    extendEnv: false,
    env: { PATH: process.env.PATH },
    reject: false,
  });
  expect(exitCode).toBe(1);
  expect(stderr.match(/\w+(?=: missing)/g).sort()).toEqual([
    'DATABASE_URL',
    'FORECAST_SOURCE',
    'JWT_SECRET',
    'MAIL_FROM',
    'MEDIA_DIR',
    'PUBLIC_URL',
    'SMTP_URL',
  ]);
});

test('an operator goes from an empty database to a community on two instances', async () => {
  const settings = { DATABASE_URL: await createDatabase({ isEmpty: true }) };
  const [first, second] = await Promise.all([startServer(settings), startServer(settings)]);
  await signUpRider(first.url, { email: EMAIL });
  expect(await importSpots(settings.DATABASE_URL)).toBe('Added 29 and updated 0 spots.');
  await runAdmin(settings.DATABASE_URL, 'moderator', 'appoint', EMAIL.toUpperCase());
  await runAdmin(settings.DATABASE_URL, 'plus', 'grant', EMAIL);
  expect(await (await signInRider(second.url, EMAIL)).get('/me')).toMatchObject({
    role: 'moderator',
    plus: true,
  });
});

test('SIGTERM stops the server cleanly, even with a silent socket', async () => {
  const server = await startServer();
  (await ChatClient.connect(await signUpRider(server.url))).socket.pause();
  expect(await server.sendSignal('SIGTERM')).toBe(0);
});

test('logs are JSON with request ids, and hold no secrets, messages or coordinates', async () => {
  const databaseUrl = await createDatabase();
  await importSpots(databaseUrl);
  const server = await startServer({ DATABASE_URL: databaseUrl });
  const rider = await signUpRider(server.url, { email: EMAIL });
  const { headers, body } = await rider.request('GET', '/spots?lat=-3.61234&lng=-38.71234');
  await postMessage(
    rider,
    await createSession(rider, {
      spotId: body.items[0].id,
      startsAt: addHours(new Date(), 30).toISOString(),
    }),
    'Private words',
  );
  await server.sendSignal('SIGTERM');

  const log = await server.readLog();
  expect(
    log
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toContainEqual(
    expect.objectContaining({ reqId: headers.get('x-request-id'), route: '/spots', status: 200 }),
  );
  expect(
    [
      PASSWORD,
      EMAIL,
      rider.tokens.accessToken,
      rider.tokens.refreshToken,
      'Private words',
      '3.61234',
    ].filter((secret) => log.includes(secret)),
  ).toEqual([]);
});

test('a backup restores into an empty database', async () => {
  const databaseUrl = await createDatabase();
  await importSpots(databaseUrl);
  const original = await startServer({ DATABASE_URL: databaseUrl });
  const rider = await signUpRider(original.url, { email: EMAIL });
  const profile = await rider.patch('/me', { avatarId: await uploadMedia(rider) });

  const [dumpPath, mediaCopy] = ['backup.dump', 'media-copy'].map((name) =>
    path.join(original.directory, name),
  );
  await execa('pg_dump', ['--format=custom', `--file=${dumpPath}`, databaseUrl]);
  await cp(path.join(original.directory, 'media'), mediaCopy, { recursive: true });
  const restoredUrl = await createDatabase({ isEmpty: true });
  await execa('pg_restore', ['--no-owner', '--exit-on-error', `--dbname=${restoredUrl}`, dumpPath]);

  const restoredRider = await signInRider(
    (await startServer({ DATABASE_URL: restoredUrl, MEDIA_DIR: mediaCopy })).url,
    EMAIL,
  );
  expect(await restoredRider.get('/me')).toEqual(profile);
  expect(await restoredRider.list('/spots?lat=-3&lng=-40&q=prea')).toMatchObject([
    { name: 'Preá' },
  ]);
  expect((await restoredRider.request('GET', `/media/${profile.avatarId}`)).status).toBe(200);
});
