import fc from 'fast-check';
import { COMPASS_POINTS } from '../src/compass';
import { resolveLocalTime } from '../src/local-time';
import { LEVELS } from '../src/rider';

const TIME_ZONE = 'America/Fortaleza';
/** A Tuesday. At the default spot the sun rises at 05:41 and sets at 17:39. */
export const TODAY = '2027-08-10';

export function getInstant(time) {
  return resolveLocalTime(TODAY, time, TIME_ZONE);
}

/** `getWind` receives the hours since local midnight, and overrides 18 kn from the east. */
export function buildScenario({
  getWind = () => ({}),
  time = '06:00',
  level = 'beginner',
  spotLevel = 'beginner',
  shoreBearing = 25,
  dirs = ['E'],
  weekdays = null,
} = {}) {
  const winds = Array.from({ length: 72 }, (_, hour) => ({
    speedKn: 18,
    gustKn: 22,
    fromDeg: 90,
    ...getWind(hour),
  }));
  return {
    now: getInstant(time),
    rider: { sport: 'kite', level, freeHours: { weekdays, weekends: null } },
    spot: {
      lat: -3.6256,
      lng: -38.7298,
      timeZone: TIME_ZONE,
      shoreBearing,
      idealWind: { kite: { minKn: 15, maxKn: 25, dirs }, wing: null },
      level: { kite: spotLevel, wing: null },
    },
    series: {
      source: 'open-meteo',
      startsAt: getInstant('00:00').toISOString(),
      speedKn: winds.map((wind) => wind.speedKn),
      gustKn: winds.map((wind) => wind.gustKn),
      fromDeg: winds.map((wind) => wind.fromDeg),
    },
  };
}

export function limitWindTo(...hours) {
  return (hour) => (hours.includes(hour) ? {} : { speedKn: 8, gustKn: 10 });
}

const arbitraryValue = (min, max) => fc.option(fc.integer({ min, max }), { freq: 30 });

export const arbitraryConditions = fc.record({
  winds: fc.array(
    fc.record({
      speedKn: arbitraryValue(12, 27),
      gustKn: arbitraryValue(18, 32),
      fromDeg: arbitraryValue(60, 120),
    }),
    { minLength: 48, maxLength: 48 },
  ),
  time: fc
    .tuple(fc.nat(23), fc.nat(59))
    .map((parts) => parts.map((part) => String(part).padStart(2, '0')).join(':')),
  level: fc.constantFrom(...LEVELS),
  shoreBearing: fc.nat(359),
  dirs: fc.subarray([...COMPASS_POINTS]),
});
