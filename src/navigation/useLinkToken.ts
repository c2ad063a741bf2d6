import {useEffect, useState} from 'react';
import type {ScreenProps} from './types';

/**
 * Returns params.token and removes it from the navigation state, which the
 * browser's Back and Forward buttons would otherwise restore for the next user.
 */
export function useLinkToken({
  route,
  navigation,
}: ScreenProps<'CardSignIn'> | ScreenProps<'JoinGroup'>): string | undefined {
  const paramToken = route.params?.token;
  const [token, setToken] = useState(paramToken);

  useEffect(() => {
    if (paramToken) {
      setToken(paramToken);
      navigation.setParams({token: undefined});
    }
  }, [navigation, paramToken]);

  return paramToken ?? token;
}
