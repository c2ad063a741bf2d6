import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorText} from '../i18n/errorText';

/** Returns a function that maps any thrown value to the user's text. */
export function useErrorText(): (error: unknown) => string {
  const {t} = useTranslation();
  return useCallback(error => getErrorText(t, error), [t]);
}
