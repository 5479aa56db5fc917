const { join } = require('node:path');
const { moduleNameMapper, setupFiles, transformIgnorePatterns } = require('../../jest.config');

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  rootDir: join(__dirname, '../..'),
  roots: ['<rootDir>/test/flows'],
  testEnvironment: '<rootDir>/test/flows/support/environment.mjs',
  setupFiles,
  moduleNameMapper,
  transformIgnorePatterns,
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'jest', platform },
        plugins: [require.resolve('./support/import-as-require')],
      },
    ],
  },
});

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  globalSetup: require.resolve('./support/build-server.mjs'),
  testTimeout: 600_000,
};
