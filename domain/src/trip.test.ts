import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addCalendarDays } from './local-time';
import { getTripCoverage } from './trip';

const TODAY = '2027-08-10';

test('a trip partly beyond the forecast says when the rest arrives', () => {
  expect(getTripCoverage({ fromDate: '2027-08-16', toDate: '2027-08-20' }, TODAY)).toEqual({
    coveredDates: ['2027-08-16', '2027-08-17'],
    pending: { firstDate: '2027-08-18', availableOn: '2027-08-11' },
  });
});

test('a pending date is covered on the day that was promised', () => {
  fc.assert(
    fc.property(fc.nat(60), fc.integer({ min: 8, max: 30 }), (startOffset, length) => {
      const trip = {
        fromDate: addCalendarDays(TODAY, startOffset),
        toDate: addCalendarDays(TODAY, startOffset + length),
      };
      const { firstDate, availableOn } = getTripCoverage(trip, TODAY).pending;
      expect(getTripCoverage(trip, availableOn).coveredDates.at(-1)).toBe(firstDate);
    }),
  );
});
