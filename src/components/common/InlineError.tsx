import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useErrorText} from '../../hooks/useErrorText';
import {Button} from './Button';
import {Callout} from './Callout';

interface InlineErrorProps {
  /** Nothing is rendered while error is null or undefined. */
  error: unknown;
  onRetry?: () => void;
}

export function InlineError({
  error,
  onRetry,
}: InlineErrorProps): ReactElement | null {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  if (!error) {
    return null;
  }
  return (
    <Callout
      tone="error"
      message={getErrorText(error)}
      action={
        onRetry && (
          <Button
            variant="text"
            compact
            title={t('common.retry')}
            onPress={onRetry}
          />
        )
      }
    />
  );
}
