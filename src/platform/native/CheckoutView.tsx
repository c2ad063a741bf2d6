import {useRef, type ReactElement} from 'react';
import {WebView} from 'react-native-webview';
import type {CheckoutViewProps} from '../types';

export function CheckoutView({
  checkoutUrl,
  isReturnUrl,
  onReturn,
  onLoadError,
}: CheckoutViewProps): ReactElement {
  const hasReturnedRef = useRef(false);

  /** Returns whether the WebView may load url. */
  function handleNavigation({url}: {url: string}): boolean {
    if (!isReturnUrl(url)) {
      return true;
    }
    if (!hasReturnedRef.current) {
      hasReturnedRef.current = true;
      onReturn(url);
    }
    return false;
  }

  return (
    <WebView
      source={{uri: checkoutUrl}}
      // No cookies or saved payment details remain for a shared device's next user.
      incognito
      startInLoadingState
      // 3-D Secure frames use about:srcdoc, which the default list sends to the system.
      originWhitelist={['https://*', 'http://*', 'about:*']}
      onShouldStartLoadWithRequest={handleNavigation}
      // Android does not consult onShouldStartLoadWithRequest for POST navigations.
      onNavigationStateChange={handleNavigation}
      onError={onLoadError}
      onRenderProcessGone={onLoadError}
      onContentProcessDidTerminate={onLoadError}
    />
  );
}
