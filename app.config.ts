import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.santaku';
const BRAND_COLOR = '#17663A';

/** Google's URL scheme is the iOS client id with its components reversed. */
function getGoogleSignInPlugins(): NonNullable<ExpoConfig['plugins']> {
  const iosUrlScheme = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.');
  return iosUrlScheme ? [['@react-native-google-signin/google-signin', { iosUrlScheme }]] : [];
}

/** `assetDirectory` is relative to the Expo root, of which there are two. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
  return {
    name: 'Santaku',
    slug: 'santaku',
    scheme: 'santaku',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
      ],
    },
    plugins: [
      'expo-apple-authentication',
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      ['expo-localization', { supportedLocales: ['ja', 'en'] }],
      [
        'expo-notifications',
        {
          icon: `${assetDirectory}/notification-icon.png`,
          color: BRAND_COLOR,
          defaultChannel: 'daily-question',
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/adaptive-icon.png`,
          imageWidth: 240,
          backgroundColor: BRAND_COLOR,
        },
      ],
      ...getGoogleSignInPlugins(),
    ],
  };
}

export default createAppConfig('./assets');
