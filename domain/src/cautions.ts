import { COMPASS_STEP_DEG, getCompassDegrees, measureAngle } from './compass';
import { listForecastHours, type ForecastHour, type WindSeries } from './forecast';
import { getLocalTime, type LocalDate, type LocalTime } from './local-time';
import { LEVELS, type Me } from './rider';
import type { Spot, WindRange } from './spot';
import { getDaylight } from './sun';
import { addMinutes, isWithinInterval, type Interval } from './time';

const GUSTY_SPREAD_KN = 10;
const TOLERATED_GUST_SPREAD_KN = 15;

export const CAUTIONS = ['offshore', 'gusty', 'direction', 'dark'] as const;
export type Caution = (typeof CAUTIONS)[number];
export type ShoreAngle = 'onshore' | 'side-onshore' | 'side-shore' | 'side-offshore' | 'offshore';

export type SpotTraits = Pick<
  Spot,
  'lat' | 'lng' | 'timeZone' | 'shoreBearing' | 'idealWind' | 'level'
>;
export type RiderSkill = Pick<Me, 'sport' | 'level'>;

export interface AssessedHour extends ForecastHour {
  localTime: LocalTime;
  daylight: Interval;
  isInRange: boolean;
  shoreAngle: ShoreAngle | null;
  cautions: Caution[];
  /** The cautions that no exception covers for this rider. */
  blockingCautions: Caution[];
  isGood: boolean;
}

export function isInRange(speedKn: number | null, range: WindRange | null): boolean {
  return speedKn !== null && range !== null && speedKn >= range.minKn && speedKn <= range.maxKn;
}

export function classifyShoreAngle(fromDeg: number, shoreBearing: number): ShoreAngle {
  const angle = measureAngle(fromDeg, shoreBearing);
  if (angle < 22.5) return 'onshore';
  if (angle < 67.5) return 'side-onshore';
  if (angle <= 112.5) return 'side-shore';
  if (angle <= 157.5) return 'side-offshore';
  return 'offshore';
}

export function isAboveLevel(spot: Pick<Spot, 'level'>, rider: RiderSkill): boolean {
  const spotLevel = spot.level[rider.sport];
  return spotLevel !== null && LEVELS.indexOf(spotLevel) > LEVELS.indexOf(rider.level);
}

export function assessHour(
  hour: ForecastHour,
  spot: SpotTraits,
  rider: RiderSkill,
  daylight = getDaylight(spot, getLocalTime(hour.startsAt, spot.timeZone).date),
): AssessedHour {
  const { speedKn, gustKn, fromDeg } = hour;
  const range = spot.idealWind[rider.sport];
  const idealDirections = range?.dirs ?? [];
  const gustSpreadKn = speedKn === null || gustKn === null ? 0 : gustKn - speedKn;
  const shoreAngle =
    fromDeg === null || spot.shoreBearing === null
      ? null
      : classifyShoreAngle(fromDeg, spot.shoreBearing);
  const isIdealDirection =
    fromDeg !== null &&
    idealDirections.some(
      (point) => measureAngle(fromDeg, getCompassDegrees(point)) <= COMPASS_STEP_DEG,
    );

  const isPresent: Record<Caution, boolean> = {
    offshore: shoreAngle === 'side-offshore' || shoreAngle === 'offshore',
    gusty: gustSpreadKn >= GUSTY_SPREAD_KN,
    direction: fromDeg !== null && idealDirections.length > 0 && !isIdealDirection,
    dark: !isWithinInterval(addMinutes(hour.startsAt, 30), daylight),
  };
  const isTolerated: Record<Caution, boolean> = {
    offshore: shoreAngle === 'side-offshore' && rider.level === 'advanced' && isIdealDirection,
    gusty: gustSpreadKn < TOLERATED_GUST_SPREAD_KN && rider.level !== 'beginner',
    direction: false,
    dark: false,
  };
  const cautions = CAUTIONS.filter((caution) => isPresent[caution]);
  const blockingCautions = cautions.filter((caution) => !isTolerated[caution]);

  return {
    ...hour,
    localTime: getLocalTime(hour.startsAt, spot.timeZone),
    daylight,
    isInRange: isInRange(speedKn, range),
    shoreAngle,
    cautions,
    blockingCautions,
    isGood:
      isInRange(speedKn, range) &&
      gustKn !== null &&
      fromDeg !== null &&
      !isAboveLevel(spot, rider) &&
      blockingCautions.length === 0,
  };
}

export function assessHours(
  series: WindSeries,
  interval: Interval,
  spot: SpotTraits,
  rider: RiderSkill,
): AssessedHour[] {
  const daylightByDate: Record<LocalDate, Interval> = {};
  return listForecastHours(series, interval).map((hour) => {
    const { date } = getLocalTime(hour.startsAt, spot.timeZone);
    daylightByDate[date] ??= getDaylight(spot, date);
    return assessHour(hour, spot, rider, daylightByDate[date]);
  });
}

export function collectCautions(hours: AssessedHour[]): Caution[] {
  return CAUTIONS.filter((caution) => hours.some((hour) => hour.cautions.includes(caution)));
}
