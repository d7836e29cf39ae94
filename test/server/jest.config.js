const { createNodeProject, RUN_OPTIONS } = require('../jestProjects');

module.exports = {
  ...createNodeProject('server', ['<rootDir>/test/server/**/*.test.ts']),
  setupFilesAfterEnv: ['<rootDir>/test/support/expectLog.ts', '<rootDir>/test/server/setUp.ts'],
  ...RUN_OPTIONS,
};
