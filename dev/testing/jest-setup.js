import 'react-native-gesture-handler/jestSetup';
import '@/content/i18n';

import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// expo-router's testing library installs this mock, which lacks `useReducedMotion`.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Screen tests run on fake timers, so this is simulated time.
configure({ asyncUtilTimeout: 3_000 });

// react-native-toast-notifications renders React Native's deprecated SafeAreaView. Its warning
// would be printed once per test file and hide any other.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (String(message).startsWith('SafeAreaView has been deprecated')) return;
  printWarning(message, ...details);
};
