// Generates the native projects and checks their text. Nothing is compiled.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { constantCase } from 'es-toolkit';
import { AndroidConfig, type AndroidManifest } from 'expo/config-plugins';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const PROJECT_FILES = ['app.config.ts', 'package.json', 'assets', 'src/plugins'];
const KEY_PASSWORD = 'password-of-the-test-key';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'wardlight-prebuild-'));
let manifest: AndroidManifest['manifest'];

function runTool(cwd: string, ...commandArguments: string[]): string {
  return execFileSync('npx', ['--no-install', ...commandArguments], {
    cwd,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      CI: '1',
      APPLICATION_ID: 'org.example.ward',
      ANDROID_KEY_PASSWORD: KEY_PASSWORD,
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function readProjectFile(filePath: string): string {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

function readPlist(fileName: string) {
  return plist.parse(readProjectFile(`ios/Wardlight/${fileName}`));
}

async function readManifest(directory: string) {
  const manifestPath = path.join(directory, 'src/main/AndroidManifest.xml');
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}

function listPermissions(): string[] {
  return (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

function listServices() {
  return manifest.application?.[0]?.service ?? [];
}

function listLinkedLibraries(platform: 'android' | 'ios'): string[] {
  const command = ['expo-modules-autolinking', 'react-native-config', '--json', '--platform'];
  return Object.keys(JSON.parse(runTool(ROOT_DIRECTORY, ...command, platform)).dependencies);
}

beforeAll(async () => {
  for (const name of PROJECT_FILES) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runTool(projectDirectory, 'expo', 'prebuild', '--no-install');
  manifest = await readManifest(path.join(projectDirectory, 'android/app'));
}, 180_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  // Android 14 throws when a service starts with a type that its manifest entry lacks.
  it('acceptance 7: the only service is the library’s, as a special-use foreground service', async () => {
    const library = await readManifest(
      path.join(ROOT_DIRECTORY, 'node_modules/react-native-background-actions/android'),
    );
    const className = `${library.$.package}${library.application?.[0]?.service?.[0]?.$['android:name']}`;

    expect(listServices()).toMatchObject([
      {
        $: {
          'android:name': className,
          'android:exported': 'false',
          'android:foregroundServiceType': 'specialUse',
        },
        property: [{ $: { 'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE' } }],
      },
    ]);
  });

  it('has the permission of each foreground service type that it declares, and of no other', () => {
    const requiredPermissions = listServices()
      .flatMap(({ $ }) => $['android:foregroundServiceType']?.split('|') ?? [])
      .map((type) => `FOREGROUND_SERVICE_${constantCase(type)}`);

    expect(listPermissions().filter((name) => name.startsWith('FOREGROUND_SERVICE_'))).toEqual(
      requiredPermissions,
    );
  });

  it('acceptance 7: has the permissions to ring a locked phone', () => {
    expect(listPermissions()).toEqual(
      expect.arrayContaining([
        'FOREGROUND_SERVICE',
        'POST_NOTIFICATIONS',
        'SCHEDULE_EXACT_ALARM',
        'USE_FULL_SCREEN_INTENT',
        'VIBRATE',
        'WAKE_LOCK',
      ]),
    );
  });

  it('does not ask to draw over other apps', () => {
    expect(listPermissions()).not.toContain('SYSTEM_ALERT_WINDOW');
  });

  it('shows only a private activity in its own task over the lock screen', () => {
    const activities = manifest.application?.[0]?.activity ?? [];

    expect(activities.filter(({ $ }) => $['android:showWhenLocked'] === 'true')).toMatchObject([
      {
        $: {
          'android:name': '.LockScreenActivity',
          'android:exported': 'false',
          'android:launchMode': 'singleInstance',
        },
      },
    ]);
  });

  it('renders the lock screen’s root component in that activity', () => {
    const source = readProjectFile(
      'android/app/src/main/java/org/example/ward/LockScreenActivity.kt',
    );

    expect(source).toMatch(/^package org\.example\.ward$/m);
    expect(source).toContain('class LockScreenActivity : ReactActivity()');
    expect(source).toContain('getMainComponentName(): String = "lockScreen"');
  });

  it('uses the debug key for debug builds only', () => {
    const gradleFile = readProjectFile('android/app/build.gradle');
    const signedBuildTypes = gradleFile.matchAll(
      /(\w+) \{[^{}]*signingConfig signingConfigs\.(\w+)/g,
    );

    expect([...signedBuildTypes].map(([, buildType, key]) => `${buildType}: ${key}`)).toEqual([
      'debug: debug',
      'release: release',
    ]);
  });

  it('refuses a release build without a signing key', () => {
    expect(readProjectFile('android/app/build.gradle')).toMatch(
      /':app:packageRelease'.*\s+throw new GradleException\("A release build needs/,
    );
  });

  it('writes no signing password into the project', () => {
    expect(readProjectFile('android/app/build.gradle')).not.toContain(KEY_PASSWORD);
  });
});

describe('iOS', () => {
  it('acceptance 7: allows background audio', () => {
    expect(readPlist('Info.plist').UIBackgroundModes).toEqual(['audio']);
  });

  it('acceptance 7: is entitled to time-sensitive notifications', () => {
    expect(readPlist('Wardlight.entitlements')).toMatchObject({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  it('has no push entitlement', () => {
    expect(readPlist('Wardlight.entitlements')).not.toHaveProperty('aps-environment');
  });

  it('has a scene manifest', () => {
    expect(readPlist('Info.plist')).toHaveProperty(
      'UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication',
    );
  });
});

it('numbers both builds by the minutes since 2025', () => {
  const [, versionCode] =
    /versionCode (\d+)/.exec(readProjectFile('android/app/build.gradle')) ?? [];
  const buildTime = Date.UTC(2025, 0) + Number(versionCode) * 60_000;

  expect(Math.abs(Date.now() - buildTime)).toBeLessThan(60 * 60_000);
  expect(readPlist('Info.plist').CFBundleVersion).toBe(versionCode);
});

it('acceptance 7: links the libraries of the service and the alarm on Android only', () => {
  const libraries = ['react-native-notify-kit', 'react-native-background-actions'];

  expect(listLinkedLibraries('android')).toEqual(expect.arrayContaining(libraries));
  expect(listLinkedLibraries('ios').filter((name) => libraries.includes(name))).toEqual([]);
});
