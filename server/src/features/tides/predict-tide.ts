import { getForecastInterval } from '@kitesurf/domain/forecast';
import type { ZonedPoint } from '@kitesurf/domain/sun';
import { MAX_TIDE_STATION_DISTANCE_KM, type Tide } from '@kitesurf/domain/tide';
import type { Interval } from '@kitesurf/domain/time';
import { useStation as createPredictor } from '@neaps/tide-predictor';
import { LRUCache } from 'lru-cache';
import { computePosition, isWithinRadius, measureDistanceKm } from '../../db/geo';
import { eb, type Db } from '../../db/sql';

type Prediction = Omit<Tide, 'stationDistanceKm'>;

// A prediction takes several milliseconds of CPU and is the same for every spot near its station.
const predictions = new LRUCache<string, Prediction>({ max: 500 });

function roundToCentimetre(metres: number): number {
  return Math.round(metres * 100) / 100;
}

async function predictAtStation(
  db: Db,
  stationId: string,
  { startsAt, endsAt }: Interval,
): Promise<Prediction> {
  const { station } = await db
    .selectFrom('tideStations')
    .select('station')
    .where('id', '=', stationId)
    .executeTakeFirstOrThrow();
  const predictor = createPredictor(station);
  const range = { start: startsAt, end: endsAt };
  const { timeline } = predictor.getTimelinePrediction({ ...range, timeFidelity: 3600 });
  return {
    stationName: station.name,
    sourceName: station.source.name,
    startsAt: startsAt.toISOString(),
    hourlyMetres: timeline.map((point) => roundToCentimetre(point.level)),
    extremes: predictor.getExtremesPrediction(range).extremes.map((extreme) => ({
      kind: extreme.high ? 'high' : 'low',
      occursAt: extreme.time.toISOString(),
      metres: roundToCentimetre(extreme.level),
    })),
  };
}

/** Null where no station is near enough. */
export async function predictTide(db: Db, point: ZonedPoint, now: Date): Promise<Tide | null> {
  const position = eb.ref('tideStations.position');
  const station = await db
    .selectFrom('tideStations')
    .select(['id', measureDistanceKm(position, computePosition(point)).as('distanceKm')])
    .where(isWithinRadius(position, computePosition(point), MAX_TIDE_STATION_DISTANCE_KM))
    .orderBy('distanceKm')
    .executeTakeFirst();
  if (!station) return null;
  const interval = getForecastInterval(now, point.timeZone);
  const key = `${station.id} ${interval.startsAt.getTime()}`;
  const prediction = predictions.get(key) ?? (await predictAtStation(db, station.id, interval));
  predictions.set(key, prediction);
  return { ...prediction, stationDistanceKm: station.distanceKm };
}
