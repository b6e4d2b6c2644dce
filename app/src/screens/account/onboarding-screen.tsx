import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { readData } from '../../api/client';
import { useWrite } from '../../api/mutations';
import { useDevice } from '../../api/services';
import { useSignOut } from '../../features/account/account-actions';
import { askForLocation, readRoundedPosition } from '../../features/cities/position';
import { RidingFields, ridingFormSchema } from '../../features/profile/riding-fields';
import { useUpdateMe } from '../../features/profile/update-me';
import { useSchemaForm } from '../../forms/use-form';
import { Button } from '../../ui/button';
import { FormBody, Page } from '../../ui/screen';
import { Text } from '../../ui/text';

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const signOut = useSignOut();
  const form = useSchemaForm(ridingFormSchema, {
    sport: 'kite',
    level: 'beginner',
    weightKg: '',
    city: null,
  });
  const save = useUpdateMe();
  const locate = useWrite(async (api) => {
    if (!(await askForLocation(device, t('cities.locationReason')))) return;
    const query = await readRoundedPosition(device.location);
    form.setValue('city', await readData(api.GET('/cities/nearest', { params: { query } })), {
      shouldValidate: true,
    });
  });
  const submit = form.submitWith(({ city, ...fields }) =>
    save.mutate({ ...fields, cityId: city.id }),
  );
  return (
    <Page>
      <FormBody
        footer={
          <Button
            grows
            label={t('auth.finishOnboarding')}
            isBusy={save.isPending}
            onPress={submit}
          />
        }
      >
        <Text variant="display" role="heading">
          {t('auth.onboardingTitle')}
        </Text>
        <Text tone="muted">{t('auth.onboardingHint')}</Text>
        <FormProvider {...form}>
          <RidingFields />
        </FormProvider>
        <Button
          variant="secondary"
          icon="locate"
          label={t('cities.useLocation')}
          isBusy={locate.isPending}
          onPress={locate.mutate}
        />
        <Button variant="link" label={t('account.signOut')} onPress={signOut} />
      </FormBody>
    </Page>
  );
}
