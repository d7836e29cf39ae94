const { createHash } = require('node:crypto');
const path = require('node:path');
const { escapeRegExp } = require('es-toolkit');
const { getDefaultConfig } = require('expo/metro-config');

const ROOT_DIRECTORY = path.resolve(__dirname, '..', '..');

/** These change while the dev server runs, and nothing imports them. */
const GENERATED_DIRECTORIES = [
  '.cache',
  '.data',
  'dev/functions/dist',
  'dist',
  'screenshots',
  'test-results',
];

/** Exports inline the EXPO_PUBLIC_* values, but Metro's cache key does not include them. */
function hashPublicSettings() {
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return createHash('sha256').update(JSON.stringify(settings.sort())).digest('hex');
}

/** `projectRoot` is the repository's root for production, and dev/ for development. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [ROOT_DIRECTORY];
  config.cacheVersion = hashPublicSettings();
  config.resolver.assetExts.push('woff2');
  config.resolver.blockList = [
    ...config.resolver.blockList,
    ...GENERATED_DIRECTORIES.map(
      (name) => new RegExp(`^${escapeRegExp(path.join(ROOT_DIRECTORY, name, path.sep))}`),
    ),
  ];
  return config;
}

module.exports = { createMetroConfig };
