import {createFieldError} from '@lendcrate/domain';
import {useAppearance} from '../context/AppearanceContext';
import {requestCode, signUp} from '../services/authApi';
import {requestHealth} from '../services/connectivity';
import {setServerUrl} from '../services/session';
import {useApiMutation, type ApiMutation} from './useApiMutation';

export interface CodeRecipient {
  email: string;
  /** Present when signing up. */
  displayName?: string;
}

/** Mails a sign-in code in the app's language. */
export function useSendCode(): ApiMutation<void, CodeRecipient> {
  const {locale} = useAppearance();
  return useApiMutation({
    mutationFn: ({email, displayName}: CodeRecipient) =>
      displayName
        ? signUp({email, displayName, locale})
        : requestCode({email, locale}),
  });
}

/** Switches to the server only after it has answered, so that a typing error signs nobody out. */
export function useConnectServer(): ApiMutation<void, string> {
  return useApiMutation({
    async mutationFn(serverUrl: string) {
      await requestHealth(serverUrl).catch(() => {
        throw createFieldError(
          'serverUrl',
          'server_not_found',
          `GET ${serverUrl}/health failed`,
        );
      });
      await setServerUrl(serverUrl);
    },
  });
}
