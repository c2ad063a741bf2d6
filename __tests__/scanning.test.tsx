import {buildCardUrl} from '@lendcrate/domain';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {getSessionState} from '../src/services/sessionStore';
import {setUpGroup} from '../test/contract/publicApi';
import {createFakeAdapters, scanCode} from './support/fakeAdapters';
import {
  closeApp,
  launchApp,
  pressControl,
  renderApp,
  setUpServer,
  waitUntilIdle,
} from './support/renderApp';

const server = setUpServer();

const expectScannerProps = props =>
  waitFor(() =>
    expect(screen.getByTestId('code-scanner').props).toMatchObject(props),
  );

test('a phone without a server address asks before it uses the host of a scanned card', async () => {
  const {cardToken} = await (await setUpGroup(server)).issueCard('Mia');
  await launchApp(createFakeAdapters());
  await pressControl('Scan membership card');

  await scanCode(cardToken);
  await screen.findByText(/no server address yet/);
  await scanCode(buildCardUrl(`${server.url}/declined`, cardToken));
  await screen.findByText(`This code is for ${server.url}/declined.`, {
    exact: false,
  });
  await pressControl('Cancel');
  await waitUntilIdle();
  expect(getSessionState().serverUrl).toBeNull();

  await scanCode(buildCardUrl(server.url, cardToken));
  await pressControl('Connect');
  await screen.findByText('Mia');
  await waitUntilIdle();
  expect(getSessionState().serverUrl).toBe(server.url);
});

test('a card link that arrives during a card session switches the user without asking', async () => {
  const group = await setUpGroup(server);
  const adapters = await renderApp(server);

  for (const cardLabel of ['Mia', 'Noah']) {
    const {cardToken} = await group.issueCard(cardLabel);
    await adapters.openLink({path: 'card', fragment: cardToken});
    await screen.findByText(cardLabel);
    await waitUntilIdle();
  }

  expect(screen.queryByText('Mia')).toBeNull();
});

test('Scan switches the torch, remembers the front camera and offers Settings when denied', async () => {
  const adapters = await renderApp(server, {path: 'scan'});
  await pressControl('Turn torch on');
  await expectScannerProps({facing: 'back', isTorchOn: true});
  await pressControl('Use front camera');
  await expectScannerProps({facing: 'front', isTorchOn: false});

  closeApp();
  await launchApp(adapters);
  await pressControl('Scan membership card');
  await expectScannerProps({facing: 'front'});

  await screen.findByRole('button', {name: 'Use back camera'});
  fireEvent(screen.getByTestId('code-scanner'), 'statusChange', {
    state: 'denied',
  });
  await pressControl('Open Settings');
  expect(adapters.openAppSettings).toHaveBeenCalledTimes(1);
});
