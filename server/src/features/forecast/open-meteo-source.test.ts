import { ApiClient } from '@kitesurf/kit/api-client';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startOpenMeteo } from '../../../test/open-meteo';
import { expectError, useTestServer } from '../../../test/support';
import { createLogger } from '../../platform/logger';
import { createOpenMeteoSource } from './open-meteo-source';

const logger = createLogger('silent');
const options = {
  overrideParts: ({ db }) => ({
    logger,
    forecast: createOpenMeteoSource({
      db,
      logger,
      origin: upstream.url,
      apiKey: 'key',
      timeoutMs: 2000,
    }),
  }),
};
const server = useTestServer(options);
const upstream = await startOpenMeteo(server.clock);
afterAll(upstream.close);

let rider;
let path;
let testCount = 0;
beforeEach(async () => {
  Object.assign(upstream, { behaviour: 'normal', queries: [] });
  rider = await server.addRider();
  path = `/forecast?lat=${-3.7 - ++testCount / 10}&lng=-38.73`;
});

test('the answer is in knots from a sea cell, and a missing value stays null', async () => {
  const { hourly } = await rider.get(path);
  expect(hourly.wind_speed_10m.slice(0, 3)).toEqual([19.4, null, 19.4]);
  expect(hourly.wind_gusts_10m).toEqual(Array(192).fill(24.1));
  expect(upstream.queries).toMatchObject([{ cell_selection: 'sea', apikey: 'key' }]);
});

test('many riders on two instances cause one upstream call', async () => {
  const otherInstance = new ApiClient(
    (await server.addInstance(options)).context.settings.publicUrl,
    rider.tokens,
  );
  await Promise.all(
    Array.from({ length: 20 }, (_, index) => (index % 2 ? rider : otherInstance).get(path)),
  );
  expect(upstream.queries).toHaveLength(1);
});

test.each([
  [59, 1],
  [60, 2],
])('after %d minutes the source has been called %d times', async (minutes, callCount) => {
  await rider.get(path);
  server.clock.advanceMinutes(minutes);
  await rider.get(path);
  expect(upstream.queries).toHaveLength(callCount);
});

test.each(['rate-limited', 'hanging'])(
  'a %s source is replaced by its last answer, with its age',
  async (behaviour) => {
    const first = await rider.get(path);
    upstream.behaviour = behaviour;
    server.clock.advanceMinutes(120);
    expect(await rider.get(path)).toEqual(first);
  },
);

test.each(['rate-limited', 'wrong-unit'])(
  'with nothing cached, a %s source is unavailable',
  async (behaviour) => {
    upstream.behaviour = behaviour;
    await expectError(rider.request('GET', path), 'forecast_unavailable');
  },
);
