import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const SERVICE_CLASS_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

const NOTIFICATION_SOUNDS = ['emergency', 'regular_loud', 'regular', 'connection_lost', 'notice'];

const ANDROID_PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
];

/** The type is `specialUse` because Android stops a `dataSync` service after 6 hours a day. */
const FOREGROUND_SERVICE = {
  $: {
    'android:name': SERVICE_CLASS_NAME,
    'android:exported': 'false',
    'android:foregroundServiceType': 'specialUse',
  },
  property: [
    {
      $: {
        'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
        'android:value': 'Keeps a connection open so that hospital staff receive patient calls',
      },
    },
  ],
} as const;

const withForegroundService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== SERVICE_CLASS_NAME,
    );
    application.service = [...otherServices, FOREGROUND_SERVICE];
    return manifestConfig;
  });

const withBackgroundAudio: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    const modes = plistConfig.modResults.UIBackgroundModes ?? [];
    plistConfig.modResults.UIBackgroundModes = [...new Set([...modes, 'audio'])];
    return plistConfig;
  });

const withTimeSensitiveNotifications: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (plistConfig) => {
    plistConfig.modResults['com.apple.developer.usernotifications.time-sensitive'] = true;
    return plistConfig;
  });

type AlertDeliveryOptions = {
  /** Path of Android's small notification icon: white on transparent. */
  icon: string;
  color: string;
};

/** The native configuration that lets alerts reach a locked phone. See docs/phones.md. */
const withAlertDelivery: ConfigPlugin<AlertDeliveryOptions> = (config, { icon, color }) => {
  const sounds = NOTIFICATION_SOUNDS.map((name) => `./assets/sounds/${name}.wav`);
  return withPlugins(config, [
    ['expo-notifications', { icon, color, sounds }],
    [AndroidConfig.Permissions.withPermissions, ANDROID_PERMISSIONS],
    withForegroundService,
    withBackgroundAudio,
    withTimeSensitiveNotifications,
  ]);
};

export default withAlertDelivery;
