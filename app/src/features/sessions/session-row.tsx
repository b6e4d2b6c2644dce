import { ATTENDING_STATES } from '@kitesurf/domain/session';
import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { Schema } from '../../api/client';
import { describeForeignZone, formatDayAndTime, joinDetails } from '../../i18n/format';
import { Column, Row } from '../../ui/layout';
import { CountBadge, Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useNow } from '../../ui/use-now';
import { usePrefetchHistory } from '../chat/history';
import { AvatarLink } from '../riders/avatar';

export function describeSchedule(
  { startsAt, sport, spot }: Schema<'SessionSummary' | 'Session'>,
  now: Date,
): string {
  return joinDetails(
    formatDayAndTime(startsAt, spot.timeZone, now),
    describeForeignZone(spot.timeZone, startsAt),
    t(`common.sports.${sport}`),
  );
}

export function SessionStatusTags({
  session,
}: {
  session: Schema<'SessionSummary' | 'Session'>;
}): ReactNode {
  return (
    <>
      {session.status !== 'scheduled' && (
        <Tag
          kind={session.status === 'cancelled' ? 'danger' : 'neutral'}
          text={t(`sessions.statuses.${session.status}`)}
        />
      )}
      {session.exclusive && <Tag kind="action" icon="plus" text={t('sessions.exclusive')} />}
    </>
  );
}

export function SessionRow({ session }: { session: Schema<'SessionSummary'> }): ReactNode {
  const { id, spot, host, ownState, goingCount, unreadCount, status } = session;
  const prefetchHistory = usePrefetchHistory();
  function openSession(): void {
    if (session.ownState && ATTENDING_STATES.includes(session.ownState)) prefetchHistory(id);
    router.push(`/sessions/${id}`);
  }
  return (
    <Row gap={4} align="flex-start">
      {host && <AvatarLink rider={host} />}
      <Column grows>
        <Touchable role="link" onPress={openSession}>
          <Column gap={4}>
            <Row>
              <Text variant="strong" grows numberOfLines={2}>
                {spot.name}
              </Text>
              <CountBadge count={unreadCount} />
            </Row>
            <Text variant="detail">{describeSchedule(session, useNow())}</Text>
            <Row wraps gap={4}>
              <SessionStatusTags session={session} />
              {ownState && status === 'scheduled' && (
                <Tag
                  kind={ownState === 'going' ? 'good' : 'action'}
                  text={t(`sessions.states.${ownState}`)}
                />
              )}
              <Tag icon="riders" text={t('sessions.goingCount', { count: goingCount })} />
            </Row>
          </Column>
        </Touchable>
      </Column>
    </Row>
  );
}
