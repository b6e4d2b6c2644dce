import { SPORTS, type Sport } from '@kitesurf/domain/rider';
import { spotFieldsSchema, type SpotFields, type WindRange } from '@kitesurf/domain/spot';
import { locateSpot } from '../../features/spots/commands';
import { SPOT_JSON } from '../../features/spots/queries';
import { overlayDefined, readList, readName, readNumber, readOptional } from './cells';
import type { ImportFormat } from './import-rows';
import type { CsvRow } from './read-csv';

const BLANK_SPOT = {
  photoId: null,
  shoreBearing: null,
  facilities: [],
  risks: [],
  idealWind: { kite: null, wing: null },
  level: { kite: null, wing: null },
};

function readWindRange(
  cells: CsvRow['cells'],
  sport: Sport,
  stored: WindRange | null,
): object | null {
  const range = overlayDefined(stored ?? { minKn: null, maxKn: null, dirs: [] }, {
    minKn: readNumber(cells[`${sport}_min`]),
    maxKn: readNumber(cells[`${sport}_max`]),
    dirs: readList(cells.directions?.toUpperCase()),
  });
  return range.minKn === null && range.maxKn === null ? null : range;
}

export const spotFormat: ImportFormat<SpotFields> = {
  table: 'spots',
  schema: spotFieldsSchema,
  storedJson: SPOT_JSON,
  matchRadiusKm: 5,
  requiredColumns: ['name', 'lat', 'lng'],
  columnsByField: {
    name: 'name',
    lat: 'lat',
    lng: 'lng',
    shoreBearing: 'shore_bearing',
    ...Object.fromEntries(
      SPORTS.flatMap((sport): [string, string][] => [
        [`idealWind.${sport}.dirs`, 'directions'],
        [`idealWind.${sport}.minKn`, `${sport}_min`],
        [`idealWind.${sport}.maxKn`, `${sport}_max`],
        [`level.${sport}`, `${sport}_level`],
      ]),
    ),
    facilities: 'facilities',
    risks: 'risks',
  },
  readFields(cells, stored) {
    const base = stored ?? BLANK_SPOT;
    const idealWind = {
      kite: readWindRange(cells, 'kite', base.idealWind.kite),
      wing: readWindRange(cells, 'wing', base.idealWind.wing),
    };
    // Directions are stored within a range, so without one they would be lost silently.
    if (cells.directions && !idealWind.wing) idealWind.kite ??= { dirs: [] };
    return overlayDefined(base, {
      name: readName(cells.name),
      lat: readNumber(cells.lat),
      lng: readNumber(cells.lng),
      shoreBearing: readNumber(cells.shore_bearing),
      facilities: readList(cells.facilities?.toLowerCase()),
      risks: readList(cells.risks),
      idealWind,
      level: overlayDefined(base.level, {
        kite: readOptional(cells.kite_level?.toLowerCase()),
        wing: readOptional(cells.wing_level?.toLowerCase()),
      }),
    });
  },
  deriveColumns: locateSpot,
};
