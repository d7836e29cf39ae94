// The suites that need the Auth and Firestore emulators.
const { createNodeProject, RUN_OPTIONS } = require('./jestProjects');

const serverProject = createNodeProject('server', ['<rootDir>/test/server/**/*.test.ts']);

module.exports = {
  ...RUN_OPTIONS,
  rootDir: '..',
  projects: [
    createNodeProject('rules', ['<rootDir>/test/rules/**/*.test.ts']),
    {
      ...serverProject,
      setupFilesAfterEnv: [
        ...serverProject.setupFilesAfterEnv,
        '<rootDir>/test/support/cacheScrypt.ts',
        '<rootDir>/test/server/setUp.ts',
      ],
    },
  ],
};
