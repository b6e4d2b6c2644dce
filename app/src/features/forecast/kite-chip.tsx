import { recommendKite } from '@kitesurf/domain/kite-size';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Me } from '../../api/me';
import { formatNumber } from '../../i18n/format';
import { Tag } from '../../ui/tag';
import { Touchable } from '../../ui/touchable';

/** The size for `windKn`, the rider's nearest kite and any caveat, as tags for a wrapping row. */
export function KiteChip({
  rider,
  windKn,
}: {
  rider: Pick<Me, 'sport' | 'weightKg' | 'quiver'>;
  windKn: number | null;
}): ReactNode {
  const { t } = useTranslation();
  const advice = recommendKite(rider, windKn);
  if (!advice.ok) {
    if (advice.reason === 'too-light') {
      return <Tag icon="wind" text={t('forecast.reasons.too-light')} />;
    }
    if (advice.reason !== 'no-weight') return null;
    return (
      <Touchable onPress={() => router.push('/calculator')}>
        <Tag kind="action" icon="add" text={t('forecast.kite.addWeight')} />
      </Touchable>
    );
  }
  const { sizeM2, quiverSizeM2, clamp } = advice;
  return (
    <>
      <Tag
        kind="strong"
        text={t('forecast.kite.size', { size: sizeM2, weight: formatNumber(rider.weightKg ?? 0) })}
      />
      {rider.quiver.length > 0 && (
        <Tag
          text={
            quiverSizeM2 === null
              ? t('forecast.kite.noneClose')
              : t('forecast.kite.own', { size: formatNumber(quiverSizeM2) })
          }
        />
      )}
      {clamp && (
        <Tag kind="warning" icon="alert" text={t(`forecast.kite.${clamp}`, { size: sizeM2 })} />
      )}
    </>
  );
}
