import { expect, test } from 'vitest';
import sampleWeeks from '../../../data/sample-week.json';
import { expectError, useTestServer } from '../../../test/support';
import { createBundledSource } from './bundled-source';

const server = useTestServer({ overrideParts: () => ({ forecast: createBundledSource() }) });

test("the nearest region's week is replayed from local midnight for 8 days", async () => {
  const { source, hourly } = await (await server.addRider()).get('/forecast?lat=-2.79&lng=-40.51');
  const tuesday = sampleWeeks
    .find(({ region }) => region === 'Western Ceará')
    .speedKn.slice(24, 48);
  expect([source, hourly.time[0], hourly.time.length]).toEqual([
    'bundled',
    '2027-08-10T03:00',
    192,
  ]);
  expect(hourly.wind_speed_10m.slice(0, 24)).toEqual(tuesday);
});

test('no hour is lost when the clocks go back', async () => {
  server.clock.time = new Date('2027-10-31T10:00Z');
  const { hourly } = await (await server.addRider()).get('/forecast?lat=36.01&lng=-5.6');
  expect(new Set(hourly.time).size).toBe(193);
});

test.each(['lat=&lng=0', 'lat=91&lng=0', 'lat=abc&lng=0'])(
  'the query %s is refused',
  async (query) => {
    await expectError(
      (await server.addRider()).request('GET', `/forecast?${query}`),
      'invalid_input',
    );
  },
);
