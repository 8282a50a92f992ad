const appProjects = require('./test/app/jestProjects');
const nodeProject = require('./test/server/jestProject');

module.exports = {
  projects: [nodeProject, ...appProjects],
  testTimeout: 30_000,
  workerIdleMemoryLimit: '1GB',
};
