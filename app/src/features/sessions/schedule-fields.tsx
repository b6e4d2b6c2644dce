import { addCalendarDays, getLocalTime, resolveLocalTime } from '@kitesurf/domain/local-time';
import { SPORTS, type Sport } from '@kitesurf/domain/rider';
import {
  checkSessionStart,
  MAX_SESSION_LEAD_DAYS,
  sessionFieldsSchema,
  type SessionFields,
} from '@kitesurf/domain/session';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import type { Schema } from '../../api/client';
import { ChoiceField, DateTimeField, TextField } from '../../forms/fields';
import { describeForeignZone, getPhoneTimeZone } from '../../i18n/format';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/tag';
import { useNow } from '../../ui/use-now';
import { useForecast } from '../forecast/forecast-source';
import { StartWind } from './start-wind';

/** `date` and `time` are the wall clock at the spot, whatever the phone's zone. */
export const scheduleFormSchema = sessionFieldsSchema
  .omit({ startsAt: true })
  .extend({ date: z.iso.date(), time: z.iso.time() });
type Schedule = z.infer<typeof scheduleFormSchema>;

export function toSessionFields(
  { date, time, sport, note }: Schedule,
  timeZone: string,
): SessionFields {
  return { sport, note, startsAt: resolveLocalTime(date, time, timeZone).toISOString() };
}

function WindPreview(props: { spot: Schema<'Spot'>; startsAt: Date; sport: Sport }): ReactNode {
  const { data: series } = useForecast(props.spot);
  return series && <StartWind {...props} series={series} />;
}

/** For any form whose schema includes `scheduleFormSchema`. */
export function ScheduleFields({
  spot,
  savedStart,
}: {
  spot: Schema<'Spot'> | null;
  savedStart?: string;
}): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { control } = useFormContext<Schedule, unknown>();
  const [date, time, sport] = useWatch({ control, name: ['date', 'time', 'sport'] });
  const timeZone = spot?.timeZone ?? getPhoneTimeZone();
  const today = getLocalTime(now, timeZone).date;
  const startsAt = resolveLocalTime(date, time, timeZone);
  const verdict = checkSessionStart(startsAt, now);
  const isStartChanged = savedStart === undefined || Date.parse(savedStart) !== startsAt.getTime();
  const zoneNote = describeForeignZone(timeZone, startsAt);
  return (
    <>
      <Row align="flex-start">
        <Column grows>
          <DateTimeField
            control={control}
            name="date"
            mode="date"
            label={t('time.date')}
            minDate={today}
            maxDate={addCalendarDays(today, MAX_SESSION_LEAD_DAYS)}
          />
        </Column>
        <Column grows>
          <DateTimeField control={control} name="time" mode="time" label={t('time.time')} />
        </Column>
      </Row>
      {zoneNote !== null && <Notice icon="clock" text={zoneNote} />}
      {!verdict.ok && isStartChanged && (
        <Notice kind="danger" icon="alert" text={t(`errors.${verdict.reason}`)} />
      )}
      {verdict.ok && spot && <WindPreview spot={spot} startsAt={startsAt} sport={sport} />}
      <ChoiceField
        control={control}
        name="sport"
        label={t('common.sport')}
        options={SPORTS}
        getLabel={(option) => t(`common.sports.${option}`)}
      />
      <TextField control={control} name="note" label={t('common.optionalNote')} />
    </>
  );
}
