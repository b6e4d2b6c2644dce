import { addCalendarDays, getLocalTime, resolveLocalTime } from '@kitesurf/domain/local-time';
import { suggestSessionStart } from '@kitesurf/domain/session';
import type { SpotPage } from '@kitesurf/domain/spot-page';
import { addHours } from '@kitesurf/domain/time';
import { createSession, postMessage, reportConditions } from '@kitesurf/kit/seed';
import { findSpot } from './find-spot';
import type { DemoClients } from './riders';

const LAST_START_HOUR = 16;

/** Adds reports, check-ins and sessions unless recent ones exist, so the demo is alive on any day. */
export async function refreshActivity(
  { ana, marina, joao, theo }: DemoClients,
  now: Date,
): Promise<void> {
  const beach = await findSpot(ana, 'Cumbuco');
  const lagoon = await findSpot(ana, 'Cauípe');
  const page = await marina.get<SpotPage>(`/spots/${beach.id}`);

  if (!page.conditionReports.some((report) => new Date(report.createdAt) > addHours(now, -2))) {
    await reportConditions(joao, beach.id, { windKn: 18, water: 'flat', crowd: 'empty' });
    await reportConditions(marina, beach.id, { windKn: 20, note: 'Steady, and building.' });
    await reportConditions(theo, lagoon.id, { windKn: 17, water: 'flat', crowd: 'busy' });
    for (const rider of [marina, joao]) {
      await rider.put('/me/check-in', { spotId: beach.id, lat: beach.lat, lng: beach.lng });
    }
  }

  if (page.sessions.length > 0) return;
  const { date, hour } = getLocalTime(now, beach.timeZone);
  const firstDate = addCalendarDays(date, hour < LAST_START_HOUR ? 0 : 1);
  const getStart = (dayOffset: number, time: string): string =>
    suggestSessionStart(
      resolveLocalTime(addCalendarDays(firstDate, dayOffset), time, beach.timeZone),
      now,
    ).toISOString();

  const sessionId = await createSession(marina, {
    spotId: beach.id,
    startsAt: getStart(0, '14:00'),
    note: 'Meet by the fishing boats.',
  });
  for (const rider of [ana, joao]) {
    await rider.put(`/sessions/${sessionId}/attendance`, { state: 'going' });
  }
  await theo.put(`/sessions/${sessionId}/attendance`, { state: 'maybe' });
  await postMessage(marina, sessionId, 'Looks like a 9 day. Rigging by the fishing boats.');
  await postMessage(ana, sessionId, 'Driving from Fortaleza, two seats free');
  await postMessage(joao, sessionId, 'Save me one. Can anyone bring a pump?');

  await createSession(joao, {
    spotId: lagoon.id,
    startsAt: getStart(1, '11:00'),
    sport: 'wing',
    inviteeIds: [ana.id, theo.id],
  });
  await createSession(marina, {
    spotId: lagoon.id,
    startsAt: getStart(2, '13:00'),
    exclusive: true,
    note: 'Downwinder to Taíba.',
  });
}
