import { readdir } from 'node:fs/promises';
import {
  addPendingSpot,
  PASSWORD,
  signInRider,
  signUpRider,
  uploadMedia,
} from '@kitesurf/kit/seed';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { plantScene } from '../../../test/scene';
import { useTestServer } from '../../../test/support';

const server = useTestServer();
const selectRows = async (query) => (await query.execute(server.db)).rows;
const deleteAccount = (rider) => rider.delete('/me', { confirm: 'DELETE' });

async function dumpRiderTables() {
  const tables = await selectRows(sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname in ('public', 'graphile_worker') and tablename not in ('cities', 'tide_stations')`);
  return JSON.stringify(
    await Promise.all(tables.map(({ name }) => selectRows(sql`table ${sql.raw(name)}`))),
  );
}

test('every reference, except to a city, cascades or is set to null', async () => {
  expect(
    await selectRows(sql`
    select conname from pg_constraint
    where contype = 'f' and confrelid <> 'cities'::regclass and confdeltype not in ('c', 'n')`),
  ).toEqual([]);
});

test('the export covers every table that refers to a rider', async () => {
  const tables = await selectRows(
    sql`select distinct replace(conrelid::regclass::text, '_', '') as name from pg_constraint where confrelid = 'riders'::regclass`,
  );
  const exportedNames = Object.keys(await (await server.addRider()).get('/me/export')).map((name) =>
    name.toLowerCase(),
  );
  // A flag's copy would tell its author that they were flagged, and a reset code is a secret.
  expect(
    tables
      .map(({ name }) => name)
      .filter((name) => !exportedNames.includes(name))
      .sort(),
  ).toEqual(['flagcopies', 'passwordresets']);
});

test('after the clean-up no table or file holds the name, email or media', async () => {
  const { author, viewer, markers } = await plantScene(server);
  const { email } = await author.get('/me');
  await author.post('/me/verification', { selfieId: await uploadMedia(author) });
  await author.post('/auth/reset-code', { email });
  await addPendingSpot(author, { name: markers.name });
  await viewer.post('/flags', {
    targetType: 'rider',
    targetId: author.id,
    reason: 'spam',
    text: '',
  });
  expect(await dumpRiderTables()).toContain(email);

  await deleteAccount(author);
  await server.runQueuedJobs();

  const dump = await dumpRiderTables();
  const remaining = Object.entries({ ...markers, email }).filter(([, text]) => dump.includes(text));
  expect(remaining.map(([name]) => name)).toEqual(['spot', 'place', 'session', 'message']);
  expect(
    (await readdir(server.mediaDirectory, { recursive: true })).filter((name) =>
      name.includes('.'),
    ),
  ).toEqual([]);
  expect(await selectRows(sql`select id, status from rider_tombstones`)).toEqual([
    { id: author.id, status: 'deleted' },
  ]);
});

test('session messages lose their sender at once', async () => {
  const { author, viewer, markers, sharedSessionId } = await plantScene(server);
  await deleteAccount(author);
  expect(await viewer.list(`/threads/${sharedSessionId}/messages`)).toMatchObject([
    { text: markers.message, sender: null, senderId: null },
  ]);
});

test("the export has the rider's data and no secrets", async () => {
  const { author, markers } = await plantScene(server);
  const { text } = await author.request('GET', '/me/export');
  expect(Object.values(markers).filter((marker) => !text.includes(marker))).toEqual([]);
  expect(text).not.toMatch(/argon2|Hash/);
});

test('the email can sign up afresh', async () => {
  const rider = await signUpRider(server.url, { email: 'again@example.com' });
  await deleteAccount(rider);
  expect((await signUpRider(server.url, { email: 'again@example.com' })).id).not.toBe(rider.id);
});

test.each([
  ['incorrect', 401],
  [PASSWORD, 200],
])('the web page, given the password %s, answers %d', async (password, status) => {
  const { email } = await (await server.addRider()).get('/me');
  const response = await fetch(`${server.url}/delete-account`, {
    method: 'POST',
    body: new URLSearchParams({ email, password, confirm: 'DELETE' }),
  });
  const canSignIn = await signInRider(server.url, email).then(
    () => true,
    () => false,
  );
  expect([response.status, canSignIn]).toEqual([status, status !== 200]);
});
