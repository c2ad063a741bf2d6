import {IMPORT_FILE_MEGABYTES} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode, isRetryableError} from '../../utils/ApiError';
import {Callout} from '../common/Callout';
import {InlineError} from '../common/InlineError';

interface FileErrorProps {
  error: unknown;
  onRetry: () => void;
}

/** Whether the same file could be accepted later. */
export function canRetryFile(error: unknown): boolean {
  return isRetryableError(error) || hasErrorCode(error, 'rate_limited');
}

export function FileError({error, onRetry}: FileErrorProps): ReactElement {
  const {t} = useTranslation();
  return hasErrorCode(error, 'payload_too_large') ? (
    <Callout
      tone="error"
      message={t('imports.fileTooLarge', {megabytes: IMPORT_FILE_MEGABYTES})}
    />
  ) : (
    <InlineError
      error={error}
      onRetry={canRetryFile(error) ? onRetry : undefined}
    />
  );
}
