import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../api/client';
import { useWrite } from '../../api/mutations';
import { Button } from '../../ui/button';
import { openMenu } from '../../ui/dialogs';

export function ConnectionButtons({ rider }: { rider: Schema<'Rider'> }): ReactNode {
  const { t } = useTranslation();
  const request = { params: { path: { id: rider.id } } };
  const connect = useWrite((api) => api.PUT('/connections/{id}', request));
  const disconnect = useWrite((api) => api.DELETE('/connections/{id}', request));
  const { connection } = rider;

  if (connection === 'none') {
    return (
      <Button
        grows
        icon="riderAdd"
        label={t('riders.connect')}
        isBusy={connect.isPending}
        onPress={connect.mutate}
      />
    );
  }
  if (connection === 'received') {
    return (
      <>
        <Button
          grows
          label={t('riders.accept')}
          isBusy={connect.isPending}
          onPress={connect.mutate}
        />
        <Button
          grows
          variant="secondary"
          label={t('common.decline')}
          isBusy={disconnect.isPending}
          onPress={disconnect.mutate}
        />
      </>
    );
  }
  const removal = {
    label: t(`riders.remove.${connection}`),
    icon: 'close',
    isDestructive: true,
    onPress: disconnect.mutate,
  } as const;
  return (
    <Button
      grows
      variant="secondary"
      icon={connection === 'sent' ? 'clock' : 'check'}
      label={t(`riders.connection.${connection}`)}
      onPress={() => openMenu(rider.name, [removal])}
    />
  );
}
