import type { Point } from '@kitesurf/domain/geo';
import { t } from 'i18next';
import { AppError } from '../../api/app-error';
import type { Device, LocationService, Position } from '../../device/device';
import { askConfirmation } from '../../ui/dialogs';

const POSITION_TIMEOUT_MS = 20_000;

export function readPosition(
  location: LocationService,
  accuracy: 'approximate' | 'precise',
): Promise<Position> {
  return new Promise((resolve, reject) => {
    const rejectAsUnavailable = (): void => reject(new AppError('location_unavailable'));
    // The system waits for a satellite fix with no limit of its own.
    const timer = setTimeout(rejectAsUnavailable, POSITION_TIMEOUT_MS);
    void location
      .getPosition(accuracy)
      .then(resolve, rejectAsUnavailable)
      .finally(() => clearTimeout(timer));
  });
}

/** Rounded to about 1 km, which is all that a nearby search needs to reveal. */
export async function readRoundedPosition(location: LocationService): Promise<Point> {
  const { lat, lng } = await readPosition(location, 'approximate');
  return { lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) };
}

export function offerLocationSettings(device: Device, explanation: string): void {
  askConfirmation({
    title: t('cities.locationOff'),
    message: explanation,
    confirmLabel: t('common.openSettings'),
    variant: 'primary',
    onConfirm: () => void device.openSettings(),
  });
}

/** After a refusal, shows `explanation` and offers the system's Settings. */
export async function askForLocation(device: Device, explanation: string): Promise<boolean> {
  const isGranted = await device.location.requestPermission();
  if (!isGranted) offerLocationSettings(device, explanation);
  return isGranted;
}
