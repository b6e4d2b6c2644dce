import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getViewBounds, measureDistanceMetres } from './geo';

test('a degree of latitude is 111 km', () => {
  expect(Math.round(measureDistanceMetres({ lat: -3, lng: -38 }, { lat: -4, lng: -38 }))).toBe(
    111_195,
  );
});

test('a view across the antimeridian wraps', () => {
  expect(getViewBounds({ lat: 0, lng: 179 }, 2, 4)).toEqual({
    south: -1,
    north: 1,
    west: 177,
    east: -179,
  });
});

test('a detour is never shorter than the direct distance', () => {
  const points = fc.record({
    lat: fc.integer({ min: -90, max: 90 }),
    lng: fc.integer({ min: -180, max: 180 }),
  });
  fc.assert(
    fc.property(points, points, points, (from, via, to) => {
      expect(measureDistanceMetres(from, to)).toBeLessThan(
        measureDistanceMetres(from, via) + measureDistanceMetres(via, to) + 1,
      );
    }),
  );
});
