import '@expo/metro-runtime';
import './src/styles.css';
import { start } from '@kitesurf/app/start';
import { createLocalBilling } from '@kitesurf/kit/local-billing';
import { BrowserDateTimeInput } from './src/date-time-input';
import { browserLocation } from './src/location';
import { BrowserMap } from './src/map';
import { browserMedia } from './src/media';
import { createBrowserNotifications } from './src/notifications';
import { browserSharing } from './src/sharing';

const apiUrl = String(process.env.EXPO_PUBLIC_API_URL);

start({
  apiUrl,
  secureStore: {
    getItem: (key) => Promise.resolve(localStorage.getItem(key)),
    setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
    removeItem: (key) => Promise.resolve(localStorage.removeItem(key)),
  },
  location: browserLocation,
  media: browserMedia,
  sharing: browserSharing,
  notifications: createBrowserNotifications(),
  openSettings: () => Promise.resolve(alert("Allow location in the browser's site settings.")),
  clearCachedFiles: () => Promise.resolve(),
  MapView: BrowserMap,
  DateTimeInput: BrowserDateTimeInput,
  billing: createLocalBilling(apiUrl),
});
