import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/support';

const server = useTestServer();

async function getTide(point?) {
  return (await (await server.addRider()).get(`/spots/${await server.addSpot(point)}/tide`)).tide;
}

test('a spot near a station gets its name and distance', async () => {
  expect(await getTide()).toMatchObject({
    stationName: expect.stringContaining('Fortaleza'),
    stationDistanceKm: expect.closeTo(29.5, 0),
  });
});

test('each high and low lies on the hourly curve', async () => {
  const { extremes, hourlyMetres, startsAt } = await getTide();
  expect(extremes.length).toBeGreaterThanOrEqual(30);
  for (const { occursAt, metres } of extremes) {
    expect(
      Math.abs(
        hourlyMetres[Math.round((Date.parse(occursAt) - Date.parse(startsAt)) / 3_600_000)] -
          metres,
      ),
    ).toBeLessThan(0.1);
  }
});

test('a spot with no station within 50 km has no tide', async () => {
  expect(await getTide({ lat: -2.79, lng: -40.52 })).toBeNull();
});
