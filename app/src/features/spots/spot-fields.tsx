import { getCompassDegrees, getCompassPoint } from '@kitesurf/domain/compass';
import type { Point } from '@kitesurf/domain/geo';
import { LEVELS, SPORTS, type Sport } from '@kitesurf/domain/rider';
import {
  DUPLICATE_SPOT_RADIUS_METRES,
  FACILITIES,
  type SpotFields as SpotValues,
} from '@kitesurf/domain/spot';
import type { ReactNode } from 'react';
import { Controller, useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/queries';
import { ChoiceField, MultiChoiceField, TextField } from '../../forms/fields';
import { formatDistance } from '../../i18n/format';
import { toggleItem } from '../../ui/chips';
import { Field, SwitchRow } from '../../ui/input';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/tag';
import { PinMap } from '../maps/pin-map';
import { PhotoInput } from '../media/photo-list-input';
import { CompassRose } from './compass-rose';
import type { SpotFormValues } from './spot-form-schema';

interface SpotFieldsProps {
  control: Control<SpotFormValues, unknown, SpotValues>;
}

function DuplicateWarning({ spotId, point }: { spotId?: string; point: Point }): ReactNode {
  const { t } = useTranslation();
  const { data } = useApiQuery('/spots', { query: { ...point, limit: 2 } });
  const neighbour = data?.items.find(
    (spot) => spot.id !== spotId && spot.distanceKm * 1000 <= DUPLICATE_SPOT_RADIUS_METRES,
  );
  return (
    neighbour && (
      <Notice
        kind="warning"
        icon="alert"
        text={t('spots.form.duplicate', {
          name: neighbour.name,
          distance: formatDistance(neighbour.distanceKm),
        })}
      />
    )
  );
}

function SportFields({ control, sport }: SpotFieldsProps & { sport: Sport }): ReactNode {
  const { t } = useTranslation();
  const { field: suitability } = useController({ control, name: `${sport}.isSuitable` });
  const { field: directions } = useController({ control, name: `${sport}.dirs` });
  return (
    <Column gap={12} role="group" aria-label={t(`common.sports.${sport}`)}>
      <SwitchRow
        label={t(`spots.form.suits.${sport}`)}
        value={suitability.value}
        onChange={suitability.onChange}
      />
      {suitability.value && (
        <>
          <Row align="flex-start">
            <Column grows>
              <TextField
                control={control}
                name={`${sport}.minKn`}
                label={t('spots.form.minKn')}
                inputMode="numeric"
              />
            </Column>
            <Column grows>
              <TextField
                control={control}
                name={`${sport}.maxKn`}
                label={t('spots.form.maxKn')}
                inputMode="numeric"
              />
            </Column>
          </Row>
          <ChoiceField
            isOptional
            control={control}
            name={`${sport}.level`}
            label={t('spots.form.level')}
            options={LEVELS}
            getLabel={(level) => t(`common.levels.${level}`)}
          />
          <CompassRose
            label={t('spots.form.directions')}
            selected={directions.value}
            onToggle={(point) => directions.onChange(toggleItem(directions.value, point))}
          />
        </>
      )}
    </Column>
  );
}

export function SpotFields({ control, spotId }: SpotFieldsProps & { spotId?: string }): ReactNode {
  const { t } = useTranslation();

  const { field: point } = useController({ control, name: 'point' });
  const { field: bearing } = useController({ control, name: 'shoreBearing' });
  const bearingPoints = bearing.value === null ? [] : [getCompassPoint(bearing.value)];
  return (
    <>
      <TextField control={control} name="name" label={t('common.name')} autoCapitalize="words" />
      <Field label={t('common.location')} hint={t('common.tapToMovePin')}>
        <PinMap center={point.value} pin={point.value} onMovePin={point.onChange} />
      </Field>
      <DuplicateWarning spotId={spotId} point={point.value} />
      <Controller
        control={control}
        name="photoId"
        render={({ field }) => <PhotoInput photoId={field.value} onChange={field.onChange} />}
      />
      <MultiChoiceField
        control={control}
        name="facilities"
        label={t('spots.facilities')}
        options={FACILITIES}
        getLabel={(facility) => t(`spots.facilityNames.${facility}`)}
      />
      <TextField
        multiline
        control={control}
        name="risks"
        label={t('spots.risks')}
        hint={t('spots.form.risksHint')}
      />
      {SPORTS.map((sport) => (
        <SportFields key={sport} control={control} sport={sport} />
      ))}
      <Field label={t('spots.form.shoreBearing')} hint={t('spots.form.shoreBearingHint')}>
        <CompassRose
          label={t('spots.form.openWater')}
          selected={bearingPoints}
          onToggle={(compassPoint) =>
            bearing.onChange(
              bearingPoints.includes(compassPoint) ? null : getCompassDegrees(compassPoint),
            )
          }
        />
      </Field>
    </>
  );
}
