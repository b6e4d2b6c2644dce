import type { HourRange } from '@kitesurf/domain/rider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/button';
import { SwitchRow } from '../../ui/input';
import { Panel, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

const INITIAL_RANGE: HourRange = { fromHour: 14, toHour: 18 };

function HourStepper({
  label,
  hour,
  min,
  max,
  onChange,
}: {
  label: string;
  hour: number;
  min: number;
  max: number;
  onChange: (hour: number) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Row role="group" aria-label={label}>
      <Text grows>{label}</Text>
      <IconButton
        icon="back"
        variant="secondary"
        label={t('profile.hours.earlier')}
        isDisabled={hour <= min}
        onPress={() => onChange(hour - 1)}
      />
      <Text
        variant="title"
        isTabular
        aria-live="polite"
      >{`${String(hour).padStart(2, '0')}:00`}</Text>
      <IconButton
        icon="forward"
        variant="secondary"
        label={t('profile.hours.later')}
        isDisabled={hour >= max}
        onPress={() => onChange(hour + 1)}
      />
    </Row>
  );
}

export function FreeHoursInput({
  title,
  range,
  onChange,
}: {
  title: string;
  range: HourRange | null;
  onChange: (range: HourRange | null) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Panel title={title}>
      <SwitchRow
        label={t('profile.hours.allDay')}
        value={range === null}
        onChange={(isAllDay) => onChange(isAllDay ? null : INITIAL_RANGE)}
      />
      {range && (
        <>
          <HourStepper
            label={t('profile.hours.from')}
            hour={range.fromHour}
            min={0}
            max={range.toHour - 1}
            onChange={(fromHour) => onChange({ ...range, fromHour })}
          />
          <HourStepper
            label={t('profile.hours.until')}
            hour={range.toHour}
            min={range.fromHour + 1}
            max={24}
            onChange={(toHour) => onChange({ ...range, toHour })}
          />
        </>
      )}
    </Panel>
  );
}
