import { getLocalTime } from '@kitesurf/domain/local-time';
import {
  MAX_INVITEES_PER_REQUEST,
  suggestSessionStart,
  type NewSession,
} from '@kitesurf/domain/session';
import { spotSchema } from '@kitesurf/domain/spot';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import type { Schema } from '../../api/client';
import { useMe } from '../../api/me';
import { useWrite } from '../../api/mutations';
import { useArea } from '../../features/cities/area';
import { useAskForNotifications } from '../../features/notifications/sync';
import { openUpsell } from '../../features/plus/upsell';
import { RiderPicker } from '../../features/riders/rider-picker';
import {
  ScheduleFields,
  scheduleFormSchema,
  toSessionFields,
} from '../../features/sessions/schedule-fields';
import { useSpotPage } from '../../features/spots/open-spot';
import { SpotPicker } from '../../features/spots/spot-picker';
import { requireChoice } from '../../forms/schemas';
import { DraftNotice } from '../../forms/draft-notice';
import { useCreationForm } from '../../forms/use-draft-form';
import { getPhoneTimeZone } from '../../i18n/format';
import { Button } from '../../ui/button';
import { Field, PickerField, SwitchRow } from '../../ui/input';
import { Placeholder } from '../../ui/query-views';
import { FormBody, Screen, Toolbar } from '../../ui/screen';
import { closeSheet, openSheet } from '../../ui/sheet';
import { useNow } from '../../ui/use-now';

const formSchema = scheduleFormSchema
  .extend({
    spot: requireChoice(spotSchema),
    exclusive: z.boolean(),
    invitees: z.array(z.object({ id: z.string(), name: z.string() })).max(MAX_INVITEES_PER_REQUEST),
  })
  .transform(({ spot, exclusive, invitees, ...schedule }): Omit<NewSession, 'id'> => ({
    ...toSessionFields(schedule, spot.timeZone),
    exclusive,
    spotId: spot.id,
    inviteeIds: invitees.map((invitee) => invitee.id),
  }));

function NewSessionForm({ presetSpot }: { presetSpot: Schema<'Spot'> | null }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const now = useNow();
  const { origin } = useArea();
  const askForNotifications = useAskForNotifications();
  const preferredStart = z.coerce.date().catch(now).parse(useLocalSearchParams().startsAt);
  const { date, time } = getLocalTime(
    suggestSessionStart(preferredStart, now),
    presetSpot?.timeZone ?? getPhoneTimeZone(),
  );
  const placement = { spot: presetSpot, date, time };
  const form = useCreationForm(
    'session:new',
    formSchema,
    { ...placement, sport: me.sport, note: '', exclusive: false, invitees: [] },
    presetSpot ? placement : {},
  );
  const { field: spot, fieldState: spotState } = useController({
    control: form.control,
    name: 'spot',
  });
  const { field: exclusive } = useController({ control: form.control, name: 'exclusive' });
  const { field: invitees, fieldState: inviteesState } = useController({
    control: form.control,
    name: 'invitees',
  });
  const create = useWrite((api, body: NewSession) => api.POST('/sessions', { body }), {
    onSuccess: form.forgetDraft,
    onDone({ id }) {
      askForNotifications();
      router.replace(`/sessions/${id}`);
    },
  });

  function selectSpot(selected: Schema<'Spot'>): void {
    closeSheet();
    spot.onChange(selected);
  }

  return (
    <FormBody
      footer={
        <Button
          grows
          label={t('sessions.create')}
          isBusy={create.isPending}
          onPress={form.submitWith(create.mutate)}
        />
      }
    >
      <DraftNotice form={form} />
      <PickerField
        icon="pin"
        label={t('spots.spot')}
        value={spot.value?.name}
        error={spotState.error?.message}
        onPress={() =>
          openSheet({
            title: t('spots.spot'),
            content: <SpotPicker origin={origin} onSelect={selectSpot} />,
            isTall: true,
          })
        }
      />
      <FormProvider {...form}>
        <ScheduleFields spot={spot.value} />
      </FormProvider>
      <SwitchRow
        label={t('sessions.exclusive')}
        hint={t('sessions.exclusiveHint')}
        value={exclusive.value}
        onChange={(isOn) => (isOn && !me.plus ? openUpsell('exclusive') : exclusive.onChange(isOn))}
      />
      <Field label={t('sessions.invitees')} error={inviteesState.error?.message}>
        <RiderPicker selected={invitees.value} onChange={invitees.onChange} />
      </Field>
    </FormBody>
  );
}

function NewSessionAtSpot({ spotId }: { spotId: string }): ReactNode {
  const { query, spot } = useSpotPage(spotId);
  return spot ? (
    <NewSessionForm presetSpot={spot} />
  ) : (
    <Toolbar>
      <Placeholder query={query} />
    </Toolbar>
  );
}

export function NewSessionScreen(): ReactNode {
  const { t } = useTranslation();
  const { spotId } = useLocalSearchParams<{ spotId?: string }>();
  return (
    <Screen title={t('sessions.plan')}>
      {spotId ? <NewSessionAtSpot spotId={spotId} /> : <NewSessionForm presetSpot={null} />}
    </Screen>
  );
}
