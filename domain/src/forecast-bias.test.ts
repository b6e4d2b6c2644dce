import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeRecentBias, computeUsualBias } from './forecast-bias';

test("the usual difference is the median of each rider's median", () => {
  expect(
    computeUsualBias([
      [1, 2, 3],
      [4, 4, 30],
      [5, 6, 7, 8],
    ]),
  ).toEqual({ differenceKn: 4, reportCount: 10, riderCount: 3 });
});

test.each([
  ['nine reports', [3, 3, 3]],
  ['two riders', [5, 5]],
])('%s give no usual difference', (_, reportCounts) => {
  expect(computeUsualBias(reportCounts.map((count) => Array(count).fill(2)))).toBeNull();
});

test('the recent difference ignores reports made against another source', () => {
  const reports = [
    { author: { id: 'a' }, windKn: 15, forecastKn: 18, forecastSource: 'open-meteo' },
    { author: { id: 'b' }, windKn: 30, forecastKn: 10, forecastSource: 'bundled' },
  ];
  expect(computeRecentBias(reports, 'open-meteo')).toMatchObject({
    differenceKn: -3,
    reportCount: 1,
  });
});

test('one rider cannot move the result away from two who agree', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -10, max: 10 }),
      fc.array(fc.integer({ min: -60, max: 60 }), { minLength: 8 }),
      (agreedKn, outliers) => {
        expect(computeUsualBias([[agreedKn], [agreedKn], outliers]).differenceKn).toBe(agreedKn);
      },
    ),
  );
});
