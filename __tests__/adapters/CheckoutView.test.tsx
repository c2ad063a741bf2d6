import {fireEvent, render, screen} from '@testing-library/react-native';
import {CheckoutView} from '../../src/platform/native/CheckoutView';

jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

const checkoutUrl = 'https://checkout.example/session';
const returnUrl = 'https://lend.example/app/pay/1';
const onReturn = jest.fn();
const onLoadError = jest.fn();

beforeEach(() => {
  render(
    <CheckoutView
      checkoutUrl={checkoutUrl}
      isReturnUrl={url => url === returnUrl}
      onReturn={onReturn}
      onLoadError={onLoadError}
    />,
  );
});

it('loads the checkout and the bank, and reports the return URL once without loading it', () => {
  const {props} = screen.root;
  expect(props).toMatchObject({source: {uri: checkoutUrl}, incognito: true});
  expect(
    props.onShouldStartLoadWithRequest({url: 'https://bank.example/3ds'}),
  ).toBe(true);
  expect(onReturn).not.toHaveBeenCalled();

  expect(props.onShouldStartLoadWithRequest({url: returnUrl})).toBe(false);
  props.onNavigationStateChange({url: returnUrl});
  expect(onReturn.mock.calls).toEqual([[returnUrl]]);
});

it.each(['error', 'renderProcessGone', 'contentProcessDidTerminate'])(
  'calls onLoadError for the %s event',
  eventName => {
    fireEvent(screen.root, eventName);
    expect(onLoadError).toHaveBeenCalledTimes(1);
  },
);
