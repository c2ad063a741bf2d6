import {Linking} from 'react-native';
import {incomingLinks} from '../../src/platform/native/incomingLinks';

it.each([
  [
    'lendcrate://card#7K2M9QX4TB7K2M9Q',
    {path: 'card', fragment: '7K2M9QX4TB7K2M9Q'},
  ],
  ['lendcrate:///i/7K2M9QX4TB', {path: 'i/7K2M9QX4TB', fragment: null}],
  ['LENDCRATE://scan?groupId=1#', {path: 'scan?groupId=1', fragment: null}],
  ['file:///inbox/items.csv', null],
  [null, null],
])('parses the initial URL %s', async (url, expectedLink) => {
  Linking.getInitialURL.mockResolvedValue(url);
  expect(await incomingLinks.getInitialLink()).toEqual(expectedLink);
});

it('reports links of its own scheme until unsubscribed', () => {
  const remove = jest.fn();
  const listener = jest.fn();
  Linking.addEventListener.mockReturnValue({remove});

  const unsubscribe = incomingLinks.subscribeToLinks(listener);
  const [, emitUrl] = Linking.addEventListener.mock.lastCall;
  emitUrl({url: 'other://join#A'});
  emitUrl({url: 'lendcrate://join#B'});
  unsubscribe();

  expect(listener.mock.calls).toEqual([[{path: 'join', fragment: 'B'}]]);
  expect(remove).toHaveBeenCalledTimes(1);
});
