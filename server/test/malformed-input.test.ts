import { ChatClient } from '@kitesurf/kit/chat-client';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { fetchOperations, listRouteCases, requestRoute } from './route-table';
import { plantScene } from './scene';
import { expectError, useTestServer } from './support';

const encodeCursor = (text) => Buffer.from(text).toString('base64url');
const BAD_VALUES = [
  null,
  true,
  '',
  'a\0b',
  'x'.repeat(5000),
  "'; --",
  -1,
  2 ** 31,
  1e308,
  0.5,
  [null],
  { nested: {} },
  '0000-01-01',
  '0000-01-01T00:00:00Z',
  encodeCursor('a b'),
  encodeCursor('\0 \0'),
];
const VALUES_PER_FIELD = 7;

const server = useTestServer();
let scene;
beforeAll(async () => {
  scene = await plantScene(server);
});

/** Functions that each put a value into one parameter or body field of a valid request. */
function listMutators(operation, routeCase) {
  const bodySchema = operation.requestBody?.content['application/json']?.schema;
  const bodyFields = (bodySchema?.oneOf ?? bodySchema?.anyOf ?? [bodySchema]).flatMap((schema) =>
    Object.keys(schema?.properties ?? {}),
  );
  return [
    ...(operation.parameters ?? []).map(
      ({ name, in: location }) =>
        (value) =>
          location === 'path'
            ? { ...routeCase, [name]: value }
            : { ...routeCase, query: { ...routeCase.query, [name]: value } },
    ),
    ...bodyFields.map((name) => (value) => ({
      ...routeCase,
      body: { ...routeCase.body, [name]: value },
    })),
    ...(routeCase.body ? [(value) => ({ ...routeCase, body: value })] : []),
  ];
}

test('no malformed request to any route gives a 5xx', async () => {
  const operations = await fetchOperations(server);
  let requestCount = 0;
  for (const [route, routeCase] of Object.entries(listRouteCases(scene))) {
    const caller = await server.updateRider(await server.addPlusRider(), { role: 'moderator' });
    for (const mutateRequest of listMutators(operations[route], routeCase)) {
      const [values] = fc.sample(
        fc.subarray(BAD_VALUES, { minLength: VALUES_PER_FIELD, maxLength: VALUES_PER_FIELD }),
        { seed: requestCount, numRuns: 1 },
      );
      await Promise.all(
        values.map(async (value) => {
          const request = mutateRequest(value);
          const { status } = await requestRoute(caller, route, request);
          expect
            .soft(status, `${route} ${JSON.stringify(request).slice(0, 300)}`)
            .toBeLessThan(500);
        }),
      );
      requestCount += values.length;
    }
  }
  expect(requestCount).toBeGreaterThan(2000);
});

test.each([
  ['application/json', '{"email":'],
  ['text/xml', '<a/>'],
  ['application/json', '{"__proto__":{}}'],
])('a %s body of %s is refused', async (type, body) => {
  const response = await fetch(`${server.url}/auth/sign-in`, {
    method: 'POST',
    headers: { 'content-type': type },
    body,
  });
  expect(await response.json()).toMatchObject({ code: 'invalid_input' });
});

test('a body past the limit is refused', async () => {
  await expectError(
    scene.viewer.request('PATCH', '/me', { bio: 'x'.repeat(65_000) }),
    'body_too_large',
  );
});

test('each malformed frame gets an error, and the socket keeps working', async () => {
  const valid = { type: 'message', threadId: scene.threadId, id: scene.tripId, text: 'Hello' };
  const frames = [
    '{',
    Buffer.from([0xff, 0]),
    ...fc.sample(fc.json(), 50),
    ...['a\0b', '\ud800', ' ', 7].map((text) => JSON.stringify({ ...valid, text })),
    ...BAD_VALUES.flatMap((value) =>
      ['type', 'threadId', 'id'].map((name) => JSON.stringify({ ...valid, [name]: value })),
    ),
  ];
  const chat = await ChatClient.connect(scene.viewer);
  for (const frame of frames) chat.socket.send(frame);
  await chat.exchangeFrame(valid, ['acknowledged']);
  expect(chat.frames.filter(({ code }) => code === 'invalid_input')).toHaveLength(frames.length);
});
