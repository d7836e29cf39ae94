import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withMainActivity,
  type ConfigPlugin,
} from 'expo/config-plugins';

// `showWhenLocked` on the main activity would show the whole app without unlocking. This adds a
// copy of the generated main activity that renders only the root component `lockScreen`.

const CLASS_NAME = 'LockScreenActivity';

function replaceRequired(source: string, text: string, replacement: string): string {
  if (!source.includes(text)) throw new Error(`MainActivity.kt does not contain: ${text}`);
  return source.replace(text, replacement);
}

const withActivityClass: ConfigPlugin = (config) =>
  withMainActivity(config, async (activityConfig) => {
    const { path: mainPath, contents } = activityConfig.modResults;
    const renamedSource = replaceRequired(contents, 'class MainActivity', `class ${CLASS_NAME}`);
    const source = replaceRequired(renamedSource, 'String = "main"', 'String = "lockScreen"');
    await writeFile(path.join(path.dirname(mainPath), `${CLASS_NAME}.kt`), source);
    return activityConfig;
  });

const withActivityDeclaration: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    const attributes = {
      'android:name': `.${CLASS_NAME}`,
      'android:exported': 'false',
      'android:theme': mainActivity.$['android:theme'],
      'android:configChanges': mainActivity.$['android:configChanges'],
      'android:showWhenLocked': 'true',
      'android:turnScreenOn': 'true',
      // Its own task, so that closing it returns to the lock screen and not to the main activity.
      'android:launchMode': 'singleInstance',
      'android:taskAffinity': '',
      'android:excludeFromRecents': 'true',
      'android:noHistory': 'true',
    } as const;
    const otherActivities = (application.activity ?? []).filter(
      (activity) => activity.$['android:name'] !== attributes['android:name'],
    );
    application.activity = [...otherActivities, { $: attributes }];
    return manifestConfig;
  });

const withLockScreenActivity: ConfigPlugin = (config) =>
  withActivityDeclaration(withActivityClass(config));

export default withLockScreenActivity;
