import { CONTACT_CHANNELS } from '@kitesurf/domain/contact';
import { placeFieldsSchema, type PlaceFields } from '@kitesurf/domain/place';
import { selectNearestCityId } from '../../db/geo';
import { PLACE_JSON } from '../../features/places/queries';
import { overlayDefined, readName, readNumber, readOptional } from './cells';
import type { ImportFormat } from './import-rows';

const BLANK_PLACE = {
  description: '',
  photoId: null,
  phone: null,
  whatsapp: null,
  website: null,
  email: null,
};
const COLUMNS = placeFieldsSchema.keyof().exclude(['photoId']).options;

export const placeFormat: ImportFormat<PlaceFields> = {
  table: 'places',
  schema: placeFieldsSchema,
  storedJson: PLACE_JSON,
  matchRadiusKm: 1,
  qualifierColumn: 'category',
  requiredColumns: ['name', 'category', 'lat', 'lng'],
  columnsByField: Object.fromEntries(COLUMNS.map((column) => [column, column])),
  readFields: (cells, stored) =>
    overlayDefined(stored ?? BLANK_PLACE, {
      name: readName(cells.name),
      category: cells.category?.toLowerCase(),
      lat: readNumber(cells.lat),
      lng: readNumber(cells.lng),
      description: cells.description,
      ...Object.fromEntries(
        CONTACT_CHANNELS.map((channel) => [channel, readOptional(cells[channel])]),
      ),
    }),
  deriveColumns: (place) => ({ cityId: selectNearestCityId(place) }),
};
