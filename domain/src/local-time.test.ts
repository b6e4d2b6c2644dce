import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeForecast, listHourStarts } from './forecast';
import { getDayInterval, getLocalTime, resolveLocalTime } from './local-time';
import { isWithinInterval } from './time';

test("a day is cut in the spot's zone", () => {
  expect(getLocalTime(new Date('2027-08-11T01:00Z'), 'America/Fortaleza')).toMatchObject({
    date: '2027-08-10',
    time: '22:00',
  });
});

test("a wall-clock time is resolved in the spot's zone", () => {
  expect(resolveLocalTime('2027-08-10', '14:00', 'America/Fortaleza')).toEqual(
    new Date('2027-08-10T17:00Z'),
  );
});

test('the day of a clock change has 25 hours', () => {
  expect(listHourStarts(getDayInterval('2027-10-31', 'Europe/Madrid'))).toHaveLength(25);
});

test('a forecast time without a zone is UTC', () => {
  const { startsAt } = decodeForecast({ hourly: { time: ['2026-08-10T14:00'] } });
  expect(getLocalTime(new Date(startsAt), 'America/Fortaleza').time).toBe('11:00');
});

test('every instant lies within its own local day', () => {
  const instants = fc.date({
    min: new Date('2026-01-01'),
    max: new Date('2029-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(
      instants,
      fc.constantFrom('America/Santiago', 'Europe/Madrid', 'Asia/Colombo'),
      (instant, zone) => {
        expect(
          isWithinInterval(instant, getDayInterval(getLocalTime(instant, zone).date, zone)),
        ).toBe(true);
      },
    ),
  );
});
