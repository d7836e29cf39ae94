import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.wardlight';
/** Minutes since 2025, so that each prebuild has a higher number than the one before. */
const BUILD_NUMBER = Math.floor((Date.now() - Date.UTC(2025, 0)) / 60_000);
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
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    associatedDomains: getAppLinkHosts().map((host) => `applinks:${host}`),
    infoPlist: { UIBackgroundModes: ['audio'] },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    // A backup would copy a sign-in or a shared post's identity to another device.
    allowBackup: false,
    permissions: [
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_SPECIAL_USE',
      'POST_NOTIFICATIONS',
      'SCHEDULE_EXACT_ALARM',
      'USE_FULL_SCREEN_INTENT',
      'VIBRATE',
      'WAKE_LOCK',
    ],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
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
    './src/plugins/withForegroundService.ts',
    './src/plugins/withLockScreenActivity.ts',
    './src/plugins/withReleaseSigning.ts',
    './src/plugins/withoutPushEntitlement.ts',
    // A build with Xcode 27 crashes at launch without a scene manifest.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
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
    // Background playback would add a media service on Android. `infoPlist` sets iOS's mode.
    [
      'expo-audio',
      { microphonePermission: MICROPHONE_PERMISSION, enableBackgroundPlayback: false },
    ],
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
  ],
};

export default config;
