const os = require('node:os');
const path = require('node:path');

const rootDir = path.join(__dirname, '..');
const modulePathIgnorePatterns = [
  '<rootDir>/(\\.cache|\\.data|dist|(dev/)?functions/(translation/)?dist)/',
];

/** Packages that ship only ES modules, which Jest has to transform. */
const ES_MODULE_PACKAGES = [
  'copy-anything',
  'd3-[a-z-]+',
  'eld',
  'internmap',
  'is-what',
  'nanoid',
  'p-timeout',
  'p-wait-for',
  'react-error-boundary',
  'superjson',
];

const UNTRANSPILED_APP_PACKAGES = [
  '@expo',
  '@firebase',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'firebase',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
];

const setupFiles = [
  '<rootDir>/test/support/limitStackTraces.ts',
  '<rootDir>/test/support/setUpPropertyTests.ts',
];

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    rootDir,
    testMatch,
    modulePathIgnorePatterns,
    testEnvironment: 'node',
    // The package exports this entry for the `import` condition only.
    moduleNameMapper: { '^eld/small$': '<rootDir>/node_modules/eld/src/entries/static.small.js' },
    transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
    setupFiles,
    setupFilesAfterEnv: ['<rootDir>/test/support/expectLog.ts'],
  };
}

/** A file named `*.<platform>.test.ts(x)` runs under that platform's preset only. */
function createAppProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const otherPlatforms = ['ios', 'android', 'web'].filter((name) => name !== platform);
  const isNative = platform !== 'web';
  const [babelJest, babelOptions] = preset.transform['\\.[jt]sx?$'];
  // Expo's preset leaves `import()` to Metro, and Jest runs it only in its experimental ESM mode.
  const plugins = ['@babel/plugin-transform-dynamic-import'];
  const transformer = [babelJest, { ...babelOptions, plugins }];
  return {
    displayName: platform,
    rootDir,
    preset: `jest-expo/${platform}`,
    testMatch: isNative
      ? ['<rootDir>/src/**/*.test.{ts,tsx}', '<rootDir>/*.test.{ts,tsx}']
      : ['<rootDir>/src/**/*.web.test.{ts,tsx}'],
    testPathIgnorePatterns: [
      '<rootDir>/src/plugins/',
      `\\.(${otherPlatforms.join('|')})\\.test\\.`,
    ],
    modulePathIgnorePatterns,
    transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!${[...UNTRANSPILED_APP_PACKAGES, ...ES_MODULE_PACKAGES].join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles,
    setupFilesAfterEnv: [
      '<rootDir>/test/support/expectLog.ts',
      ...(isNative ? ['<rootDir>/test/support/mockNativeModules.ts'] : []),
    ],
  };
}

const RUN_OPTIONS = {
  // Jest's default leaves one core idle, which is half of a CI machine.
  maxWorkers: Math.min(os.availableParallelism(), 6),
  // A file's first test loads and transforms React Native's lazily required modules, and
  // `npm test` gives the browser tests the CPU first.
  testTimeout: 120_000,
};

module.exports = { createAppProject, createNodeProject, RUN_OPTIONS };
