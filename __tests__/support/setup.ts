import AsyncStorage from '@react-native-async-storage/async-storage';
import {timeoutManager} from '@tanstack/react-query';
import {setMaxListeners} from 'node:events';
import {AppState} from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The preset's mock omits the commands that Android's ripple effect sends.
jest.mock('react-native/Libraries/Components/View/ViewNativeComponent', () => ({
  __esModule: true,
  ...require('@react-native/jest-preset/jest/mocks/ViewNativeComponent'),
  Commands: {hotspotUpdate() {}, setPressed() {}},
}));

// React Native defines these globals; its Jest preset does not.
Object.assign(globalThis, {self: globalThis});
Object.defineProperty(globalThis, 'navigator', {
  value: {product: 'ReactNative'},
});

// Each pending request listens to its session's AbortSignal; only Node warns above 10.
setMaxListeners(100);

// The cache persister's 1 s throttle cannot be cancelled, and Jest waits only 500 ms for a worker to exit.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  clearInterval: timer => clearInterval(timer),
});

const consoleSpies = ['error', 'warn'].map(method =>
  jest.spyOn(console, method),
);

// A test that expects a warning clears the spy afterwards.
afterEach(() => {
  expect(consoleSpies.flatMap(spy => spy.mock.calls)).toEqual([]);
});

beforeEach(async () => {
  AppState.currentState = 'active';
  await AsyncStorage.clear();
});
