import { useQueryClient } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { changeLanguage } from 'i18next';
import { useEffect, type ReactNode } from 'react';
import type { Schema } from '../../api/client';
import { useIsActive } from '../../api/lifecycle';
import { MeContext, type Me } from '../../api/me';
import { useApiQuery } from '../../api/queries';
import { useRiderScope } from '../../api/rider-scope';
import { useServices } from '../../api/services';
import { useNotificationSync } from '../../features/notifications/sync';
import { Placeholder } from '../../ui/query-views';
import { Page, Toolbar } from '../../ui/screen';
import { SheetHost } from '../../ui/sheet';
import { useColors } from '../../ui/theme';
import { OnboardingScreen } from '../account/onboarding-screen';
import { SuspendedScreen } from '../account/suspended-screen';

function isOnboarded(me: Schema<'Me'>): me is Me {
  return me.city !== null;
}

function RiderStack(): ReactNode {
  const { socket } = useRiderScope();
  const isActive = useIsActive();
  useEffect(() => (isActive ? socket.connect() : undefined), [socket, isActive]);
  useNotificationSync();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: useColors().page } }}
    />
  );
}

/** Shows the app, or the one screen that a suspended or new rider must see instead. */
export function RiderGate(): ReactNode {
  const { login } = useServices();
  const queryClient = useQueryClient();
  const query = useApiQuery('/me', {});
  const me = query.data;
  const language = me?.language;
  useEffect(() => {
    if (language) void changeLanguage(language);
  }, [language]);
  // A suspension closes the socket, which renews the tokens, so this notices it without a tap.
  useEffect(
    () =>
      login.store.subscribe(
        ({ tokens }) =>
          tokens &&
          void queryClient.invalidateQueries({ queryKey: ['/me'] }, { cancelRefetch: false }),
      ),
    [login, queryClient],
  );

  if (!me) {
    return (
      <Page>
        <Toolbar>
          <Placeholder query={query} />
        </Toolbar>
      </Page>
    );
  }
  if (me.status !== 'active') {
    return (
      <>
        <SuspendedScreen reason={me.suspensionReason} />
        <SheetHost />
      </>
    );
  }
  if (!isOnboarded(me)) {
    return (
      <>
        <OnboardingScreen />
        <SheetHost />
      </>
    );
  }
  return (
    <MeContext value={me}>
      <RiderStack />
      <SheetHost />
    </MeContext>
  );
}
