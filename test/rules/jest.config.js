const { createNodeProject, RUN_OPTIONS } = require('../jestProjects');

module.exports = {
  ...createNodeProject('rules', ['<rootDir>/test/rules/**/*.test.ts']),
  ...RUN_OPTIONS,
};
