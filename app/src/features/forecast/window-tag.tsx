import type { WindowVerdict } from '@kitesurf/domain/windows';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatInterval } from '../../i18n/format';
import { Tag } from '../../ui/tag';

const HAZARDS = ['above-level', 'offshore', 'gusty', 'too-strong'];

export function WindowTag({
  verdict,
  timeZone,
}: {
  verdict: WindowVerdict;
  timeZone: string;
}): ReactNode {
  const { t } = useTranslation();
  if (verdict.ok) {
    return (
      <Tag
        kind="good"
        icon="check"
        text={t('forecast.window', { hours: formatInterval(verdict.window, timeZone) })}
      />
    );
  }
  const isHazard = HAZARDS.includes(verdict.reason);
  return (
    <Tag
      kind={isHazard ? 'warning' : 'neutral'}
      icon={isHazard ? 'alert' : 'wind'}
      text={t(`forecast.reasons.${verdict.reason}`)}
    />
  );
}
