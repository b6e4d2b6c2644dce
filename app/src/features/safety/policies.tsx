import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { openExternalUrl } from '../../ui/external-url';
import { Panel } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { openSheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

const RULES = ['respect', 'honesty', 'content', 'judgement', 'moderation'] as const;
const STORED_DATA = ['profile', 'posts', 'location', 'retention'] as const;

export function ContactRow(): ReactNode {
  const { data } = useApiQuery('/about', {});
  return (
    data && (
      <ListRow
        icon="mail"
        title={t('safety.contact')}
        detail={data.contactEmail}
        onPress={() => openExternalUrl(`mailto:${data.contactEmail}`)}
      />
    )
  );
}

export function openPolicies(): void {
  openSheet({
    title: t('safety.policies'),
    content: (
      <>
        <Panel title={t('safety.rulesTitle')}>
          {RULES.map((rule) => (
            <Text key={rule}>{t(`safety.rules.${rule}`)}</Text>
          ))}
        </Panel>
        <Panel title={t('safety.storedTitle')}>
          {STORED_DATA.map((topic) => (
            <Text key={topic}>{t(`safety.stored.${topic}`)}</Text>
          ))}
        </Panel>
        <ContactRow />
      </>
    ),
  });
}
