import { randomUUID } from 'node:crypto';
import { reportConditions } from '@kitesurf/kit/seed';
import { beforeEach, expect, test } from 'vitest';
import { expectError, listSortedStatuses, useTestServer } from '../../../test/support';

const server = useTestServer();
let rider;
let spotId;
beforeEach(async () => {
  server.forecast.name = 'open-meteo';
  rider = await server.addRider();
  spotId = await server.addSpot({}, rider);
});

const postReport = (id = randomUUID()) =>
  rider.request('POST', `/spots/${spotId}/condition-reports`, {
    id,
    windKn: 20,
    water: 'flat',
    crowd: 'some',
    note: '',
  });
const listReports = async () => (await rider.get(`/spots/${spotId}`)).conditionReports;

test('a report keeps the forecast for its hour', async () => {
  await postReport();
  expect(await listReports()).toMatchObject([
    { windKn: 20, forecastKn: 18, forecastSource: 'open-meteo' },
  ]);
});

test('of 20 simultaneous reports one is accepted', async () => {
  expect(await listSortedStatuses(Array.from({ length: 20 }, () => postReport()))).toEqual([
    204,
    ...Array(19).fill(409),
  ]);
});

test('a retry with the same id succeeds and adds nothing', async () => {
  const id = randomUUID();
  expect(await listSortedStatuses([postReport(id), postReport(id)])).toEqual([204, 204]);
  expect(await listReports()).toHaveLength(1);
});

test('the next report is allowed after 30 minutes', async () => {
  await postReport();
  server.clock.advanceMinutes(29);
  await expectError(postReport(), 'report_too_soon', { waitMinutes: 1 });
  server.clock.advanceMinutes(1);
  expect((await postReport()).status).toBe(204);
});

test.each([
  [359, 1],
  [360, 0],
])('after %d minutes the page has %d reports', async (minutes, count) => {
  await postReport();
  server.clock.advanceMinutes(minutes);
  expect(await listReports()).toHaveLength(count);
});

test('the usual difference counts only the current source', async () => {
  const reporters = [rider, await server.addRider(), await server.addRider()];
  for (let day = 0; day < 4; day++) {
    for (const [index, reporter] of reporters.entries()) {
      await reportConditions(reporter, spotId, { windKn: 20 + index });
    }
    server.clock.advanceMinutes(24 * 60);
  }
  expect(await rider.get(`/spots/${spotId}/forecast-bias`)).toEqual({
    usual: { differenceKn: 3, reportCount: 12, riderCount: 3 },
  });
  server.forecast.name = 'bundled';
  expect(await rider.get(`/spots/${spotId}/forecast-bias`)).toEqual({ usual: null });
});
