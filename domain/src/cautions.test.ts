import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildScenario, getInstant } from '../test/scenarios';
import { assessHour, classifyShoreAngle } from './cautions';
import { getForecastHour } from './forecast';

function assessWind(wind, options = {}) {
  const { series, spot, rider, now } = buildScenario({
    time: '12:00',
    getWind: () => wind,
    ...options,
  });
  return assessHour(getForecastHour(series, now), spot, rider);
}

test.each([
  [14.4, false],
  [14.5, true],
  [25.4, true],
  [25.5, false],
])('%d kn is judged by its rounded value', (speedKn, expected) => {
  expect(assessWind({ speedKn }).isInRange).toBe(expected);
});

test.each([
  [22.4, 'onshore'],
  [22.5, 'side-onshore'],
  [67.5, 'side-shore'],
  [112.5, 'side-shore'],
  [157.5, 'side-offshore'],
  [157.6, 'offshore'],
])('wind %d° off the shore bearing is %s', (fromDeg, expected) => {
  expect(classifyShoreAngle(fromDeg, 0)).toBe(expected);
});

test('the shore angle is the same on either side of the bearing', () => {
  fc.assert(
    fc.property(fc.nat(359), fc.nat(180), (bearing, angle) => {
      expect(classifyShoreAngle((bearing + angle) % 360, bearing)).toBe(
        classifyShoreAngle(bearing - angle, bearing),
      );
    }),
  );
});

test('offshore wind stays in range but is not good', () => {
  expect(assessWind({ fromDeg: 180 }, { shoreBearing: 0, dirs: [] })).toMatchObject({
    isInRange: true,
    cautions: ['offshore'],
    isGood: false,
  });
});

test('without a bearing nothing is called offshore', () => {
  expect(assessWind({ fromDeg: 180 }, { shoreBearing: null, dirs: [] })).toMatchObject({
    shoreAngle: null,
    cautions: [],
  });
});

test('an ideal direction matches across north', () => {
  expect(assessWind({ fromDeg: 345 }, { dirs: ['N'] }).cautions).toEqual([]);
});

test.each([
  ['beginner', 28, false],
  ['intermediate', 32, true],
  ['intermediate', 33, false],
])('for a %s, gusts of %d over 18 kn are good: %s', (level, gustKn, isGood) => {
  expect(assessWind({ gustKn }, { level })).toMatchObject({ cautions: ['gusty'], isGood });
});

test.each([
  ['advanced', 135, ['SE'], true],
  ['advanced', 135, [], false],
  ['advanced', 180, ['S'], false],
  ['intermediate', 135, ['SE'], false],
])(
  'for an %s rider, offshore wind from %d° with ideal %j is good: %s',
  (level, fromDeg, dirs, isGood) => {
    expect(assessWind({ fromDeg }, { level, dirs, shoreBearing: 0 })).toMatchObject({
      cautions: ['offshore'],
      isGood,
    });
  },
);

test.each([
  ['05:00', ['dark']],
  ['06:00', []],
  ['17:00', []],
  ['18:00', ['dark']],
])('the hour from %s is judged by its middle', (time, cautions) => {
  expect(assessWind({}, { time })).toMatchObject({ startsAt: getInstant(time), cautions });
});

test.each(['speedKn', 'gustKn', 'fromDeg'])('an hour without %s is not good', (field) => {
  expect(assessWind({ [field]: null })).toMatchObject({ [field]: null, isGood: false });
});
