const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@shopify/flash-list',
  'gifted-charts-core',
  'toastify-react-native',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test'],
  // Those have a configuration of their own.
  testPathIgnorePatterns: ['/test/flows/'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/native-modules.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
  // Timers of toasts and caches would otherwise outlive a test. Time passes only in `waitFor`, and so inside `act`.
  fakeTimers: { enableGlobally: true },
  // With an empty cache, each worker would compile the same thousand modules.
  maxWorkers: 1,
  testTimeout: 120_000,
};
