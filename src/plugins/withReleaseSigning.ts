import { withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

/** The template's release build type, which signs with a key that every Expo project shares. */
const DEBUG_SIGNING_PATTERN = /(release \{[^{}]*?)\s+signingConfig signingConfigs\.debug/;

/** Gradle reads the variables when it builds, so no secret is written into the project. */
const RELEASE_SIGNING = `
def signingVariables = ['ANDROID_KEYSTORE_PATH', 'ANDROID_KEYSTORE_PASSWORD', 'ANDROID_KEY_ALIAS', 'ANDROID_KEY_PASSWORD']
def missingSigningVariables = signingVariables.findAll { !System.getenv(it) }

if (missingSigningVariables.isEmpty()) {
    android {
        signingConfigs {
            release {
                storeFile file(System.getenv('ANDROID_KEYSTORE_PATH'))
                storePassword System.getenv('ANDROID_KEYSTORE_PASSWORD')
                keyAlias System.getenv('ANDROID_KEY_ALIAS')
                keyPassword System.getenv('ANDROID_KEY_PASSWORD')
            }
        }
        buildTypes {
            release {
                signingConfig signingConfigs.release
            }
        }
    }
} else {
    gradle.taskGraph.whenReady { graph ->
        if (graph.hasTask(':app:packageRelease') || graph.hasTask(':app:packageReleaseBundle')) {
            throw new GradleException("A release build needs the hospital's signing key. Set " + missingSigningVariables.join(', ') + '. See docs/deployment.md.')
        }
    }
}
`;

const withReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (gradleConfig) => {
    const { contents } = gradleConfig.modResults;
    if (contents.includes(RELEASE_SIGNING)) return gradleConfig;
    if (!DEBUG_SIGNING_PATTERN.test(contents)) {
      throw new Error(
        'android/app/build.gradle has an unknown release signingConfig. Run prebuild with --clean.',
      );
    }
    gradleConfig.modResults.contents =
      contents.replace(DEBUG_SIGNING_PATTERN, '$1') + RELEASE_SIGNING;
    return gradleConfig;
  });

export default withReleaseSigning;
