import {screen} from '@testing-library/react-native';
import {createApiClient} from '../dev/apiClient';
import {createFakeAdapters} from './support/fakeAdapters';
import {
  closeApp,
  fillField,
  launchApp,
  pressControl,
  setUpServer,
} from './support/renderApp';

const server = setUpServer();

it('connects, signs up, creates a group, adds Tripod, reserves, picks up and returns it', async () => {
  const email = 'ada@example.org';
  const adapters = await launchApp(createFakeAdapters());

  await fillField('Server address', server.url);
  await pressControl('Connect');

  await pressControl('Sign up', 'radio');
  await fillField('Your name', 'Ada Okafor');
  await fillField('Email address', email);
  await pressControl('Send code');
  await screen.findByLabelText('6-digit code');
  await fillField('6-digit code', await server.readSignInCode(email));
  await pressControl('Sign in');

  await screen.findByText('Create or join a group');
  await pressControl('Create group');
  await fillField('Group name', 'Film club');
  await pressControl('Create group');

  await pressControl('Add your first item');
  await fillField('Name', 'Tripod');
  await pressControl('Save');

  await pressControl(/^Tripod/);
  await pressControl('Reserve');
  await screen.findByText('Choose your dates to continue.');
  await pressControl(/^Monday, March 1, 2027/);
  await pressControl(/^Wednesday, March 3, 2027/);
  await screen.findByText(/^Available: .*Mar 3/);
  await pressControl('Reserve');

  await screen.findByText('Tripod is reserved.');
  await pressControl('Pick up');
  await screen.findByText('On loan');

  // The server address and the session survive a cold start.
  closeApp();
  await launchApp(adapters);
  await pressControl(/^My loans/);
  await pressControl('Return');
  await screen.findByText('Tripod is returned.');

  const {accessToken} = await adapters.tokenStore.loadTokens();
  const {body} = await createApiClient(server.url, accessToken).get(
    '/reservations',
  );
  expect(body.data).toMatchObject([
    {
      itemName: 'Tripod',
      groupName: 'Film club',
      borrowerName: 'Ada Okafor',
      startDate: '2027-03-01',
      endDate: '2027-03-03',
      status: 'returned',
    },
  ]);
});
