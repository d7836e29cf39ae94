const { createHash } = require('node:crypto');
const path = require('node:path');
const { escapeRegExp } = require('es-toolkit');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Exports inline the EXPO_PUBLIC_* values, but Metro's cache key does not include them.
const publicSettings = Object.entries(process.env)
  .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
  .sort();
config.cacheVersion = createHash('sha256').update(JSON.stringify(publicSettings)).digest('hex');

// Generated directories change while the dev server runs, and nothing imports them.
config.resolver.blockList = [
  ...config.resolver.blockList,
  ...['.cache', '.data', 'dist', 'screenshots', 'test-results'].map(
    (directory) => new RegExp(`^${escapeRegExp(path.join(__dirname, directory, path.sep))}`),
  ),
];

config.resolver.assetExts.push('woff2');

module.exports = config;
