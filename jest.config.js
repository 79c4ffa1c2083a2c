const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@gorhom',
  '@shopify/flash-list',
  'culori',
  'nativewind',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/plugins'],
    testMatch: ['**/*.test.js'],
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

module.exports = { projects: ['android', 'ios'].map(createProject), testTimeout: 180_000 };
