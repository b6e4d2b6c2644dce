import { ATTENDING_STATES } from '@kitesurf/domain/session';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schema } from '../../api/client';
import { useMe } from '../../api/me';
import { joinDetails } from '../../i18n/format';
import { Button } from '../../ui/button';
import { openMenu } from '../../ui/dialogs';
import { Card, Row } from '../../ui/layout';
import { openSheet } from '../../ui/sheet';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { CheckInButton } from '../check-ins/check-in-button';
import { Avatar } from '../riders/avatar';
import { RiderRow } from '../riders/rider-row';
import type { Answer } from './actions';
import { InviteForm } from './session-menu';
import { SessionStatusTags } from './session-row';
import { StartWind } from './start-wind';

const MAX_AVATAR_COUNT = 4;

interface SessionProps {
  session: Schema<'Session'>;
}

export function AttendeeList({ session }: SessionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {session.note ? <Text>{session.note}</Text> : null}
      {session.attendees.map(({ rider, state, isCheckedIn }) => (
        <RiderRow
          key={rider.id}
          rider={rider}
          detail={joinDetails(
            rider.id === session.host?.id && t('sessions.host'),
            isCheckedIn && t('checkIn.checkedIn'),
          )}
          trailing={
            <Tag
              kind={state === 'going' ? 'good' : 'neutral'}
              text={t(`sessions.states.${state}`)}
            />
          }
        />
      ))}
    </>
  );
}

export function SessionConditions({ session }: SessionProps): ReactNode {
  const { spot, wind, startsAt, sport, status, exclusive } = session;
  return (
    <>
      {(exclusive || status !== 'scheduled') && (
        <Row wraps>
          <SessionStatusTags session={session} />
        </Row>
      )}
      {status === 'scheduled' && (
        <StartWind spot={spot} series={wind} startsAt={new Date(startsAt)} sport={sport} />
      )}
    </>
  );
}

function AttendeeSummary({ session }: SessionProps): ReactNode {
  const { t } = useTranslation();
  const attending = session.attendees.filter(({ state }) => ATTENDING_STATES.includes(state));
  const maybeCount = attending.filter(({ state }) => state === 'maybe').length;
  const checkedInCount = attending.filter(({ isCheckedIn }) => isCheckedIn).length;
  const summary = joinDetails(
    t('sessions.goingCount', { count: attending.length - maybeCount }),
    maybeCount > 0 && t('sessions.maybeCount', { riders: maybeCount }),
    checkedInCount > 0 && t('checkIn.checkedInCount', { riders: checkedInCount }),
  );
  return (
    <Touchable
      style={styles.summary}
      onPress={() =>
        openSheet({ title: t('sessions.attendees'), content: <AttendeeList session={session} /> })
      }
    >
      <Row gap={16}>
        <Row gap={0}>
          {attending.slice(0, MAX_AVATAR_COUNT).map(({ rider }) => (
            <View key={rider.id} style={styles.overlapping}>
              <Avatar rider={rider} size={32} />
            </View>
          ))}
        </Row>
        <Text variant="detail">{summary}</Text>
      </Row>
      {session.note ? (
        <Text variant="detail" tone="ink" numberOfLines={1}>
          {session.note}
        </Text>
      ) : null}
    </Touchable>
  );
}

/** What a member sees above the chat. */
export function MemberCard({
  session,
  onAnswer,
}: SessionProps & { onAnswer: (answer: Answer) => void }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const isGoing = session.ownState === 'going';
  const otherAnswer = isGoing ? 'maybe' : 'going';

  function offerAnswers(): void {
    openMenu(t('sessions.changeAnswer'), [
      {
        label: t(`sessions.answers.${otherAnswer}`),
        icon: isGoing ? 'clock' : 'check',
        onPress: () => onAnswer(otherAnswer),
      },
      {
        label: t('sessions.leave'),
        icon: 'signOut',
        isDestructive: true,
        onPress: () => onAnswer(null),
      },
    ]);
  }

  return (
    <Card gap={8}>
      <SessionConditions session={session} />
      <AttendeeSummary session={session} />
      {session.status === 'scheduled' && (
        <Row>
          {session.host?.id === me.id ? (
            <Button
              grows
              variant="secondary"
              icon="riderAdd"
              label={t('sessions.invite')}
              onPress={() =>
                openSheet({
                  title: t('sessions.invitees'),
                  content: <InviteForm session={session} />,
                  isTall: true,
                })
              }
            />
          ) : (
            <Button
              grows
              variant="secondary"
              icon={isGoing ? 'check' : 'clock'}
              label={t(`sessions.answers.${isGoing ? 'going' : 'maybe'}`)}
              onPress={offerAnswers}
            />
          )}
          <CheckInButton
            spot={session.spot}
            sessionId={session.id}
            isCheckedIn={session.attendees.some(
              ({ rider, isCheckedIn }) => rider.id === me.id && isCheckedIn,
            )}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { gap: 4 }, overlapping: { marginRight: -6 } });
