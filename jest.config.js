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

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
