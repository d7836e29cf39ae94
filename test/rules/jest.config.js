const { createNodeProject } = require('../jestProjects');

module.exports = {
  ...createNodeProject('rules', ['<rootDir>/test/rules/**/*.test.ts']),
  testTimeout: 60_000,
};
