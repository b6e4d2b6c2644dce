import { LANGUAGES, SPORTS } from '@kitesurf/domain/rider';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { useApiQuery } from '../../api/queries';
import { AccountActions } from '../../features/account/account-actions';
import { MessagesButton } from '../../features/chat/direct-threads';
import { HighlightEditor } from '../../features/highlights/highlight-editor';
import { InboxButton } from '../../features/notifications/inbox-button';
import { useUpdateMe } from '../../features/profile/update-me';
import { ProfileHeader } from '../../features/riders/profile-header';
import { Button } from '../../ui/button';
import { ChoiceChips } from '../../ui/chips';
import { Icon } from '../../ui/icon';
import { Field } from '../../ui/input';
import { Card } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ScrollBody } from '../../ui/query-views';
import { Page, TabHeader } from '../../ui/screen';
import { CountBadge } from '../../ui/tag';
import { Text } from '../../ui/text';

const LANGUAGE_NAMES = { en: 'English', pt: 'Português' };

const LINK_GROUPS = [
  [
    { href: '/calculator', icon: 'calculator', titleKey: 'profile.calculator' },
    { href: '/hours', icon: 'clock', titleKey: 'profile.hours.title' },
    { href: '/followed-spots', icon: 'star', titleKey: 'spots.followed' },
    { href: '/riders', icon: 'riders', titleKey: 'riders.find' },
    { href: '/blocked', icon: 'block', titleKey: 'safety.blockedRiders' },
  ],
  [
    { href: '/subscription', icon: 'plus', titleKey: 'plus.subscription' },
    { href: '/trips', icon: 'trip', titleKey: 'trips.title' },
    { href: '/verification', icon: 'verified', titleKey: 'verification.title' },
  ],
] as const;

function ModerationLink(): ReactNode {
  const { t } = useTranslation();
  const { data: workload } = useApiQuery('/moderation/workload', {});
  const count = workload
    ? workload.flagCount + workload.submissionCount + workload.verificationCount
    : 0;
  return (
    <Card>
      <ListRow
        icon="shield"
        title={t('moderation.title')}
        trailing={<CountBadge count={count} />}
        onPress={() => router.push('/moderation')}
      />
    </Card>
  );
}

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const update = useUpdateMe();
  const meQuery = useApiQuery('/me', {});
  const profileQuery = useApiQuery('/riders/{id}', { path: { id: me.id } });
  const refetch = (): Promise<unknown> => Promise.all([meQuery.refetch(), profileQuery.refetch()]);
  return (
    <Page>
      <TabHeader>
        <Text variant="display" role="heading" grows>
          {t('common.tabs.profile')}
        </Text>
        <MessagesButton />
        <InboxButton />
      </TabHeader>
      <ScrollBody query={{ data: me, error: profileQuery.error, refetch }}>
        <Card>
          <ProfileHeader rider={{ ...me, cityName: me.city.name }} />
          <Button
            variant="secondary"
            label={t('profile.edit')}
            onPress={() => router.push('/edit-profile')}
          />
        </Card>
        {me.role === 'moderator' && <ModerationLink />}
        {profileQuery.data && <HighlightEditor highlights={profileQuery.data.highlights} />}
        <Card>
          <Field label={t('common.sport')}>
            <ChoiceChips
              label={t('common.sport')}
              options={SPORTS}
              value={me.sport}
              getLabel={(sport) => t(`common.sports.${sport}`)}
              onChange={(sport) => update.mutate({ sport })}
            />
          </Field>
          <Field label={t('profile.language')}>
            <ChoiceChips
              label={t('profile.language')}
              options={LANGUAGES}
              value={me.language}
              getLabel={(language) => LANGUAGE_NAMES[language]}
              onChange={(language) => update.mutate({ language })}
            />
          </Field>
        </Card>
        {LINK_GROUPS.map((links) => (
          <Card key={links[0].href} gap={0}>
            {links.map(({ href, icon, titleKey }) => (
              <ListRow
                key={href}
                icon={icon}
                title={t(titleKey)}
                trailing={<Icon name="forward" tone="muted" />}
                onPress={() => router.push(href)}
              />
            ))}
          </Card>
        ))}
        <AccountActions />
      </ScrollBody>
    </Page>
  );
}
