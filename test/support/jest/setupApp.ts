import '@shopify/flash-list/jestSetup';
import {configure} from '@testing-library/react-native';
import * as ReactNative from 'react-native';
import {setUpTests} from 'react-native-reanimated';
import {assertConsoleIsClean, recordConsoleMessage} from '../consoleGuard';
import {WAIT_TIMEOUT_MS} from '../waitUntil';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React Native loads these on first use. With a cold Jest cache, that would block
// the event loop inside a test for long enough to time out its requests.
for (const name of [
  'ActivityIndicator',
  'Animated',
  'FlatList',
  'KeyboardAvoidingView',
  'Pressable',
  'ScrollView',
  'StatusBar',
  'Switch',
  'TextInput',
]) {
  Reflect.get(ReactNative, name);
}

setUpTests();
configure({asyncUtilTimeout: WAIT_TIMEOUT_MS});

console.error = recordConsoleMessage;
console.warn = recordConsoleMessage;

beforeEach(() => {
  // Listeners on the emulators update the screen at any time, so no `act` call can enclose them.
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
});

afterEach(assertConsoleIsClean);
