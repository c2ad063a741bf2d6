import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Modal} from 'react-native';
import {setUpGroup} from '../test/contract/publicApi';
import {
  fillField,
  pressControl,
  renderApp,
  setUpServer,
} from './support/renderApp';

const server = setUpServer();

it('asks before the back button discards an edited form, and closes that dialog with it too', async () => {
  const group = await setUpGroup(server);
  await renderApp(server, {user: group.admin});
  await pressControl('Add your first item');
  await fillField('Name', 'Tripod');

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await screen.findByText('Discard your changes?');
  // While a Modal is open, Android sends the back button to it instead.
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tripod');

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await pressControl('Discard');

  expect(
    await screen.findByRole('button', {name: 'Add your first item'}),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
});
