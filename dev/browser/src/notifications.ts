import type { NotificationService } from '@kitesurf/app/device/device';

const BANNER_DURATION_MS = 6000;

/** Draws banners over the page, as a phone's system would. */
export function createBrowserNotifications(): NotificationService {
  const tray = Object.assign(document.createElement('aside'), {
    className: 'notification-tray',
    ariaLabel: 'System notifications',
  });
  document.body.append(tray);
  const tapListeners = new Set<(path: string) => void>();

  return {
    requestPermission: () => Promise.resolve(),
    getPushToken: () => Promise.resolve(null),
    showNotification({ title, body, path }) {
      const banner = Object.assign(document.createElement('button'), {
        textContent: `${title}\n${body}`,
      });
      banner.addEventListener('click', () => {
        banner.remove();
        for (const listener of tapListeners) listener(path);
      });
      tray.append(banner);
      setTimeout(() => banner.remove(), BANNER_DURATION_MS);
      return Promise.resolve();
    },
    dismissAll: () => Promise.resolve(tray.replaceChildren()),
    subscribeToTaps(onTap) {
      tapListeners.add(onTap);
      return () => tapListeners.delete(onTap);
    },
  };
}
