import { wrapLongitude, type Bounds } from '@kitesurf/domain/geo';
import type { PageQuery } from '@kitesurf/domain/page';
import type { SpotQuery } from '@kitesurf/domain/spot';
import { bindViewer, VIEWER_TYPES, type ViewerValues } from '../../access/viewer';
import { locateOrigin, requireOrigin, type Origin } from '../../db/geo';
import { prepareBatchedRead } from '../../db/prepared-query';
import { matchesSearch, planForSearch } from '../../db/search';
import { eb, type Db } from '../../db/sql';
import { ApiError, requireFound } from '../../platform/api-error';
import {
  isWithinBounds,
  selectNearbySpotsJson,
  selectSpotListJson,
  type SpotListRequest,
} from './nearby-spots';
import { selectSpotPageJson } from './spot-page';

/** The most frequent reads. Each is one statement whose JSON text goes to the client unparsed. */
interface SpotReader {
  readSpotPage(viewer: ViewerValues, spotId: string): Promise<string>;
  /** Nearby spots, or with `q` the spots anywhere whose name matches. */
  readSpotList(viewer: ViewerValues, query: SpotQuery): Promise<string>;
  readSpotsInView(viewer: ViewerValues, query: Bounds & PageQuery): Promise<string>;
}

interface RowRange {
  offset: number;
  limit: number;
}

function parseRange({ cursor = '0', limit }: PageQuery): RowRange {
  if (!/^\d{1,6}$/.test(cursor)) throw new ApiError('invalid_input', 'cursor is malformed');
  return { offset: Number(cursor), limit };
}

function getCenter({ south, west, north, east }: Bounds): Origin {
  const lngSpan = west <= east ? east - west : east - west + 360;
  return { cityId: null, lat: (south + north) / 2, lng: wrapLongitude(west + lngSpan / 2) };
}

async function selectFiltered(db: Db, request: SpotListRequest): Promise<string> {
  const { json } = await db
    .selectNoFrom(selectSpotListJson(request).as('json'))
    .executeTakeFirstOrThrow();
  return json;
}

export function createSpotReader(db: Db): SpotReader {
  const selectPage = prepareBatchedRead<ViewerValues & { spotId: string }>(
    db,
    { ...VIEWER_TYPES, spotId: 'uuid' },
    (bind) => selectSpotPageJson(bindViewer(bind), bind('spotId')),
  );
  const selectNearby = prepareBatchedRead<ViewerValues & Origin & RowRange>(
    db,
    {
      ...VIEWER_TYPES,
      cityId: 'integer',
      lat: 'float8',
      lng: 'float8',
      offset: 'integer',
      limit: 'integer',
    },
    (bind) =>
      selectNearbySpotsJson({
        viewer: bindViewer(bind),
        origin: { cityId: bind('cityId'), lat: bind('lat'), lng: bind('lng') },
        offset: bind('offset'),
        limit: bind('limit'),
      }),
  );

  return {
    async readSpotPage(viewer, spotId) {
      return requireFound(await selectPage({ ...viewer, spotId }), 'spot');
    },
    async readSpotList(viewer, query) {
      const origin = requireOrigin(query);
      if (query.q) {
        const filter = eb.and([
          matchesSearch(eb.ref('spots.searchText'), query.q),
          eb(locateOrigin(origin), 'is not', null),
        ]);
        const request = { viewer, origin, filter, ...parseRange(query) };
        return planForSearch(db, query.q, (planned) => selectFiltered(planned, request));
      }
      const json = await selectNearby({ ...viewer, ...origin, ...parseRange(query) });
      return requireFound(json, 'spot list');
    },
    readSpotsInView: (viewer, query) =>
      selectFiltered(db, {
        viewer,
        origin: getCenter(query),
        filter: isWithinBounds(query),
        ...parseRange(query),
      }),
  };
}
