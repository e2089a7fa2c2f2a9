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

/** The tests that reach code which differs by platform. All others run once, as iOS. */
const PLATFORM_DEPENDENT_TESTS = [
  '<rootDir>/__tests__/*.test.tsx',
  '**/{adapters,cards,device,screens,ui}/__tests__/*.test.ts?(x)',
];

const createProject = (platform, sharedTests) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [...sharedTests, `**/__tests__/*.test.${platform}.ts?(x)`],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['<rootDir>/../test/support/jestSetup.js'],
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    'node_modules/@react-native/babel-preset',
    'node_modules/react-native-(worklets|reanimated)/plugin',
  ],
  fakeTimers: { enableGlobally: true },
});

module.exports = {
  projects: [
    createProject('ios', ['**/__tests__/*.test.ts?(x)']),
    createProject('android', PLATFORM_DEPENDENT_TESTS),
  ],
  testTimeout: 180_000,
};
