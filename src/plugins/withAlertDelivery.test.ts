import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { constantCase } from 'es-toolkit';
import { AndroidConfig, type AndroidManifest, type InfoPlist } from 'expo/config-plugins';

interface IntrospectedConfig {
  _internal: {
    modResults: {
      android: { manifest: AndroidManifest };
      ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
    };
  };
}

const ROOT_DIRECTORY = path.join(__dirname, '../..');

function runTool<Output>(...commandArguments: string[]): Output {
  const output = execFileSync('npx', ['--no-install', ...commandArguments, '--json'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  return JSON.parse(output) as Output;
}

function getLinkedLibraries(platform: 'android' | 'ios'): string[] {
  const command = ['expo-modules-autolinking', 'react-native-config', '--platform', platform];
  return Object.keys(runTool<{ dependencies: object }>(...command).dependencies);
}

let nativeFiles: IntrospectedConfig['_internal']['modResults'];

beforeAll(() => {
  const config = runTool<IntrospectedConfig>('expo', 'config', '--type', 'introspect');
  nativeFiles = config._internal.modResults;
});

/** The class that react-native-background-actions starts, from that library's own manifest. */
async function readLibraryServiceName(): Promise<string> {
  const sourceDirectory = 'node_modules/react-native-background-actions/android/src/main';
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(ROOT_DIRECTORY, sourceDirectory, 'AndroidManifest.xml'),
  );
  return `${manifest.$.package}${manifest.application?.[0]?.service?.[0]?.$['android:name']}`;
}

// Android 14 throws when a service starts with a type that its manifest entry lacks.
it('acceptance 7: the Android manifest makes the library’s service a special-use foreground service', async () => {
  const serviceName = await readLibraryServiceName();
  const services = nativeFiles.android.manifest.manifest.application?.[0]?.service ?? [];

  expect(services.filter(({ $ }) => $['android:name'] === serviceName)).toMatchObject([
    {
      $: { 'android:exported': 'false', 'android:foregroundServiceType': 'specialUse' },
      property: [
        {
          $: {
            'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
            'android:value': expect.stringContaining('patient calls'),
          },
        },
      ],
    },
  ]);
});

it('the Android manifest has the permission for each foreground service type that it declares', () => {
  const { manifest } = nativeFiles.android;
  const services = manifest.manifest.application?.[0]?.service ?? [];
  const requiredPermissions = services
    .flatMap(({ $ }) => $['android:foregroundServiceType']?.split('|') ?? [])
    .map((type) => `android.permission.FOREGROUND_SERVICE_${constantCase(type)}`);

  expect(AndroidConfig.Permissions.getPermissions(manifest)).toEqual(
    expect.arrayContaining(requiredPermissions),
  );
});

it('acceptance 7: the Android manifest has the permissions to ring a locked phone', () => {
  const permissions = nativeFiles.android.manifest.manifest['uses-permission'] ?? [];

  expect(permissions.map((permission) => permission.$['android:name'])).toEqual(
    expect.arrayContaining([
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
    ]),
  );
});

it('acceptance 7: the iOS plist allows background audio', () => {
  expect(nativeFiles.ios.infoPlist.UIBackgroundModes).toContain('audio');
});

it('acceptance 7: the iOS entitlements allow time-sensitive notifications', () => {
  const entitlement = 'com.apple.developer.usernotifications.time-sensitive';

  expect(nativeFiles.ios.entitlements[entitlement]).toBe(true);
});

it.each(['react-native-notify-kit', 'react-native-background-actions'])(
  'acceptance 7: %s is linked on Android only',
  (library) => {
    expect(getLinkedLibraries('android')).toContain(library);
    expect(getLinkedLibraries('ios')).not.toContain(library);
  },
);
