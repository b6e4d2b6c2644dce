import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { readData } from '../../api/client';
import { useIsActive } from '../../api/lifecycle';
import { invalidateEverything } from '../../api/query-client';
import { useRiderScope, type RiderScope } from '../../api/rider-scope';
import { useServices, type Services } from '../../api/services';

const TOKEN_KEY = 'push-token';
const SHOWN_IDS_KEY = 'shown-notification-ids';

/** Without a push token, an installation id still lets the server queue notifications for a sync. */
async function registerToken({ api, device }: Services): Promise<void> {
  const token =
    (await device.notifications.getPushToken()) ??
    (await AsyncStorage.getItem(TOKEN_KEY)) ??
    `installation:${randomUUID()}`;
  await AsyncStorage.setItem(TOKEN_KEY, token);
  await api.PUT('/me/push-token', { body: { token } });
}

/** Shown ids are saved until the server has them, so a lost reply never shows one twice. */
async function showQueuedNotifications(
  { api, device }: Services,
  { storedValues }: RiderScope,
): Promise<void> {
  const getShownIds = (): string[] =>
    (storedValues.getState()[SHOWN_IDS_KEY] as string[] | undefined) ?? [];
  do {
    const { items } = await readData(
      api.POST('/notifications/sync', { body: { shownIds: getShownIds() } }),
    );
    storedValues.setState({ [SHOWN_IDS_KEY]: [] });
    for (const notification of items) {
      await device.notifications.showNotification(notification);
      storedValues.setState({ [SHOWN_IDS_KEY]: [...getShownIds(), notification.id] });
    }
  } while (getShownIds().length > 0);
}

export function openNotificationPath(path: string): void {
  if (/^\/\w/.test(path)) router.navigate(path as Href);
}

/** Syncs when the app opens, returns or hears of news. After a failure, the next sync catches up. */
export function useNotificationSync(): void {
  const services = useServices();
  const scope = useRiderScope();
  const isActive = useIsActive();
  const { mutate: register } = useMutation({ mutationFn: () => registerToken(services) });
  const { mutate: sync } = useMutation({
    scope: { id: 'notification-sync' },
    mutationFn: () => showQueuedNotifications(services, scope),
  });

  useEffect(() => services.device.notifications.subscribeToTaps(openNotificationPath), [services]);

  useEffect(() => {
    if (!isActive) return undefined;
    register();
    sync();
    return scope.socket.subscribe(({ type }) => {
      if (type === 'notified') invalidateEverything(scope.queryClient);
      if (type === 'notified' || type === 'authenticated') sync();
    });
  }, [isActive, register, sync, scope]);
}

export function useAskForNotifications(): () => void {
  const services = useServices();
  return useMutation({
    async mutationFn() {
      await services.device.notifications.requestPermission();
      await registerToken(services);
    },
  }).mutate;
}
