const { createNodeProject } = require('../jestProjects');

module.exports = {
  ...createNodeProject('server', ['<rootDir>/test/server/**/*.test.ts']),
  setupFilesAfterEnv: ['<rootDir>/test/server/setUp.ts'],
  testTimeout: 60_000,
};
