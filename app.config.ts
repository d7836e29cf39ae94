import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.wardlight';
const PRIMARY_COLOR = '#0058A4';
const LIGHT_BACKGROUND = '#F7F8FA';
const DARK_BACKGROUND = '#121212';

const LINK_PATH_PREFIXES = ['/r/', '/invite/'];
const NOTIFICATION_SOUNDS = ['emergency', 'regular_loud', 'regular', 'connection_lost', 'notice'];
const MICROPHONE_PERMISSION = 'Wardlight uses the microphone for voice messages and dictation.';

const FONTS = Object.entries({ 400: 'Regular', 500: 'Medium', 600: 'SemiBold', 700: 'Bold' }).map(
  ([weight, name]) => ({
    path: `./node_modules/@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`,
    weight: Number(weight),
  }),
);

/** iOS and Android verify app links over HTTPS only, so other origins get none. */
function getAppLinkHosts(): string[] {
  const webOrigin = process.env.EXPO_PUBLIC_WEB_ORIGIN;
  return webOrigin?.startsWith('https://') ? [new URL(webOrigin).host] : [];
}

const config: ExpoConfig = {
  name: 'Wardlight',
  slug: 'wardlight',
  scheme: 'wardlight',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    associatedDomains: getAppLinkHosts().map((host) => `applinks:${host}`),
    infoPlist: { UIBackgroundModes: ['audio'] },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy a sign-in or a shared post's identity to another device.
    allowBackup: false,
    permissions: [
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_SPECIAL_USE',
      'POST_NOTIFICATIONS',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
    },
    intentFilters: getAppLinkHosts().map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: LIGHT_BACKGROUND },
  plugins: [
    [
      'expo-font',
      {
        ios: { fonts: FONTS.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: FONTS }] },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Wardlight uses the camera to scan room and invite QR codes.',
        microphonePermission: MICROPHONE_PERMISSION,
      },
    ],
    ['expo-localization', { supportsRTL: true }],
    ['expo-audio', { microphonePermission: MICROPHONE_PERMISSION }],
    [
      'expo-speech-recognition',
      {
        microphonePermission: MICROPHONE_PERMISSION,
        speechRecognitionPermission: 'Wardlight turns your speech into text on this device.',
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: PRIMARY_COLOR,
        sounds: NOTIFICATION_SOUNDS.map((name) => `./assets/sounds/${name}.wav`),
      },
    ],
    './src/plugins/withAlertDelivery.ts',
  ],
};

export default config;
