import { execFileSync } from 'node:child_process';
import path from 'node:path';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

interface IntrospectedConfig {
  _internal: {
    modResults: {
      android: { manifest: AndroidManifest };
      ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
    };
  };
}

function runTool<Output>(...commandArguments: string[]): Output {
  const output = execFileSync('npx', ['--no-install', ...commandArguments, '--json'], {
    cwd: path.join(__dirname, '../..'),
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

it('acceptance 7: the Android manifest declares a special-use foreground service', () => {
  expect(nativeFiles.android.manifest.manifest.application?.[0]?.service).toContainEqual({
    $: {
      'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
      'android:exported': 'false',
      'android:foregroundServiceType': 'specialUse',
    },
    property: [
      {
        $: {
          'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
          'android:value': expect.stringContaining('patient calls'),
        },
      },
    ],
  });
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
