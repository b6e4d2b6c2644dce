import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { FreeHoursInput } from '../../features/profile/free-hours-input';
import { useUpdateMe } from '../../features/profile/update-me';
import { SwitchRow } from '../../ui/input';
import { Card } from '../../ui/layout';
import { FormBody, Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

export function HoursScreen(): ReactNode {
  const { t } = useTranslation();
  const { freeHours, alertsOnlyForWindows } = useMe();
  const update = useUpdateMe();
  return (
    <Screen title={t('profile.hours.title')}>
      <FormBody>
        <Text tone="muted">{t('profile.hours.hint')}</Text>
        {(['weekdays', 'weekends'] as const).map((days) => (
          <FreeHoursInput
            key={days}
            title={t(`profile.hours.${days}`)}
            range={freeHours[days]}
            onChange={(range) => update.mutate({ freeHours: { ...freeHours, [days]: range } })}
          />
        ))}
        <Card>
          <SwitchRow
            label={t('profile.hours.alerts')}
            hint={t('profile.hours.alertsHint')}
            value={alertsOnlyForWindows}
            onChange={(isOn) => update.mutate({ alertsOnlyForWindows: isOn })}
          />
        </Card>
      </FormBody>
    </Screen>
  );
}
