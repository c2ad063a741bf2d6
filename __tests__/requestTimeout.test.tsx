import {screen, waitFor} from '@testing-library/react-native';
import {AxiosError} from 'axios';
import {httpClient} from '../src/services/httpClient';
import {setUpGroup} from '../test/contract/publicApi';
import {pressControl, renderApp, setUpServer} from './support/renderApp';

const server = setUpServer();

it('shows a spinner for a slow item list, and Retry after its 15 s timeout', async () => {
  const group = await setUpGroup(server);
  await group.createItem();
  let pendingRequest;
  const holdRequest = config =>
    new Promise((_resolve, reject) => (pendingRequest = {config, reject}));
  const interceptorId = httpClient.interceptors.request.use(config =>
    config.url.endsWith('/items') ? {...config, adapter: holdRequest} : config,
  );

  await renderApp(server, {user: group.admin});
  await waitFor(() => expect(pendingRequest).toBeDefined());
  expect(pendingRequest.config.timeout).toBe(15_000);
  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();

  pendingRequest.reject(new AxiosError('timeout', AxiosError.ETIMEDOUT));
  await screen.findByText(/^The server took too long/);
  httpClient.interceptors.request.eject(interceptorId);
  await pressControl('Retry');
  expect(await screen.findByText('Tripod')).toBeOnTheScreen();
});
