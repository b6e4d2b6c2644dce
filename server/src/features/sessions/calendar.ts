import type { Session } from '@kitesurf/domain/session';
import { addHours } from '@kitesurf/domain/time';
import createCalendar from 'ical-generator';

const EVENT_DURATION_HOURS = 3;

export function buildCalendarFile(
  { id, spot, note, startsAt }: Session,
  publicUrl: string,
): string {
  const start = new Date(startsAt);
  const event = {
    id,
    start,
    end: addHours(start, EVENT_DURATION_HOURS),
    summary: `${spot.name} · Kitesurf Community`,
    description: note,
    location: { title: spot.name, geo: { lat: spot.lat, lon: spot.lng } },
    url: `${publicUrl}/s/${id}`,
  };
  return createCalendar({
    prodId: '//Kitesurf Community//Sessions//EN',
    events: [event],
  }).toString();
}
