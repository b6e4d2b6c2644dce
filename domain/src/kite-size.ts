import type { Me } from './rider';

export const MIN_KITE_WIND_KN = 10;
const MIN_KITE_SIZE_M2 = 5;
export const MAX_KITE_SIZE_M2 = 17;
const SIZE_FACTOR = 2.2;
const QUIVER_TOLERANCE_M2 = 2;

export type KiteAdvice =
  | { ok: false; reason: 'wing' | 'no-weight' | 'no-forecast' | 'too-light' }
  | {
      ok: true;
      sizeM2: number;
      /** Set when the formula was clamped: how `sizeM2` compares with what the wind calls for. */
      clamp: 'too-big' | 'too-small' | null;
      /** The rider's own kite for this wind, or null if none is within the tolerance. */
      quiverSizeM2: number | null;
    };

/** Removes floating-point error, which would otherwise decide exact halves and ties. */
function roundOffError(value: number): number {
  return Math.round(value * 1e6) / 1e6;
}

function pickQuiverSize(quiver: number[], exactSizeM2: number): number | null {
  const measureGap = (size: number): number => roundOffError(Math.abs(size - exactSizeM2));
  const [nearest] = quiver
    .filter((size) => measureGap(size) <= QUIVER_TOLERANCE_M2)
    .sort((first, second) => measureGap(first) - measureGap(second) || first - second);
  return nearest ?? null;
}

export function recommendKite(
  rider: Pick<Me, 'sport' | 'weightKg' | 'quiver'>,
  windKn: number | null,
): KiteAdvice {
  if (rider.sport === 'wing') return { ok: false, reason: 'wing' };
  if (rider.weightKg === null) return { ok: false, reason: 'no-weight' };
  if (windKn === null) return { ok: false, reason: 'no-forecast' };
  if (windKn < MIN_KITE_WIND_KN) return { ok: false, reason: 'too-light' };

  const exactSizeM2 = roundOffError((rider.weightKg * SIZE_FACTOR) / windKn);
  const sizeM2 = Math.round(exactSizeM2);
  const quiverSizeM2 = pickQuiverSize(rider.quiver, exactSizeM2);
  if (sizeM2 < MIN_KITE_SIZE_M2) {
    return { ok: true, sizeM2: MIN_KITE_SIZE_M2, clamp: 'too-big', quiverSizeM2 };
  }
  if (sizeM2 > MAX_KITE_SIZE_M2) {
    return { ok: true, sizeM2: MAX_KITE_SIZE_M2, clamp: 'too-small', quiverSizeM2 };
  }
  return { ok: true, sizeM2, clamp: null, quiverSizeM2 };
}
