import { spotAccountFieldsSchema } from '@kitesurf/domain/spot-account';
import { SPOT_PAGE_LIMITS } from '@kitesurf/domain/spot-page';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../api/client';
import { useWrite } from '../../api/mutations';
import { TextField } from '../../forms/fields';
import { useDraftForm } from '../../forms/use-draft-form';
import { formatAge } from '../../i18n/format';
import { Button } from '../../ui/button';
import { askConfirmation } from '../../ui/dialogs';
import { Column, Panel } from '../../ui/layout';
import { closeSheet, openSheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useNow } from '../../ui/use-now';
import { RiderRow } from '../riders/rider-row';
import { FlagButton } from '../safety/flag-sheet';

export function AccountRow({ account }: { account: Schema<'SpotAccount'> }): ReactNode {
  return (
    <Column gap={4}>
      <RiderRow
        rider={account.author}
        detail={formatAge(account.updatedAt, useNow())}
        actions={
          <FlagButton targetType="spotAccount" targetId={account.id} author={account.author} />
        }
      />
      <Text>{account.text}</Text>
    </Column>
  );
}

function AccountForm({ page }: { page: Schema<'SpotPage'> }): ReactNode {
  const { t } = useTranslation();
  const params = { path: { id: page.spot.id } };
  const form = useDraftForm(`account:${page.spot.id}`, spotAccountFieldsSchema, {
    text: page.ownAccountText ?? '',
  });

  const save = useWrite(
    (api, body: { text: string }) => api.PUT('/spots/{id}/account', { params, body }),
    { onSuccess: form.forgetDraft, onDone: closeSheet },
  );
  const remove = useWrite((api) => api.DELETE('/spots/{id}/account', { params }), {
    onSuccess: form.forgetDraft,
  });
  const confirmRemoval = (): void =>
    askConfirmation({
      title: t('spotAccounts.remove'),
      message: t('common.cannotUndo'),
      confirmLabel: t('common.remove'),
      onConfirm: remove.mutate,
    });
  return (
    <>
      <TextField
        multiline
        control={form.control}
        name="text"
        label={t('spotAccounts.prompt')}
        hint={t('spotAccounts.hint')}
      />
      <Button
        label={t('common.save')}
        isBusy={save.isPending}
        onPress={form.submitWith(save.mutate)}
      />
      {page.ownAccountText !== null && (
        <Button variant="danger" label={t('spotAccounts.remove')} onPress={confirmRemoval} />
      )}
    </>
  );
}

export function AccountsPanel({ page }: { page: Schema<'SpotPage'> }): ReactNode {
  const { t } = useTranslation();
  const { spot, spotAccounts, ownAccountText } = page;
  const actionLabel = t(ownAccountText === null ? 'spotAccounts.write' : 'spotAccounts.edit');
  return (
    <Panel title={t('spotAccounts.title')}>
      {spotAccounts.map((account) => (
        <AccountRow key={account.id} account={account} />
      ))}
      {spotAccounts.length === 0 && <Text tone="muted">{t('spotAccounts.empty')}</Text>}
      {spotAccounts.length === SPOT_PAGE_LIMITS.spotAccounts && (
        <Button
          variant="link"
          label={t('common.seeAll')}
          onPress={() => router.push(`/spots/${spot.id}/accounts`)}
        />
      )}
      <Button
        variant="secondary"
        label={actionLabel}
        onPress={() => openSheet({ title: actionLabel, content: <AccountForm page={page} /> })}
      />
    </Panel>
  );
}
