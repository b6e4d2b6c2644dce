import { getLocalTime } from '@kitesurf/domain/local-time';
import type { SessionFields } from '@kitesurf/domain/session';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../api/client';
import { useWrite } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import {
  ScheduleFields,
  scheduleFormSchema,
  toSessionFields,
} from '../../features/sessions/schedule-fields';
import { DraftNotice } from '../../forms/draft-notice';
import { useDraftForm } from '../../forms/use-draft-form';
import { Button } from '../../ui/button';
import { QueryView } from '../../ui/query-views';
import { FormBody, goBack, Screen } from '../../ui/screen';
import { useRouteId } from '../route-id';

function EditSessionForm({
  session: { id, spot, startsAt, sport, note },
}: {
  session: Schema<'Session'>;
}): ReactNode {
  const { t } = useTranslation();
  const { date, time } = getLocalTime(new Date(startsAt), spot.timeZone);
  const form = useDraftForm(`session:${id}`, scheduleFormSchema, { date, time, sport, note });
  const save = useWrite(
    (api, body: SessionFields) => api.PUT('/sessions/{id}', { params: { path: { id } }, body }),
    {
      onSuccess: form.forgetDraft,
      onDone: goBack,
    },
  );
  return (
    <FormBody
      footer={
        <Button
          grows
          label={t('common.save')}
          isBusy={save.isPending}
          onPress={form.submitWith((schedule) =>
            save.mutate(toSessionFields(schedule, spot.timeZone)),
          )}
        />
      }
    >
      <DraftNotice form={form} />
      <FormProvider {...form}>
        <ScheduleFields spot={spot} savedStart={startsAt} />
      </FormProvider>
    </FormBody>
  );
}

export function EditSessionScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery('/sessions/{id}', { path: { id: useRouteId() } });
  return (
    <Screen title={t('sessions.edit')} subtitle={query.data?.spot.name}>
      <QueryView query={query}>{(session) => <EditSessionForm session={session} />}</QueryView>
    </Screen>
  );
}
