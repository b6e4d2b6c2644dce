import { beforeAll, expect, test } from 'vitest';
import { fetchOperations, listRouteCases, requestRoute } from './route-table';
import { plantScene } from './scene';
import { useTestServer } from './support';

const server = useTestServer();
let scene;
beforeAll(async () => {
  scene = await plantScene(server);
});

const FREE_REFUSALS = { plus: 'plus_required', moderator: 'forbidden' };
const refuseAll = (accessLevels, code) =>
  Object.fromEntries(accessLevels.map((access) => [access, code]));

test('the table lists exactly the routes of the production server', async () => {
  expect(Object.keys(listRouteCases(scene)).sort()).toEqual(
    Object.keys(await fetchOperations(server)).sort(),
  );
});

test.each([
  [
    'signed-out',
    () => server.signedOut,
    refuseAll(['account', 'rider', 'plus', 'moderator'], 'unauthenticated'),
  ],
  ['free', () => server.addRider(), FREE_REFUSALS],
  [
    'expired',
    async () => server.updateRider(await server.addRider(), { plusExpiresAt: server.clock.now() }),
    FREE_REFUSALS,
  ],
  ['Plus', () => server.addPlusRider(), { moderator: 'forbidden' }],
  ['moderator', () => server.addModerator(), { plus: 'plus_required' }],
  [
    'suspended',
    async () => server.updateRider(await server.addPlusRider(), { status: 'suspended' }),
    refuseAll(['rider', 'plus', 'moderator'], 'suspended'),
  ],
])(
  "a %s caller gets the listed answer for another rider's ids",
  async (_, createCaller, refusals) => {
    const caller = await createCaller();
    for (const [route, routeCase] of Object.entries(listRouteCases(scene))) {
      const { status, body } = await requestRoute(caller, route, routeCase);
      const refusal = refusals[routeCase.access ?? 'rider'];
      if (refusal) expect.soft(body?.code, route).toBe(refusal);
      else expect.soft(status, route).toBeOneOf(routeCase.status ? [routeCase.status] : [200, 204]);
    }
  },
);
