import * as SecureStore from 'expo-secure-store';
import { Linking } from 'react-native';
import type { Device } from '../device';
import { clearCachedFiles } from './cached-files';
import { NativeDateTimeInput } from './date-time-input';
import { nativeLocation } from './location';
import { NativeMap } from './map';
import { nativeMedia } from './media';
import { createNativeNotifications } from './notifications';
import { nativeSharing } from './sharing';

export function createNativeDevice(): Device {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');
  return {
    apiUrl,
    secureStore: {
      getItem: SecureStore.getItemAsync,
      setItem: SecureStore.setItemAsync,
      removeItem: SecureStore.deleteItemAsync,
    },
    location: nativeLocation,
    media: nativeMedia,
    sharing: nativeSharing,
    notifications: createNativeNotifications(),
    openSettings: () => Linking.openSettings(),
    clearCachedFiles,
    MapView: NativeMap,
    DateTimeInput: NativeDateTimeInput,
  };
}
