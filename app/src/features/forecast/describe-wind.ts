import type { AssessedHour } from '@kitesurf/domain/cautions';
import { getCompassPoint } from '@kitesurf/domain/compass';
import type { KiteAdvice } from '@kitesurf/domain/kite-size';
import { t } from 'i18next';
import { formatNumber } from '../../i18n/format';

/** A missing value is a dash, never 0. */
export function formatKnots(speedKn: number | null): string {
  return speedKn === null ? '–' : String(speedKn);
}

export function describeDirection({ fromDeg, shoreAngle }: AssessedHour): string | null {
  if (fromDeg === null) return null;
  const compassPoint = getCompassPoint(fromDeg);
  return shoreAngle ? `${compassPoint}, ${t(`forecast.shoreAngles.${shoreAngle}`)}` : compassPoint;
}

/** Omits the minutes, except in time zones that are not a whole number of hours from UTC. */
export function formatHourLabel({ localTime }: AssessedHour): string {
  return localTime.time.endsWith(':00') ? String(localTime.hour) : localTime.time;
}

/** The rider's own kite if one fits, and otherwise the formula's size with any caveat. */
export function summarizeKiteAdvice(advice: KiteAdvice, hasQuiver: boolean): string | null {
  if (!advice.ok) return null;
  if (advice.quiverSizeM2 !== null) {
    return t('forecast.kite.own', { size: formatNumber(advice.quiverSizeM2) });
  }
  if (advice.clamp) return t(`forecast.kite.${advice.clamp}`, { size: advice.sizeM2 });
  return hasQuiver
    ? t('forecast.kite.notOwned', { size: advice.sizeM2 })
    : `${advice.sizeM2}\u00A0m²`;
}
