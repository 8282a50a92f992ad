const path = require('node:path');

// Jest's ESM mode breaks `fastify.inject` on Node 20, so ESM-only packages are compiled to CommonJS.
const ESM_ONLY_PACKAGES = ['cookie', 'fastify-type-provider-zod', 'p-limit', 'yocto-queue'];

module.exports = {
  displayName: 'node',
  rootDir: path.resolve(__dirname, '../..'),
  testMatch: ['<rootDir>/{apps/server,packages,dev,bench}/**/*.test.ts'],
  testEnvironment: 'node',
  transform: { '\\.(ts|m?js)$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [`/node_modules/(?!(.*/node_modules/)?(${ESM_ONLY_PACKAGES.join('|')})/)`],
  globalSetup: '<rootDir>/test/server/globalSetup.ts',
  globalTeardown: '<rootDir>/test/server/globalTeardown.ts',
  setupFilesAfterEnv: ['<rootDir>/test/server/setupAfterEnvironment.ts'],
};
