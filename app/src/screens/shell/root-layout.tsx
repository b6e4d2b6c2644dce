import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { useIsActive, useLifecycleEvents } from '../../api/lifecycle';
import { createQueryClient } from '../../api/query-client';
import { openRiderScope, RiderScopeContext, type RiderScope } from '../../api/rider-scope';
import { clearOtherRiders } from '../../api/rider-storage';
import { useServices } from '../../api/services';
import { Page } from '../../ui/screen';
import { SheetHost } from '../../ui/sheet';
import { ErrorState } from '../../ui/states';
import { FONTS } from '../../ui/text';
import { ToastHost } from '../../ui/toast';
import { WelcomeScreen } from '../account/welcome-screen';
import { RiderGate } from './rider-gate';

void SplashScreen.preventAutoHideAsync();

function SignedOutApp(): ReactNode {
  const { device } = useServices();
  const [queryClient] = useState(createQueryClient);
  useEffect(
    () => void Promise.allSettled([device.notifications.dismissAll(), device.clearCachedFiles()]),
    [device],
  );
  return (
    <QueryClientProvider client={queryClient}>
      <WelcomeScreen />
      <SheetHost />
    </QueryClientProvider>
  );
}

function SignedInApp({ riderId }: { riderId: string }): ReactNode {
  const services = useServices();
  const [scope, setScope] = useState<RiderScope | null>(null);
  useEffect(() => {
    const opening = openRiderScope(services, riderId);
    void opening.then(setScope);
    return () => void opening.then((opened) => opened.close());
  }, [services, riderId]);

  if (!scope) return <Page />;
  return (
    <RiderScopeContext value={scope}>
      <QueryClientProvider client={scope.queryClient}>
        <RiderGate />
      </QueryClientProvider>
    </RiderScopeContext>
  );
}

/** Signing in is not a route, so a link that opened the app is still the destination afterwards. */
export function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { login } = useServices();
  const isActive = useIsActive();
  const riderId = useStore(login.store, ({ tokens }) => tokens && tokens.riderId);
  const isReady = (areFontsLoaded || fontError !== null) && riderId !== undefined;
  useLifecycleEvents();
  useEffect(() => {
    if (isActive) void login.revokeEndedLogin();
  }, [login, isActive]);
  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    void clearOtherRiders(riderId);
  }, [isReady, riderId]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="auto" />
        {riderId ? <SignedInApp key={riderId} riderId={riderId} /> : <SignedOutApp />}
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Page>
      <ErrorState error={error} onRetry={() => void retry()} />
    </Page>
  );
}
