import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/queries';
import { MessagesButton } from '../../features/chat/direct-threads';
import { useArea } from '../../features/cities/area';
import { InboxButton } from '../../features/notifications/inbox-button';
import { LockedSessions } from '../../features/sessions/locked-sessions';
import { SessionRow } from '../../features/sessions/session-row';
import { joinDetails } from '../../i18n/format';
import { FloatingButton, IconButton } from '../../ui/button';
import { CardList } from '../../ui/card-list';
import { ChoiceChips } from '../../ui/chips';
import { Page, TabHeader, Toolbar } from '../../ui/screen';
import { Text } from '../../ui/text';

const SCOPES = ['mine', 'invites', 'nearby', 'past'] as const;

export function SessionsScreen(): ReactNode {
  const { t } = useTranslation();
  const { origin } = useArea();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('mine');
  const query = usePagedQuery(
    '/sessions',
    { query: { scope } },
    { origin: scope === 'nearby' ? origin : undefined },
  );
  const inviteCount = usePagedQuery('/sessions', { query: { scope: 'invites' } }).data?.length ?? 0;
  return (
    <Page>
      <TabHeader>
        <Text variant="display" role="heading" grows>
          {t('common.tabs.sessions')}
        </Text>
        <IconButton icon="riders" label={t('riders.find')} onPress={() => router.push('/riders')} />
        <MessagesButton />
        <InboxButton />
      </TabHeader>
      <Toolbar>
        <ChoiceChips
          scrolls
          label={t('common.show')}
          options={SCOPES}
          value={scope}
          getLabel={(option) =>
            joinDetails(
              t(`sessions.scopes.${option}`),
              option === 'invites' && inviteCount > 0 && String(inviteCount),
            )
          }
          onChange={setScope}
        />
      </Toolbar>
      <CardList
        query={query}
        header={scope === 'mine' && <LockedSessions />}
        empty={{
          icon: 'calendar',
          title: t(`sessions.empty.${scope}`),
          hint: t('sessions.emptyHint'),
        }}
      >
        {(session) => <SessionRow session={session} />}
      </CardList>
      <FloatingButton label={t('sessions.plan')} onPress={() => router.push('/sessions/new')} />
    </Page>
  );
}
