import { ATTENDING_STATES } from '@kitesurf/domain/session';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { hasErrorCode } from '../../api/app-error';
import type { Schema } from '../../api/client';
import { useMe } from '../../api/me';
import { useApiQuery } from '../../api/queries';
import { ChatView } from '../../features/chat/chat-view';
import { Upsell } from '../../features/plus/upsell';
import { useAnswerSession } from '../../features/sessions/actions';
import { AttendeeList, MemberCard, SessionConditions } from '../../features/sessions/session-card';
import { SessionMenu } from '../../features/sessions/session-menu';
import { describeSchedule } from '../../features/sessions/session-row';
import { Button } from '../../ui/button';
import { Card, Panel } from '../../ui/layout';
import { Placeholder, ScrollBody, StaleBanner, type QueryState } from '../../ui/query-views';
import { Footer, Screen, Toolbar } from '../../ui/screen';
import { Notice } from '../../ui/tag';
import { useNow } from '../../ui/use-now';
import { useRouteId } from '../route-id';

function SessionView({
  session,
  query,
}: {
  session: Schema<'Session'>;
  query: QueryState<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const answer = useAnswerSession(session.id);
  const isKeyboardOpen = useKeyboardState((state) => state.isVisible);
  const { ownState } = session;
  const isOpen = session.status === 'scheduled';

  if (ownState && ATTENDING_STATES.includes(ownState)) {
    return (
      <>
        <StaleBanner query={query} />
        {!isKeyboardOpen && (
          <ScrollView style={styles.card}>
            <Toolbar>
              <MemberCard session={session} onAnswer={answer.mutate} />
            </Toolbar>
          </ScrollView>
        )}
        {/* The server admits a rider to the chat only once it has their answer. */}
        {!answer.isPending && <ChatView threadId={session.id} timeZone={session.spot.timeZone} />}
      </>
    );
  }
  return (
    <>
      <ScrollBody query={query}>
        <Card>
          <SessionConditions session={session} />
        </Card>
        <Panel title={t('sessions.attendees')}>
          <AttendeeList session={session} />
        </Panel>
        {isOpen && <Notice icon="chat" text={t('sessions.joinToChat')} />}
      </ScrollBody>
      {isOpen && (
        <Footer>
          {ownState === 'invited' && (
            <Button
              grows
              variant="link"
              label={t('common.decline')}
              onPress={() => answer.mutate('declined')}
            />
          )}
          <Button
            grows
            variant="secondary"
            label={t('sessions.answers.maybe')}
            onPress={() => answer.mutate('maybe')}
          />
          <Button grows label={t('sessions.confirm')} onPress={() => answer.mutate('going')} />
        </Footer>
      )}
    </>
  );
}

export function SessionScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { plus } = useMe();
  const query = useApiQuery('/sessions/{id}', { path: { id: useRouteId() } });
  const session = query.data;
  const isLocked = !plus && (session?.exclusive ?? hasErrorCode(query.error, 'plus_required'));
  if (isLocked || !session) {
    return (
      <Screen title={t('sessions.session')}>
        <Toolbar>
          {isLocked ? <Upsell benefit="exclusive" /> : <Placeholder query={query} />}
        </Toolbar>
      </Screen>
    );
  }
  return (
    <Screen
      title={session.spot.name}
      subtitle={describeSchedule(session, now)}
      actions={<SessionMenu session={session} />}
    >
      <SessionView session={session} query={query} />
    </Screen>
  );
}

// With large text the card scrolls, instead of pushing the chat off the screen.
const styles = StyleSheet.create({ card: { flexGrow: 0, maxHeight: '50%' } });
