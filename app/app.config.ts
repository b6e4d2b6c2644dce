import type { ExpoConfig } from 'expo/config';

const {
  APP_ID = 'com.example.kitesurf',
  EAS_PROJECT_ID,
  EAS_BUILD_PLATFORM,
  GOOGLE_MAPS_API_KEY,
  GOOGLE_SERVICES_JSON,
} = process.env as Partial<Record<string, string>>;
const BRAND_COLOR = '#08707F';

if (EAS_BUILD_PLATFORM === 'android' && !GOOGLE_MAPS_API_KEY) {
  throw new Error('GOOGLE_MAPS_API_KEY must be set: without it, maps crash on Android');
}

const config: ExpoConfig = {
  name: 'Kitesurf Community',
  slug: 'kitesurf-community',
  version: '1.0.0',
  scheme: 'kitesurf',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  // Absolute, so that another project can extend this config.
  icon: require.resolve('./assets/icon.png'),
  locales: {
    'pt-BR': {
      ios: {
        NSLocationWhenInUseUsageDescription:
          'Para mostrar picos perto de você e confirmar seu check-in.',
        NSPhotoLibraryUsageDescription: 'Para você escolher fotos e vídeos para publicar.',
        NSCameraUsageDescription: 'Para tirar a selfie de verificação.',
      },
    },
  },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: require.resolve('./assets/mark.png'),
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    ['expo-localization', { supportedLocales: ['en', 'pt-BR'] }],
    [
      'expo-splash-screen',
      {
        image: require.resolve('./assets/mark.png'),
        imageWidth: 220,
        backgroundColor: BRAND_COLOR,
      },
    ],
    [
      'expo-notifications',
      { icon: require.resolve('./assets/mark.png'), color: BRAND_COLOR, defaultChannel: 'default' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'To show spots near you and confirm your check-in.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'To let you choose photos and videos to post.',
        cameraPermission: 'To take your verification selfie.',
        microphonePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    'react-native-compressor',
  ],
  experiments: { typedRoutes: true },
  extra: { eas: { projectId: EAS_PROJECT_ID } },
};

export default config;
