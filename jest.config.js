const PACKAGES_TO_TRANSFORM = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@sentry/react-native',
  '@?expo',
  'standard-navigation',
  'supercluster',
  'kdbush',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${PACKAGES_TO_TRANSFORM.join('|')})`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 60_000,
  // Each screen's tests add about 100 MB to a worker's heap. Jest gives a worker 500 ms to exit,
  // which is too short to free a large heap, and then reports it as a leak.
  workerIdleMemoryLimit: '400MB',
};
