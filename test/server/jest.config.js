const { createNodeProject } = require('../jestProjects');

module.exports = {
  ...createNodeProject('server', ['<rootDir>/test/server/**/*.test.ts']),
  testTimeout: 60_000,
};
