import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { readData } from '../../api/client';
import { useWrite } from '../../api/mutations';
import { useServices } from '../../api/services';
import { Button, Spinner } from '../../ui/button';
import { askConfirmation } from '../../ui/dialogs';
import { Field, Input } from '../../ui/input';
import { Card } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { openSheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { PasswordForm } from '../auth/password-form';
import { openPolicies } from '../safety/policies';

const CONFIRMATION_WORD = 'DELETE';

export function useSignOut(): () => void {
  const { login } = useServices();
  return () => {
    // The next rider starts on the first tab.
    router.replace('/');
    void login.signOut();
  };
}

function DeletionForm(): ReactNode {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const deletion = useWrite((api) => api.DELETE('/me', { body: { confirm: CONFIRMATION_WORD } }), {
    onSuccess: useSignOut(),
  });
  return (
    <>
      <Text>{t('account.deletionWarning')}</Text>
      <Field label={t('account.typeToConfirm')}>
        <Input
          label={t('account.typeToConfirm')}
          value={typedText}
          autoCapitalize="characters"
          autoCorrect={false}
          onChangeText={setTypedText}
        />
      </Field>
      <Button
        variant="danger"
        label={t('account.confirmDeletion')}
        isDisabled={typedText.trim() !== CONFIRMATION_WORD}
        isBusy={deletion.isPending}
        onPress={deletion.mutate}
      />
    </>
  );
}

/** What every rider can do, even while suspended. */
export function AccountActions(): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const signOut = useSignOut();
  const download = useWrite(async (api) => {
    const text = JSON.stringify(await readData(api.GET('/me/export')), null, 2);
    await device.sharing.shareTextFile({
      name: 'kitesurf-community.json',
      mimeType: 'application/json',
      text,
    });
  });
  return (
    <Card gap={0}>
      <ListRow
        icon="lock"
        title={t('auth.changePassword')}
        onPress={() => openSheet({ title: t('auth.changePassword'), content: <PasswordForm /> })}
      />
      <ListRow icon="shield" title={t('safety.policies')} onPress={openPolicies} />
      <ListRow
        icon="download"
        title={t('account.download')}
        trailing={download.isPending && <Spinner />}
        onPress={download.mutate}
      />
      <ListRow
        icon="signOut"
        title={t('account.signOut')}
        onPress={() =>
          askConfirmation({
            title: t('account.signOut'),
            message: t('account.signOutWarning'),
            confirmLabel: t('account.signOut'),
            onConfirm: signOut,
          })
        }
      />
      <ListRow
        icon="delete"
        tone="danger"
        title={t('account.delete')}
        onPress={() => openSheet({ title: t('account.delete'), content: <DeletionForm /> })}
      />
    </Card>
  );
}
