const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'lucide-react-native',
  'nativewind',
  'uuid',
  '@notifee',
  '@sayem314',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  // The default uses only one of two cores.
  maxWorkers: 3,
  testTimeout: 60_000,
  transform: { '\\.mjs$': 'babel-jest', '\\.css$': '<rootDir>/test/cssTransformer.js' },
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};
