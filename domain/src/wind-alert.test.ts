import fc from 'fast-check';
import { expect, test } from 'vitest';
import { arbitraryConditions, buildScenario, limitWindTo } from '../test/scenarios';
import { decideWindAlert } from './wind-alert';

const decideAlert = (options, onlyForWindows = false) =>
  decideWindAlert(buildScenario(options), onlyForWindows);

test('three in-range hours alert, even when apart', () => {
  expect(decideAlert({ getWind: limitWindTo(8, 12, 15) }).intervals).toHaveLength(3);
});

test('an hour beyond the next 24 does not count', () => {
  expect(decideAlert({ getWind: limitWindTo(28, 29, 30) })).toBeNull();
});

test('finished hours do not count', () => {
  expect(decideAlert({ getWind: limitWindTo(7, 8, 9), time: '16:00' })).toBeNull();
});

test.each([
  ['05:59', false],
  ['06:00', true],
  ['20:59', true],
  ['21:00', false],
])('at %s an alert may fire: %s', (time, expected) => {
  expect(decideAlert({ time }) !== null).toBe(expected);
});

test('a caution is named but does not stop the alert', () => {
  expect(decideAlert({ getWind: () => ({ fromDeg: 205 }) }).cautions).toContain('offshore');
});

test('a rider can ask to hear only of good windows', () => {
  expect(decideAlert({ getWind: () => ({ fromDeg: 205 }) }, true)).toBeNull();
});

test('asking only for windows never adds an alert', () => {
  fc.assert(
    fc.property(
      arbitraryConditions,
      fc.uniqueArray(fc.integer({ min: 10, max: 15 }), { maxLength: 4 }),
      (conditions, hours) => {
        const options = { ...conditions, getWind: limitWindTo(...hours) };
        fc.pre(decideAlert(options) === null);
        expect(decideAlert(options, true)).toBeNull();
      },
    ),
  );
});
