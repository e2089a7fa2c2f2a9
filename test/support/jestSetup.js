/* global jest */
// Only third-party native modules are mocked, each by the mock that it publishes.
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
require('@shopify/flash-list/jestSetup');

// @gorhom/bottom-sheet passes web-only dependency arrays, and Reanimated warns on every render.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('[Reanimated] Dependencies')) logWarning(message, ...details);
};

// The preset's mock lacks the DOM methods of a native view.
const { ScrollView, View } = require('react-native');
for (const { prototype } of [ScrollView, View]) {
  prototype.contains = () => false;
  prototype.getBoundingClientRect = () => ({ top: 0, bottom: 0 });
}
