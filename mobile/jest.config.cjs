/** Packages that publish untranspiled or ES module code. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@kingstinct',
  'kysely/',
  'ensure-string',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/__tests__/*.test.ts?(x)', `**/__tests__/*.test.${platform}.ts?(x)`],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['<rootDir>/../test/support/jestSetup.js'],
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    'node_modules/@react-native/babel-preset',
    'node_modules/react-native-(worklets|reanimated)/plugin',
  ],
  fakeTimers: { enableGlobally: true },
});

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 180_000 };
