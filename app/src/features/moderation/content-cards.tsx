import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../api/client';
import { useWrite } from '../../api/mutations';
import { formatAge, joinDetails } from '../../i18n/format';
import { Button } from '../../ui/button';
import { Card, Row } from '../../ui/layout';
import { Notice } from '../../ui/tag';
import { Text } from '../../ui/text';
import { useNow } from '../../ui/use-now';
import { MediaTile } from '../media/media-tile';
import { RiderRow } from '../riders/rider-row';
import { askForReason } from './reason-sheet';

interface QueueCardProps extends Pick<Schema<'LogEntry'>, 'targetType' | 'createdAt'> {
  author: Schema<'RiderSummary'> | null;
  children: ReactNode;
}

export function QueueCard({ targetType, author, createdAt, children }: QueueCardProps): ReactNode {
  const { t } = useTranslation();
  const typeName = t(`moderation.targets.${targetType}`);
  const detail = joinDetails(typeName, formatAge(createdAt, useNow()));
  return (
    <Card gap={8} role="group" aria-label={typeName}>
      {author ? (
        <RiderRow rider={author} detail={detail} />
      ) : (
        <Text variant="detail">{detail}</Text>
      )}
      {children}
    </Card>
  );
}

/** Flagged content with its flags, or an item of the feed, which has none. */
export function ContentCard({ item }: { item: Schema<'FlagGroup' | 'ContentItem'> }): ReactNode {
  const { t } = useTranslation();
  const { targetType, targetId, author } = item;
  const flags = 'flags' in item ? item.flags : null;
  const dismiss = useWrite((api) =>
    api.POST('/moderation/flag-decisions', { body: { targetType, targetId, action: 'dismiss' } }),
  );

  function applySanction(action: 'hide' | 'suspend'): void {
    askForReason({
      label: t(`moderation.actions.${action}`),
      submit: (api, reason) =>
        api.POST(flags ? '/moderation/flag-decisions' : '/moderation/sanctions', {
          body: { targetType, targetId, action, reason },
        }),
    });
  }

  return (
    <QueueCard {...item}>
      {item.text ? <Text>{item.text}</Text> : null}
      {item.media.length > 0 && (
        <Row wraps>
          {item.media.map((media) => (
            <MediaTile key={media.id} isPrivate media={media} size={96} label={t('media.open')} />
          ))}
        </Row>
      )}
      {flags?.map(({ id, reason, text, flaggedText }) => (
        <Notice
          key={id}
          kind="warning"
          icon="flag"
          text={joinDetails(
            t(`safety.reasons.${reason}`),
            text,
            flaggedText && t('moderation.laterVersion', { text: flaggedText }),
          )}
        />
      ))}
      <Row wraps>
        {flags && (
          <Button
            grows
            variant="secondary"
            label={t('moderation.actions.dismiss')}
            isBusy={dismiss.isPending}
            onPress={dismiss.mutate}
          />
        )}
        {targetType !== 'rider' && (
          <Button
            grows
            variant="danger"
            label={t('moderation.actions.hide')}
            onPress={() => applySanction('hide')}
          />
        )}
        {author && (
          <Button
            grows
            variant="danger"
            label={t('moderation.actions.suspend')}
            onPress={() => applySanction('suspend')}
          />
        )}
      </Row>
    </QueueCard>
  );
}

export function LogCard({ entry }: { entry: Schema<'LogEntry'> }): ReactNode {
  const { t } = useTranslation();
  const undo = useWrite((api) =>
    api.POST('/moderation/log/{id}/undo', { params: { path: { id: entry.id } } }),
  );
  return (
    <QueueCard {...entry} author={entry.subject}>
      <Text variant="strong">
        {t(`moderation.outcomes.${entry.action}`, {
          name: entry.moderator?.name ?? t('riders.deleted'),
        })}
      </Text>
      {entry.excerpt ? <Text>{entry.excerpt}</Text> : null}
      {entry.reason ? <Text variant="detail">{entry.reason}</Text> : null}
      {entry.isUndone ? (
        <Notice icon="undo" text={t('moderation.undone')} />
      ) : (
        <Button
          variant="secondary"
          icon="undo"
          label={t('moderation.undo')}
          isBusy={undo.isPending}
          onPress={undo.mutate}
        />
      )}
    </QueueCard>
  );
}
