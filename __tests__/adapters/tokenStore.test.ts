import {tokenStore} from '../../src/platform/native/tokenStore';

const mockEntries = new Map();
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly'},
  setGenericPassword: async (username, password, {service, accessible}) =>
    mockEntries.set(service, {username, password, accessible}),
  getGenericPassword: async ({service}) => mockEntries.get(service) ?? false,
  resetGenericPassword: async ({service}) => mockEntries.delete(service),
}));

it('saves, loads and clears the tokens in a device-only keychain entry', async () => {
  const tokens = {accessToken: 'access', refreshToken: 'refresh'};
  expect(await tokenStore.loadTokens()).toBeNull();

  await tokenStore.saveTokens(tokens);
  expect(await tokenStore.loadTokens()).toEqual(tokens);
  expect([...mockEntries.values()]).toMatchObject([
    {accessible: 'thisDeviceOnly'},
  ]);

  await tokenStore.clearTokens();
  expect(mockEntries.size).toBe(0);
});
