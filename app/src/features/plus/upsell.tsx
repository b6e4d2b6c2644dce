import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useMe } from '../../api/me';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column, Panel, Row } from '../../ui/layout';
import { FormBody } from '../../ui/screen';
import { openSheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

const BENEFITS = [
  { name: 'messages', icon: 'chat' },
  { name: 'exclusive', icon: 'lock' },
  { name: 'trips', icon: 'trip' },
  { name: 'verification', icon: 'verified' },
] as const;
type Benefit = (typeof BENEFITS)[number]['name'];

export function BenefitList(): ReactNode {
  return (
    <Column gap={12}>
      {BENEFITS.map(({ name, icon }) => (
        <Row key={name} gap={12}>
          <Icon name={icon} tone="action" />
          <Text>{t(`plus.benefits.${name}`)}</Text>
        </Row>
      ))}
    </Column>
  );
}

/** `benefit` is the one that the rider just tried to use. */
export function Upsell({ benefit }: { benefit: Benefit }): ReactNode {
  return (
    <Panel
      title={t(`plus.upsell.${benefit}`)}
      accessory={<Icon name="plus" tone="action" size={24} />}
    >
      <BenefitList />
      <Button label={t('plus.seePlans')} onPress={() => router.push('/subscription')} />
    </Panel>
  );
}

export function openUpsell(benefit: Benefit): void {
  openSheet({ title: t('plus.name'), content: <Upsell benefit={benefit} /> });
}

export function PlusOnly({
  benefit,
  children,
}: {
  benefit: Benefit;
  children: ReactNode;
}): ReactNode {
  return useMe().plus ? (
    children
  ) : (
    <FormBody>
      <Upsell benefit={benefit} />
    </FormBody>
  );
}
