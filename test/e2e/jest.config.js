const { projects } = require('../../jest.config');

module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/e2e'],
  transform: projects.find((project) => project.displayName === 'unit').transform,
  globalSetup: '<rootDir>/test/e2e/support/startServer.js',
  globalTeardown: '<rootDir>/test/e2e/support/stopServer.js',
  maxWorkers: 1,
  testTimeout: 180_000,
};
