import { pointSchema, type Point } from '@kitesurf/domain/geo';
import { levelSchema, type Sport } from '@kitesurf/domain/rider';
import { spotFieldsSchema, windRangeSchema, type SpotFields } from '@kitesurf/domain/spot';
import * as z from 'zod';
import { acceptTypedNumber, toNumberText } from '../../forms/schemas';

const sportInputSchema = z.object({
  isSuitable: z.boolean(),
  minKn: z.string(),
  maxKn: z.string(),
  dirs: windRangeSchema.shape.dirs,
  level: levelSchema.nullable(),
});

const typedRangeSchema = z
  .object({
    minKn: acceptTypedNumber(windRangeSchema.shape.minKn),
    maxKn: acceptTypedNumber(windRangeSchema.shape.maxKn),
    dirs: windRangeSchema.shape.dirs,
  })
  .pipe(windRangeSchema);

/** The range is validated only for a sport that the spot suits. */
const sportSchema = sportInputSchema.transform((sport, context) => {
  if (!sport.isSuitable) return { range: null, level: sport.level };
  const { data: range = null, error } = typedRangeSchema.safeParse(sport);
  for (const issue of error?.issues ?? []) context.addIssue({ ...issue });
  return { range, level: sport.level };
});

export const spotFormSchema = spotFieldsSchema
  .pick({ name: true, photoId: true, shoreBearing: true, facilities: true })
  .extend({
    point: pointSchema,
    risks: z
      .string()
      .transform((text) => text.split('\n').filter((line) => line.trim() !== ''))
      .pipe(spotFieldsSchema.shape.risks),
    kite: sportSchema,
    wing: sportSchema,
  })
  .transform(({ point, kite, wing, ...fields }): SpotFields => ({
    ...fields,
    ...point,
    idealWind: { kite: kite.range, wing: wing.range },
    level: { kite: kite.level, wing: wing.level },
  }));
export type SpotFormValues = z.input<typeof spotFormSchema>;

export function toSpotFormValues(spot: SpotFields): SpotFormValues {
  function describeSport(sport: Sport): SpotFormValues[Sport] {
    const range = spot.idealWind[sport];
    return {
      isSuitable: range !== null,
      minKn: toNumberText(range?.minKn),
      maxKn: toNumberText(range?.maxKn),
      dirs: range?.dirs ?? [],
      level: spot.level[sport],
    };
  }
  const { name, photoId, shoreBearing, facilities, lat, lng } = spot;
  return {
    name,
    photoId,
    shoreBearing,
    facilities,
    point: { lat, lng },
    risks: spot.risks.join('\n'),
    kite: describeSport('kite'),
    wing: describeSport('wing'),
  };
}

export function createBlankSpotValues(point: Point, riderSport: Sport): SpotFormValues {
  const describeSport = (sport: Sport): SpotFormValues[Sport] => ({
    isSuitable: sport === riderSport,
    minKn: '',
    maxKn: '',
    dirs: [],
    level: null,
  });
  return {
    name: '',
    photoId: null,
    shoreBearing: null,
    facilities: [],
    point,
    risks: '',
    kite: describeSport('kite'),
    wing: describeSport('wing'),
  };
}
