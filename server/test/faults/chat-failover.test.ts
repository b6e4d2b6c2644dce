import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { addHours } from '@kitesurf/domain/time';
import { isAlertTime } from '@kitesurf/domain/wind-alert';
import { ChatClient } from '@kitesurf/kit/chat-client';
import { runStatement } from '@kitesurf/kit/databases';
import { addPendingSpot, createSession, signUpRider } from '@kitesurf/kit/seed';
import { expect, test } from 'vitest';
import { createDatabase, startServer } from './support';

const ROOM_COUNT = 20;
const ROOM_SIZE = 10;
const MESSAGES_PER_RIDER = 10;
const MESSAGE_INTERVAL_MS = 900;
const MAX_CONNECTIONS_PER_RIDER = 200;

// The processes use the real clock, and alerts fire only by day, so the spot goes where it is day.
const LOCATIONS = [
  { timeZone: 'America/Fortaleza', lat: -3.63, lng: -38.73 },
  { timeZone: 'Indian/Mauritius', lat: -20.3, lng: 57.5 },
  { timeZone: 'Pacific/Auckland', lat: -36.85, lng: 174.76 },
];

/** Like the app, it reconnects, rejoins and resends each message until it is acknowledged. */
async function runClient(rider, threadId, urls, offset) {
  const result = {
    sentIds: Array.from({ length: MESSAGES_PER_RIDER }, () => randomUUID()),
    sessions: [],
  };
  let acknowledgedCount = 0;
  for (let attempt = 0; attempt < MAX_CONNECTIONS_PER_RIDER; attempt++) {
    try {
      const chat = await ChatClient.connect(rider, urls[(offset + attempt) % urls.length]);
      result.sessions.push({ chat, joinedSequence: (await chat.joinThread(threadId)).sequence });
      for (; acknowledgedCount < MESSAGES_PER_RIDER; acknowledgedCount++) {
        await delay(MESSAGE_INTERVAL_MS + offset);
        const reply = await chat.sendMessage(threadId, 'Hello', result.sentIds[acknowledgedCount]);
        if (reply.type !== 'acknowledged') throw new Error(reply.message);
      }
      return result;
    } catch {
      await delay(200);
    }
  }
  throw new Error(`Only ${acknowledgedCount} messages were acknowledged`);
}

test('a killed instance and cut connections lose, repeat and reorder nothing', async () => {
  const databaseUrl = await createDatabase();
  const [stable, unstable] = [
    await startServer({ DATABASE_URL: databaseUrl }),
    await startServer({ DATABASE_URL: databaseUrl }),
  ];
  const riders = await Promise.all(
    Array.from({ length: ROOM_COUNT * ROOM_SIZE }, () => signUpRider(stable.url)),
  );
  const now = new Date();
  const location = LOCATIONS.find(
    ({ timeZone }) => isAlertTime(now, timeZone) && isAlertTime(addHours(now, 1), timeZone),
  );
  const spotId = await addPendingSpot(riders[0], {
    ...location,
    idealWind: { kite: { minKn: 1, maxKn: 60, dirs: [] }, wing: null },
  });
  await runStatement(databaseUrl, "update spots set status = 'approved'");
  const threadIds = await Promise.all(
    riders
      .slice(0, ROOM_COUNT)
      .map((host) => createSession(host, { spotId, startsAt: addHours(now, 30).toISOString() })),
  );
  for (const [index, rider] of riders.entries()) {
    await rider.put(`/sessions/${threadIds[index % ROOM_COUNT]}/attendance`, { state: 'going' });
    await rider.put(`/spots/${spotId}/follow`, { muted: false });
  }

  const queueAlertRuns = () =>
    runStatement(
      databaseUrl,
      "select graphile_worker.add_job('send-wind-alerts') from generate_series(1, 3)",
    );
  async function cutConnections() {
    await delay(1500);
    await queueAlertRuns();
    await runStatement(
      databaseUrl,
      `select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`,
    );
  }

  const clientRuns = Promise.all(
    riders.map((rider, index) =>
      runClient(
        rider,
        threadIds[index % ROOM_COUNT],
        [stable.url, unstable.url],
        Math.floor(index / ROOM_COUNT),
      ),
    ),
  );
  await cutConnections();
  await cutConnections();
  await unstable.sendSignal('SIGKILL');
  await unstable.launch();
  await cutConnections();
  await cutConnections();
  const results = await clientRuns;

  expect(results.filter(({ sessions }) => sessions.length > 1).length).toBeGreaterThan(0);
  for (const [index, { sentIds, sessions }] of results.entries()) {
    const history = (
      await riders[index].list(`/threads/${threadIds[index % ROOM_COUNT]}/messages?limit=100`)
    ).reverse();
    expect(
      history.filter(({ senderId }) => senderId === riders[index].id).map(({ id }) => id),
    ).toEqual(sentIds);
    // Each connection received an unbroken run of the history, and an open one received all of it.
    for (const { chat, joinedSequence } of sessions) {
      const expectedIds = history
        .filter(({ sequence }) => sequence > joinedSequence)
        .map(({ id }) => id);
      const listReceivedIds = () =>
        chat.frames.filter(({ type }) => type === 'message').map(({ id }) => id);
      const isOpen = chat.socket.readyState === chat.socket.OPEN;
      await expect
        .poll(listReceivedIds)
        .toEqual(isOpen ? expectedIds : expectedIds.slice(0, listReceivedIds().length));
    }
  }

  await queueAlertRuns();
  const countAlerts = () =>
    runStatement(
      databaseUrl,
      "select count(*)::int as alerts, count(distinct rider_id)::int as riders from notifications where kind = 'windAlert'",
    );
  await expect.poll(countAlerts).toEqual([{ alerts: riders.length, riders: riders.length }]);
});
