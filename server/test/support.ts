import { once } from 'node:events';
import { createServer } from 'node:http';
import { ChatClient } from '@kitesurf/kit/chat-client';
import { START_TIME } from '@kitesurf/kit/fakes';
import { createSession } from '@kitesurf/kit/seed';
import { TestServer } from '@kitesurf/kit/test-server';
import { afterAll, beforeAll, beforeEach, expect } from 'vitest';

/** One server and database per test file. The clock and the wind are reset before each test. */
export function useTestServer(options?) {
  const server = new TestServer();
  beforeAll(() => server.start(options));
  beforeEach(() => {
    server.clock.time = START_TIME;
    server.forecast.script = null;
  });
  afterAll(() => server.stop());
  return server;
}

export async function expectError(responsePromise, code, details?) {
  expect((await responsePromise).body).toMatchObject({ code, ...(details && { details }) });
}

export async function listField(rider, path, field) {
  return (await rider.list(path)).map((item) => item[field]);
}

export async function listSortedStatuses(responsePromises) {
  return (await Promise.all(responsePromises)).map(({ status }) => status).sort();
}

/** A session at a new spot, 5 hours from now, that `guests` are going to. */
export async function planSession(server, host, guests = [], fields = {}) {
  const spotId = await server.addSpot({}, host);
  const id = await createSession(host, { spotId, startsAt: server.getTimeInHours(5), ...fields });
  for (const guest of guests) await guest.put(`/sessions/${id}/attendance`, { state: 'going' });
  return { id, spotId, path: `/sessions/${id}` };
}

export async function joinChat(rider, threadId, baseUrl?) {
  const chat = await ChatClient.connect(rider, baseUrl);
  expect(await chat.joinThread(threadId)).toMatchObject({ type: 'joined' });
  return chat;
}

export async function startHttpServer(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  return {
    port,
    url: `http://127.0.0.1:${port}`,
    close: () => server.close().closeAllConnections(),
  };
}
