const { createAppProject, createNodeProject, RUN_OPTIONS } = require('./test/jestProjects');

module.exports = {
  ...RUN_OPTIONS,
  projects: [
    createNodeProject('node', [
      '<rootDir>/{domain,functions/src,dev,scripts,src/plugins,test/static}/**/*.test.ts',
    ]),
    createAppProject('ios'),
    createAppProject('android'),
    createAppProject('web'),
  ],
};
