import { riderSettingsSchema } from '@kitesurf/domain/rider';
import type { ReactNode } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { PhotoInput } from '../../features/media/photo-list-input';
import { SaveButton } from '../../features/media/upload-button';
import { RidingFields, ridingFormSchema } from '../../features/profile/riding-fields';
import { useUpdateMe } from '../../features/profile/update-me';
import { DraftNotice } from '../../forms/draft-notice';
import { TextField } from '../../forms/fields';
import { toNumberText } from '../../forms/schemas';
import { useDraftForm } from '../../forms/use-draft-form';
import { FormBody, goBack, Screen } from '../../ui/screen';
import { Notice } from '../../ui/tag';

const formSchema = riderSettingsSchema
  .pick({ name: true, bio: true, avatarId: true })
  .extend(ridingFormSchema.shape);

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { name, bio, avatarId, sport, level, weightKg, city, verified } = useMe();
  const form = useDraftForm('profile', formSchema, {
    name,
    bio,
    avatarId,
    sport,
    level,
    city,
    weightKg: toNumberText(weightKg),
  });
  const { field: avatar } = useController({ control: form.control, name: 'avatarId' });
  const save = useUpdateMe({ onSuccess: form.forgetDraft, onDone: goBack });
  const submit = form.submitWith(({ city: chosenCity, ...fields }) =>
    save.mutate({ ...fields, cityId: chosenCity.id }),
  );
  return (
    <Screen title={t('profile.edit')}>
      <FormBody
        footer={<SaveButton label={t('common.save')} isBusy={save.isPending} onPress={submit} />}
      >
        <DraftNotice form={form} />
        {verified && <Notice icon="verified" text={t('verification.resetWarning')} />}
        <PhotoInput photoId={avatar.value} onChange={avatar.onChange} />
        <TextField
          control={form.control}
          name="name"
          label={t('common.name')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <TextField multiline control={form.control} name="bio" label={t('profile.bio')} />
        <FormProvider {...form}>
          <RidingFields />
        </FormProvider>
      </FormBody>
    </Screen>
  );
}
