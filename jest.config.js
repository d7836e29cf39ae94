const { createAppProject, createNodeProject } = require('./test/jestProjects');

module.exports = {
  // The first render of a file loads and transforms React Native's lazily required modules.
  testTimeout: 60_000,
  projects: [
    createNodeProject('node', [
      '<rootDir>/{domain,functions/src,dev,scripts,src/plugins,test/static}/**/*.test.ts',
    ]),
    createAppProject('ios'),
    createAppProject('android'),
    createAppProject('web'),
  ],
};
