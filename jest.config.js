const { createAppProject, createNodeProject, RUN_OPTIONS } = require('./test/jestProjects');

module.exports = {
  ...RUN_OPTIONS,
  // A worker retains memory from each file, and freeing 1 GB can outlast Jest's 500 ms exit timeout.
  workerIdleMemoryLimit: '900MB',
  projects: [
    createNodeProject('node', [
      '<rootDir>/{domain,functions/src,dev,scripts,src/plugins,test/static}/**/*.test.ts',
    ]),
    createAppProject('ios'),
    createAppProject('android'),
    createAppProject('web'),
  ],
};
