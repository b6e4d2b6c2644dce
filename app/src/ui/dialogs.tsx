import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Button, IconButton } from './button';
import type { IconName } from './icons';
import { Column } from './layout';
import { ListRow } from './list-row';
import { closeSheet, openSheet } from './sheet';
import { Text } from './text';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  variant?: 'danger' | 'primary';
  onConfirm: () => void;
}

function closeThenRun(action: () => void): () => void {
  return () => {
    closeSheet();
    action();
  };
}

export function askConfirmation({
  title,
  message,
  confirmLabel,
  variant = 'danger',
  onConfirm,
}: Confirmation): void {
  openSheet({
    title,
    content: (
      <>
        <Text>{message}</Text>
        <Button variant={variant} label={confirmLabel} onPress={closeThenRun(onConfirm)} />
        <Button variant="link" label={t('common.notNow')} onPress={closeSheet} />
      </>
    ),
  });
}

export function showMessage(title: string, message: string): void {
  openSheet({
    title,
    content: (
      <>
        <Text>{message}</Text>
        <Button variant="secondary" label={t('common.ok')} onPress={closeSheet} />
      </>
    ),
  });
}

export interface MenuItem {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

export function openMenu(title: string, items: (MenuItem | false)[]): void {
  openSheet({
    title,
    content: (
      <Column>
        {items
          .filter((item) => item !== false)
          .map(({ label, icon, isDestructive, onPress }) => (
            <ListRow
              key={label}
              title={label}
              icon={icon}
              tone={isDestructive ? 'danger' : undefined}
              onPress={closeThenRun(onPress)}
            />
          ))}
      </Column>
    ),
  });
}

export function MenuButton({
  title,
  items,
  variant,
}: {
  title: string;
  items: (MenuItem | false)[];
  variant?: 'card';
}): ReactNode {
  return (
    <IconButton
      icon="more"
      variant={variant}
      label={t('common.moreOptions')}
      onPress={() => openMenu(title, items)}
    />
  );
}
