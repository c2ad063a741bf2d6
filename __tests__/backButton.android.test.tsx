import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {setUpGroup} from '../test/contract/publicApi';
import {
  fillField,
  pressControl,
  renderApp,
  setUpServer,
} from './support/renderApp';

const server = setUpServer();

it('asks before the back button discards an edited form', async () => {
  const group = await setUpGroup(server);
  await renderApp(server, {user: group.admin});
  await pressControl('Add your first item');
  await fillField('Name', 'Tripod');

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await screen.findByText('Discard your changes?');
  await pressControl('Discard');

  expect(
    await screen.findByRole('button', {name: 'Add your first item'}),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
});
