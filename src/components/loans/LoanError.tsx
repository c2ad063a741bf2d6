import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useLoanErrorText} from '../../hooks/useLoanErrorText';
import {isRetryableError} from '../../utils/ApiError';
import {getRefusalDetails} from '../../utils/refusals';
import {Button} from '../common/Button';
import {Callout} from '../common/Callout';

export interface LoanErrorProps {
  /** Nothing is rendered while error is null or undefined. */
  error: unknown;
  /** Prefixes the refused item's name, for requests with several items. */
  namesItem?: boolean;
  /** Offered only when the outcome of the request is unknown. */
  onRetry?: () => void;
  children?: ReactNode;
}

export function LoanError({
  error,
  namesItem = false,
  onRetry,
  children,
}: LoanErrorProps): ReactElement | null {
  const {t} = useTranslation();
  const getErrorText = useLoanErrorText();
  if (!error) {
    return null;
  }
  const reason = getErrorText(error);
  const itemName = namesItem && getRefusalDetails(error)?.itemName;
  return (
    <Callout
      tone="error"
      message={
        itemName
          ? t('common.labelledValue', {label: itemName, value: reason})
          : reason
      }
      action={
        onRetry &&
        isRetryableError(error) && (
          <Button
            variant="text"
            compact
            title={t('common.retry')}
            onPress={onRetry}
          />
        )
      }>
      {children}
    </Callout>
  );
}
