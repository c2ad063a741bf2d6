import {useEffect} from 'react';
import type {CheckoutViewProps} from '../types';

export function CheckoutView({checkoutUrl}: CheckoutViewProps): null {
  useEffect(() => {
    // replace, so that Back from the checkout does not redirect to it again.
    location.replace(checkoutUrl);
  }, [checkoutUrl]);

  return null;
}
