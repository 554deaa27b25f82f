const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@reduxjs/toolkit',
  'immer',
  'nativewind',
  'react-redux',
  'standard-navigation',
];

function createProjectConfig(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.spec.ts?(x)'],
    testPathIgnorePatterns: [
      '/node_modules/',
      '<rootDir>/test/e2e/',
      '<rootDir>/test/screenshots/',
    ],
    setupFiles: ['<rootDir>/test/setup.ts'],
    // Metro loads this from source. The worklets plugin does not recognise its CommonJS build.
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    modulePathIgnorePatterns: ['<rootDir>/dev/dist/'],
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProjectConfig),
  testTimeout: 60_000,
};
