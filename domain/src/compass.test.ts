import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getCompassDegrees, getCompassPoint, getDownwindDegrees, measureAngle } from './compass';

test.each([
  [350, 'N'],
  [360, 'N'],
  [90, 'E'],
])('%d° is %s', (degrees, expected) => {
  expect(getCompassPoint(degrees)).toBe(expected);
});

test('the arrow of an east wind points west', () => {
  expect(getDownwindDegrees(90)).toBe(270);
});

test('a compass point is within half a sector of its bearing', () => {
  fc.assert(
    fc.property(fc.integer({ min: -720, max: 720 }), (degrees) => {
      expect(
        measureAngle(degrees, getCompassDegrees(getCompassPoint(degrees))),
      ).toBeLessThanOrEqual(11.25);
    }),
  );
});
