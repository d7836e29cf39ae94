import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const SERVICE_CLASS_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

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

export default withForegroundService;
