const { availableParallelism } = require('node:os');

/** Each worker's server holds about 12 of PostgreSQL's default 100 connections. */
const MAX_WORKER_COUNT = 4;

const swcOptions = {
  jsc: {
    target: 'es2023',
    parser: { syntax: 'typescript', decorators: true },
    transform: { legacyDecorator: true, decoratorMetadata: true, useDefineForClassFields: false },
  },
};

module.exports = {
  testEnvironment: 'node',
  globalSetup: '<rootDir>/test/global-setup.ts',
  globalTeardown: '<rootDir>/test/global-teardown.ts',
  // The default leaves one core idle, which on two cores is half of them.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  testTimeout: 30_000,
  testMatch: ['<rootDir>/{src,dev,test}/**/*.spec.ts'],
  transform: { '\\.[jt]s$': ['@swc/jest', swcOptions] },
  // jose is published as an ES module only.
  transformIgnorePatterns: ['/node_modules/(?!jose/)'],
};
