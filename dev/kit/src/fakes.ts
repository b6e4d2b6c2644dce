import {
  getForecastInterval,
  listHourStarts,
  type ForecastHour,
  type ForecastSourceName,
  type WindSeries,
} from '@kitesurf/domain/forecast';
import { getLocalTime, type LocalTime } from '@kitesurf/domain/local-time';
import type { ZonedPoint } from '@kitesurf/domain/sun';
import { addMinutes } from '@kitesurf/domain/time';
import type { Clock } from '@kitesurf/server/platform/clock';
import type { ForecastSource } from '@kitesurf/server/platform/forecast-source';
import type { Mail, MailSender } from '@kitesurf/server/platform/mail';

/** Tuesday, 09:00 in Fortaleza. */
export const START_TIME = new Date('2027-08-10T12:00:00Z');

export class ManualClock implements Clock {
  time = START_TIME;

  now(): Date {
    return this.time;
  }

  advanceMinutes(minuteCount: number): void {
    this.time = addMinutes(this.time, minuteCount);
  }
}

export class Mailbox implements MailSender {
  readonly mails: Mail[] = [];

  constructor(private readonly onMail?: (mail: Mail) => void) {}

  send(mail: Mail): Promise<void> {
    this.mails.push(mail);
    this.onMail?.(mail);
    return Promise.resolve();
  }
}

type Wind = Pick<ForecastHour, 'speedKn' | 'gustKn' | 'fromDeg'>;
type WindScript = (time: LocalTime, point: ZonedPoint) => Partial<Wind>;

/** A steady 18 kn from the east, except where `script` says otherwise. */
export class ScriptedForecast implements ForecastSource {
  name: ForecastSourceName = 'open-meteo';
  script: WindScript | null = null;

  getWind(point: ZonedPoint, now: Date): Promise<WindSeries> {
    const interval = getForecastInterval(now, point.timeZone);
    const winds = listHourStarts(interval).map((hourStart): Wind => ({
      speedKn: 18,
      gustKn: 22,
      fromDeg: 90,
      ...this.script?.(getLocalTime(hourStart, point.timeZone), point),
    }));
    return Promise.resolve({
      source: this.name,
      updatedAt: now.toISOString(),
      startsAt: interval.startsAt.toISOString(),
      speedKn: winds.map((wind) => wind.speedKn),
      gustKn: winds.map((wind) => wind.gustKn),
      fromDeg: winds.map((wind) => wind.fromDeg),
    });
  }
}
