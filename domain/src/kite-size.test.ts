import fc from 'fast-check';
import { expect, test } from 'vitest';
import { recommendKite } from './kite-size';

const getAdvice = (weightKg, windKn, quiver = []) =>
  recommendKite({ sport: 'kite', weightKg, quiver }, windKn);

test.each([
  [75, 18, 9, null],
  [75, 22, 8, null],
  [50, 40, 5, 'too-big'],
  [110, 10, 17, 'too-small'],
])('%d kg in %d kn takes %d m²', (weightKg, windKn, sizeM2, clamp) => {
  expect(getAdvice(weightKg, windKn)).toMatchObject({ sizeM2, clamp });
});

test.each([
  ['too-light', 'kite', 75, 9],
  ['no-weight', 'kite', null, 9],
  ['wing', 'wing', 75, 18],
  ['no-forecast', 'kite', 75, null],
])('no size is given: %s', (reason, sport, weightKg, windKn) => {
  expect(recommendKite({ sport, weightKg, quiver: [] }, windKn)).toEqual({ ok: false, reason });
});

test.each([
  ['the nearest kite', 75, 18, [7, 9, 12], 9],
  ['the smaller on a tie', 80, 22, [9, 7], 7],
  ['by the unclamped size', 50, 40, [3, 5], 3],
  ['none beyond 2 m²', 75, 18, [7, 12], null],
])('the quiver gives %s', (_, weightKg, windKn, quiver, expected) => {
  expect(getAdvice(weightKg, windKn, quiver).quiverSizeM2).toBe(expected);
});

test('more wind never calls for a larger kite, and sizes stay within 5 to 17', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 20, max: 200 }),
      fc.integer({ min: 10, max: 60 }),
      fc.nat(20),
      (weightKg, windKn, extraKn) => {
        const sizes = [
          5,
          getAdvice(weightKg, windKn + extraKn).sizeM2,
          getAdvice(weightKg, windKn).sizeM2,
          17,
        ];
        expect(sizes).toEqual(sizes.toSorted((first, second) => first - second));
      },
    ),
  );
});
