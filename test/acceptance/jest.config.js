const nodeProject = require('../server/jestProject');

module.exports = {
  ...nodeProject,
  displayName: 'acceptance',
  testMatch: ['<rootDir>/test/acceptance/**/*.test.ts'],
  globalSetup: '<rootDir>/test/acceptance/globalSetup.ts',
  setupFilesAfterEnv: [
    ...nodeProject.setupFilesAfterEnv,
    '<rootDir>/test/acceptance/setupAfterEnvironment.ts',
  ],
  testTimeout: 120_000,
  maxWorkers: '50%',
  verbose: true,
};
