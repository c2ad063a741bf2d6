import {screen} from '@testing-library/react-native';
import {AppRegistry, Linking} from 'react-native';
import * as Keychain from 'react-native-keychain';
import {writeStoredValue} from '../src/services/storage';
import {setUpGroup} from '../test/contract/publicApi';
import {
  launchElement,
  pressControl,
  setUpServer,
  waitUntilIdle,
} from './support/renderApp';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const server = setUpServer();

it('registers an app that restores its session from the keychain and opens the launch link', async () => {
  const {admin} = await setUpGroup(server);
  await writeStoredValue('device.serverUrl', server.url);
  Keychain.getGenericPassword.mockResolvedValue({
    password: JSON.stringify(admin.tokens),
  });
  Linking.getInitialURL.mockResolvedValue('lendcrate://account');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  require('../index');
  const [appName, getComponent] = registerComponent.mock.lastCall;
  const PhoneApp = getComponent();
  expect(appName).toBe('Lendcrate');
  await launchElement(<PhoneApp />);
  expect(await screen.findByText(admin.email)).toBeOnTheScreen();

  await pressControl('Sign out');
  await screen.findByLabelText('Email address');
  await waitUntilIdle();
  expect(Keychain.resetGenericPassword).toHaveBeenCalled();
});
