// These packages ship untranspiled or as ES modules.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'victory',
  'immer',
  '@reduxjs',
  'react-redux',
];

const createPlatformProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/{screens,services}/**/*.test.js'],
  transform: {
    // The caller flag is what Metro passes to Babel for `experiments.reactCompiler`.
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupPlatform.js'],
});

module.exports = {
  // The first test of a file includes transforming React Native when the cache is cold.
  testTimeout: 120000,
  // A worker's heap otherwise grows to 3 GB over the screen tests.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/{domain,redux,resources}/**/*.test.js'],
      setupFiles: ['<rootDir>/test/support/setupProperties.js'],
      restoreMocks: true,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
