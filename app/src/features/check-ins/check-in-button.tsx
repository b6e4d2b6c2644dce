import { CHECK_IN_RADIUS_METRES } from '@kitesurf/domain/check-in';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../api/app-error';
import type { Schema } from '../../api/client';
import { useWrite } from '../../api/mutations';
import { useDevice } from '../../api/services';
import { describeError } from '../../i18n/describe-error';
import { formatDayAndTime, formatNumber } from '../../i18n/format';
import { Button } from '../../ui/button';
import { showMessage } from '../../ui/dialogs';
import { showToast } from '../../ui/toast';
import { askForLocation, offerLocationSettings, readPosition } from '../cities/position';

function describeRefusal(error: Error, spot: Schema<'Spot'>): string {
  if (hasErrorCode(error, 'check_in_too_far')) {
    // Rounded up near the limit, so that the message never says 1 km is more than 1 km.
    const km = Math.max(1.1, Number(error.details.metres) / 1000);
    return t('checkIn.tooFar', { km: formatNumber(km), spot: spot.name });
  }
  if (hasErrorCode(error, 'check_in_outside_window')) {
    const formatBound = (instant: unknown): string =>
      formatDayAndTime(String(instant), spot.timeZone, new Date());
    return t('checkIn.outsideWindow', {
      opens: formatBound(error.details.opensAt),
      closes: formatBound(error.details.closesAt),
    });
  }
  return describeError(error);
}

interface CheckInButtonProps {
  spot: Schema<'Spot'>;
  sessionId?: string;
  isCheckedIn: boolean;
}

export function CheckInButton({ spot, sessionId, isCheckedIn }: CheckInButtonProps): ReactNode {
  const device = useDevice();
  const checkIn = useWrite(
    async (api) => {
      if (!(await askForLocation(device, t('checkIn.locationReason')))) return;
      const { accuracyMetres, ...position } = await readPosition(device.location, 'precise');
      if (accuracyMetres > CHECK_IN_RADIUS_METRES) {
        offerLocationSettings(device, t('checkIn.imprecise'));
        return;
      }
      await api.PUT('/me/check-in', { body: { ...position, spotId: spot.id, sessionId } });
      showToast(t('checkIn.done', { spot: spot.name }));
    },
    { onError: (error) => showMessage(t('checkIn.refused'), describeRefusal(error, spot)) },
  );
  const checkOut = useWrite((api) => api.DELETE('/me/check-in'));
  const write = isCheckedIn ? checkOut : checkIn;
  return (
    <Button
      grows
      icon="pin"
      variant={sessionId && !isCheckedIn ? 'primary' : 'secondary'}
      label={t(isCheckedIn ? 'checkIn.checkOut' : 'checkIn.checkIn')}
      isBusy={write.isPending}
      onPress={write.mutate}
    />
  );
}
