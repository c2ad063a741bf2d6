import AsyncStorage from '@react-native-async-storage/async-storage';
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

// React Native defines these globals; its Jest preset does not.
Object.assign(globalThis, {self: globalThis});
Object.defineProperty(globalThis, 'navigator', {
  value: {product: 'ReactNative'},
});

beforeEach(async () => {
  AppState.currentState = 'active';
  await AsyncStorage.clear();
});
