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
  // The default uses one of two cores, and on many cores can exhaust PostgreSQL's default 100 connections.
  maxWorkers: 3,
  testTimeout: 30_000,
  testMatch: ['<rootDir>/{src,dev,test}/**/*.spec.ts'],
  transform: { '\\.[jt]s$': ['@swc/jest', swcOptions] },
  // jose is published as an ES module only.
  transformIgnorePatterns: ['/node_modules/(?!jose/)'],
};
