const { createMetroConfig } = require('../../scripts/lib/createMetroConfig');

module.exports = createMetroConfig(__dirname);
