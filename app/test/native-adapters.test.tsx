import { afterEach, beforeAll, describe, expect, jest, test } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, Share } from 'react-native';
import { Image } from 'react-native-compressor';
import { captureRef } from 'react-native-view-shot';
import { Login } from '../src/api/login';
import { createNativeDevice } from '../src/device/native/native-device';
import { readPosition } from '../src/features/cities/position';
import { pickMedia } from '../src/features/media/pick-media';
import { initializeTranslations } from '../src/i18n/translations';

const device = createNativeDevice();
const { location, media, notifications, sharing, MapView, DateTimeInput } = device;
const coords = { latitude: -3.6, longitude: -38.7, accuracy: 12 };
const notification = { id: 'first', title: 'Wind', body: '18 kn', path: '/spots/1' };

beforeAll(initializeTranslations);
afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});

describe('location', () => {
  test('a refused permission is false', async () => {
    expect(await location.requestPermission()).toBe(false);
  });

  test('a precise position is never the last known one', async () => {
    Location.getCurrentPositionAsync.mockResolvedValueOnce({ coords });
    expect(await location.getPosition('precise')).toEqual({
      lat: -3.6,
      lng: -38.7,
      accuracyMetres: 12,
    });
    expect(Location.getLastKnownPositionAsync).not.toHaveBeenCalled();
  });

  test('disabled location services give location_unavailable', async () => {
    Location.getCurrentPositionAsync.mockRejectedValueOnce(new Error('Location is disabled'));
    await expect(readPosition(location, 'approximate')).rejects.toMatchObject({
      code: 'location_unavailable',
    });
  });

  test('a fix that never arrives times out', async () => {
    jest.useFakeTimers();
    Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => undefined));
    const position = readPosition(location, 'precise');
    jest.runAllTimers();
    await expect(position).rejects.toMatchObject({ code: 'location_unavailable' });
  });
});

describe('media', () => {
  test('a cancelled picker gives no files', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await pickMedia({ source: 'photos' })).toEqual([]);
  });

  test('a refused camera gives camera_denied', async () => {
    await expect(pickMedia({ source: 'selfie' })).rejects.toMatchObject({ code: 'camera_denied' });
  });

  test('a video of over 30 seconds is dropped before the upload', async () => {
    const assets = [30_000, 31_000].map((duration) => ({
      uri: `file:///${duration}`,
      type: 'video',
      duration,
    }));
    ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ assets });
    expect(await pickMedia({ source: 'photos-and-videos', maxCount: 2 })).toEqual([
      { uri: 'file:///30000', kind: 'video' },
    ]);
  });

  test('a HEIC photo is converted to JPEG', async () => {
    await media.compressFile('file:///photo.heic', 'photo');
    expect(Image.compress.mock.lastCall[1].output).toBe('jpg');
  });

  test('an upload of unknown size reports no progress, and its failure rejects', async () => {
    File.prototype.upload = async (_, { onProgress }) => {
      onProgress({ bytesSent: 10, totalBytes: -1 });
      throw new Error('The connection was lost');
    };
    const onProgress = jest.fn();
    await expect(
      media.uploadFile({
        fileUri: 'file:///photo.jpg',
        url: device.apiUrl,
        headers: {},
        onProgress,
      }),
    ).rejects.toThrow('The connection was lost');
    expect(onProgress.mock.calls).toEqual([[0]]);
  });
});

describe('notifications', () => {
  test('a rider who refused is not asked again', async () => {
    await notifications.requestPermission();
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('nothing is shown without permission', async () => {
    await notifications.showNotification(notification);
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('a shown notification carries its id and path', async () => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: true });
    await notifications.showNotification(notification);
    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
      identifier: 'first',
      content: { data: { path: '/spots/1' } },
    });
  });

  test('a build without a project id has no push token', async () => {
    expect(await notifications.getPushToken()).toBeNull();
  });

  test('the tap that launched the app is reported', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce({
      notification: { request: { content: { data: { path: '/spots/1' } } } },
    });
    const onTap = jest.fn();
    notifications.subscribeToTaps(onTap);
    expect(onTap.mock.calls).toEqual([['/spots/1']]);
  });
});

describe('sharing', () => {
  test('a dismissed share sheet is not an error', async () => {
    jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: Share.dismissedAction });
    await expect(sharing.shareLink('https://example.com/s/1')).resolves.toBeUndefined();
  });

  test('an image has the requested size in pixels and a file URI', async () => {
    captureRef.mockResolvedValueOnce(
      Platform.select({ ios: '/card.png', android: 'file:///card.png' }),
    );
    await sharing.shareView({ current: null }, { width: 1080, height: 1920 });
    const pixelsPerUnit = Platform.select({ ios: PixelRatio.get(), android: 1 });
    expect(captureRef.mock.lastCall[1].width * pixelsPerUnit).toBe(1080);
    expect(shareAsync.mock.lastCall[0]).toBe('file:///card.png');
  });

  test('a failed capture shares nothing', async () => {
    captureRef.mockRejectedValueOnce(new Error('The view is gone'));
    await expect(sharing.shareView({ current: null }, { width: 1, height: 1 })).rejects.toThrow();
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

test('an unreadable secure store means signed out', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt the value'));
  const login = new Login(device.secureStore, null);
  await login.restoreTokens();
  expect(login.store.getState().tokens).toBeNull();
});

test('a press on a marker is not also a press on the map', () => {
  const onPress = jest.fn();
  render(<MapView center={{ lat: 0, lng: 0 }} spanDegrees={1} markers={[]} onPress={onPress} />);
  fireEvent.press(screen.root, { nativeEvent: { action: 'marker-press', coordinate: coords } });
  fireEvent.press(screen.root, { nativeEvent: { coordinate: coords } });
  expect(onPress.mock.calls).toEqual([[{ lat: -3.6, lng: -38.7 }]]);
});

test('the time picker returns wall-clock text', () => {
  const onChange = jest.fn();
  render(<DateTimeInput mode="time" label="Time" value="14:00" onChange={onChange} />);
  if (Platform.OS === 'android') fireEvent.press(screen.getByRole('button'));
  const picker =
    Platform.OS === 'android' ? DateTimePickerAndroid.open.mock.lastCall[0] : screen.root.props;
  picker.onValueChange({}, new Date(picker.value.getTime() + 90 * 60_000));
  expect(onChange.mock.calls).toEqual([['15:30']]);
});
