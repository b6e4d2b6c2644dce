import * as z from 'zod';
import { citySchema } from './city';
import { cityIdSchema, describeRule, idSchema } from './fields';
import { FORECAST_DAY_COUNT, windSeriesSchema } from './forecast';
import { addCalendarDays, countCalendarDays, listDates, type LocalDate } from './local-time';
import { placeSchema } from './place';
import { spotSchema } from './spot';

export const MAX_TRIP_ITEMS = 40;
const MAX_TRIP_DAYS = 180;

const tripDatesSchema = z.object({ fromDate: z.iso.date(), toDate: z.iso.date() });
type TripDates = z.infer<typeof tripDatesSchema>;

export const tripFieldsSchema = tripDatesSchema
  .extend({ cityId: cityIdSchema })
  .refine(
    (trip) => trip.fromDate <= trip.toDate,
    describeRule('dateOrder', 'toDate must not be before fromDate', 'toDate'),
  )
  .refine(
    (trip) => countCalendarDays(trip.fromDate, trip.toDate) <= MAX_TRIP_DAYS,
    describeRule('tripTooLong', `A trip must not exceed ${MAX_TRIP_DAYS} days`, 'toDate'),
  );
export type TripFields = z.infer<typeof tripFieldsSchema>;

export const tripItemSchema = z.object({ type: z.enum(['spot', 'place']), itemId: idSchema });
export type TripItem = z.infer<typeof tripItemSchema>;

export const tripSummarySchema = tripDatesSchema
  .extend({ id: idSchema, city: citySchema, itemIds: z.array(idSchema) })
  .meta({ id: 'TripSummary' });
export type TripSummary = z.infer<typeof tripSummarySchema>;

export const tripSchema = tripSummarySchema
  .extend({
    spots: z.array(spotSchema.extend({ wind: windSeriesSchema.nullable() })),
    places: z.array(placeSchema),
  })
  .meta({ id: 'Trip' });
export type Trip = z.infer<typeof tripSchema>;

export interface TripCoverage {
  coveredDates: LocalDate[];
  /** The first trip date beyond the forecast, and the date on which the forecast reaches it. */
  pending: { firstDate: LocalDate; availableOn: LocalDate } | null;
}

export function getTripCoverage({ fromDate, toDate }: TripDates, today: LocalDate): TripCoverage {
  const firstUncoveredDate = addCalendarDays(today, FORECAST_DAY_COUNT);
  const firstDate = fromDate > firstUncoveredDate ? fromDate : firstUncoveredDate;
  return {
    coveredDates: listDates(today, FORECAST_DAY_COUNT).filter(
      (date) => date >= fromDate && date <= toDate,
    ),
    pending:
      firstDate > toDate
        ? null
        : { firstDate, availableOn: addCalendarDays(firstDate, 1 - FORECAST_DAY_COUNT) },
  };
}
