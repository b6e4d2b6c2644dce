import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type { NotificationService } from '../device';

const CHANNEL_ID = 'default';

export function createNativeNotifications(): NotificationService {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists.
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: t('notifications.title'),
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
    },
    async getPushToken() {
      try {
        return (await Notifications.getExpoPushTokenAsync()).data;
      } catch {
        // The build has no project id, or the phone is offline.
        return null;
      }
    },
    async showNotification({ id, title, body, path }) {
      if (!(await Notifications.getPermissionsAsync()).granted) return;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { path } },
        trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
      });
    },
    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
    subscribeToTaps(onTap) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const path = response?.notification.request.content.data?.path;
        if (typeof path !== 'string') return;
        Notifications.clearLastNotificationResponse();
        onTap(path);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
