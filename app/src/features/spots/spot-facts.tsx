import type { Sport } from '@kitesurf/domain/rider';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { Schema } from '../../api/client';
import { joinDetails } from '../../i18n/format';
import { Column, Row } from '../../ui/layout';
import { Notice, Tag } from '../../ui/tag';
import { Text } from '../../ui/text';

export function describeIdealConditions(
  { idealWind, level }: Schema<'Spot'>,
  sport: Sport,
): string {
  const range = idealWind[sport];
  const sportLevel = level[sport];
  return joinDetails(
    t(`common.sports.${sport}`),
    range ? `${range.minKn}–${range.maxKn} kn` : t('spots.noRange'),
    range?.dirs.join(', '),
    sportLevel && t(`common.levels.${sportLevel}`),
  );
}

export function SpotFacts({ spot }: { spot: Schema<'Spot'> }): ReactNode {
  return (
    <>
      <Column gap={4}>
        <Text variant="label">{t('spots.risks')}</Text>
        {spot.risks.map((risk, index) => (
          <Notice key={index} kind="warning" icon="alert" text={risk} />
        ))}
        {spot.risks.length === 0 && <Text variant="detail">{t('spots.noRisks')}</Text>}
      </Column>
      <Column gap={4}>
        <Text variant="label">{t('spots.facilities')}</Text>
        <Row wraps gap={4}>
          {spot.facilities.map((facility, index) => (
            <Tag key={index} text={t(`spots.facilityNames.${facility}`)} />
          ))}
        </Row>
        {spot.facilities.length === 0 && <Text variant="detail">{t('spots.noFacilities')}</Text>}
      </Column>
    </>
  );
}
