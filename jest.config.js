const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@formatjs',
  '@gorhom',
  '@shopify/flash-list',
  'culori',
  'nativewind',
  'standard-navigation',
];

// Android runs every test. iOS repeats those whose result can depend on the platform.
const PLATFORM_TESTS = [
  '<rootDir>/src/services/native/**/*.test.js',
  '<rootDir>/plugins/**/*.test.js',
  '**/*.platform.test.js',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/plugins'],
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // Metro loads this package's source; the worklets of its CommonJS build do not run.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
    ],
  };
}

module.exports = {
  projects: [createProject('android', ['**/*.test.js']), createProject('ios', PLATFORM_TESTS)],
  globalSetup: '<rootDir>/dev/testing/nativeStyles/globalSetup.js',
  // The default reserves a core for the parent process, which is idle.
  maxWorkers: '100%',
  // A larger heap can take longer to free than the 500 ms that Jest gives a worker to exit.
  workerIdleMemoryLimit: '1GB',
  testTimeout: 180_000,
};
