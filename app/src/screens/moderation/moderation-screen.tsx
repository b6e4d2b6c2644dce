import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { useApiQuery, usePagedQuery, type PagedQuery } from '../../api/queries';
import { ContentCard, LogCard } from '../../features/moderation/content-cards';
import { SubmissionCard, VerificationCard } from '../../features/moderation/review-cards';
import { joinDetails } from '../../i18n/format';
import { ChoiceChips } from '../../ui/chips';
import { PagedList } from '../../ui/query-views';
import { Screen, Toolbar } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { NotFoundScreen } from '../shell/not-found-screen';

const QUEUE_NAMES = ['flags', 'submissions', 'verifications', 'feed', 'log'] as const;
type QueueName = (typeof QUEUE_NAMES)[number];

function Queue<Item extends { id: string } | { targetId: string }>({
  query,
  children,
}: {
  query: PagedQuery<Item>;
  children: (item: Item) => ReactElement;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedList
      query={query}
      items={query.data}
      getKey={(item) => ('id' in item ? item.id : item.targetId)}
      renderItem={children}
      emptyState={
        <EmptyState icon="check" title={t('moderation.empty')} hint={t('moderation.emptyHint')} />
      }
    />
  );
}

function ModerationQueues(): ReactNode {
  const { t } = useTranslation();
  const [name, setName] = useState<QueueName>('flags');
  const { data: workload } = useApiQuery('/moderation/workload', {});
  const flags = usePagedQuery('/moderation/flags', {}, { enabled: name === 'flags' });
  const submissions = usePagedQuery(
    '/moderation/submissions',
    {},
    { enabled: name === 'submissions' },
  );
  const verifications = usePagedQuery(
    '/moderation/verifications',
    {},
    { enabled: name === 'verifications' },
  );
  const feed = usePagedQuery('/moderation/feed', {}, { enabled: name === 'feed' });
  const log = usePagedQuery('/moderation/log', {}, { enabled: name === 'log' });

  function labelQueue(option: QueueName): string {
    const counts: Partial<Record<QueueName, number>> = {
      flags: workload?.flagCount,
      submissions: workload?.submissionCount,
      verifications: workload?.verificationCount,
    };
    return joinDetails(
      t(`moderation.queues.${option}`),
      Boolean(counts[option]) && String(counts[option]),
    );
  }

  return (
    <Screen title={t('moderation.title')}>
      <Toolbar>
        <ChoiceChips
          scrolls
          label={t('common.show')}
          options={QUEUE_NAMES}
          value={name}
          getLabel={labelQueue}
          onChange={setName}
        />
      </Toolbar>
      {name === 'flags' && <Queue query={flags}>{(item) => <ContentCard item={item} />}</Queue>}
      {name === 'submissions' && (
        <Queue query={submissions}>
          {(submission) => <SubmissionCard submission={submission} />}
        </Queue>
      )}
      {name === 'verifications' && (
        <Queue query={verifications}>{(request) => <VerificationCard request={request} />}</Queue>
      )}
      {name === 'feed' && <Queue query={feed}>{(item) => <ContentCard item={item} />}</Queue>}
      {name === 'log' && <Queue query={log}>{(entry) => <LogCard entry={entry} />}</Queue>}
    </Screen>
  );
}

export function ModerationScreen(): ReactNode {
  return useMe().role === 'moderator' ? <ModerationQueues /> : <NotFoundScreen />;
}
