import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { useTestServer } from '../../../test/support';

const server = useTestServer();
let rider, followPath;
beforeEach(async () => {
  server.forecast.name = 'open-meteo';
  server.forecast.script = ({ hour }) =>
    hour >= 11 && hour < 15 ? { gustKn: 29 } : { speedKn: 8 };
  rider = await server.addRider();
  followPath = `/spots/${await server.addSpot({ name: 'Cumbuco' }, rider)}/follow`;
  await rider.put(followPath, { muted: false });
  await rider.put('/me/push-token', { token: randomUUID() });
});

const runAlerts = (instance?) => server.runScheduledJob('send-wind-alerts', instance);
const syncDevice = async (shownIds = []) =>
  (await rider.post('/notifications/sync', { shownIds })).items;

test('an alert names the hours and cautions', async () => {
  await runAlerts();
  expect(await syncDevice()).toMatchObject([
    { title: 'Wind at Cumbuco', body: '18 kn, Tue 11:00–15:00. Caution: gusty' },
  ]);
});

test("sample data is marked, in the rider's language", async () => {
  server.forecast.name = 'bundled';
  await rider.patch('/me', { language: 'pt' });
  await runAlerts();
  expect(await syncDevice()).toMatchObject([{ body: expect.stringContaining('Dados de exemplo') }]);
});

test('repeated and concurrent runs on two instances give one alert a day', async () => {
  await Promise.all([runAlerts(), runAlerts(await server.addInstance())]);
  server.clock.advanceMinutes(11 * 60);
  await runAlerts();
  expect(await rider.list('/notifications')).toHaveLength(1);
});

test('the next day alerts again', async () => {
  await runAlerts();
  server.clock.advanceMinutes(21 * 60);
  await runAlerts();
  expect(await rider.list('/notifications')).toHaveLength(2);
});

test.each([
  ['the spot is muted', () => rider.put(followPath, { muted: true })],
  ['it is 03:00', () => server.clock.advanceMinutes(18 * 60)],
  ['only good windows are requested', () => rider.patch('/me', { alertsOnlyForWindows: true })],
])('there is no alert when %s', async (_, arrange) => {
  await arrange();
  await runAlerts();
  expect(
    await server.db
      .selectFrom('notifications')
      .select('id')
      .where('riderId', '=', rider.id)
      .execute(),
  ).toEqual([]);
});

test.each([
  ['the spot is muted', () => rider.put(followPath, { muted: true })],
  ['its hours have passed', () => server.clock.advanceMinutes(6 * 60)],
])('a queued alert is not delivered once %s', async (_, change) => {
  await runAlerts();
  await change();
  expect(await syncDevice()).toEqual([]);
});

test('an alert repeats on sync until the device confirms it', async () => {
  await runAlerts();
  const [alert] = await syncDevice();
  expect([await syncDevice(), await syncDevice([alert.id]), await syncDevice()]).toEqual([
    [alert],
    [],
    [],
  ]);
});
