import {
  DomainError,
  type ErrorDetails,
  type FieldError,
} from '@lendcrate/domain';
import type {TFunction} from 'i18next';
import {ApiError} from '../utils/ApiError';
import {en} from './en';

const namespaces = Object.keys(en);

/** Uses the first namespace whose section defines code. */
function translateCode(
  t: TFunction,
  section: 'errors' | 'fieldErrors',
  {code, details}: {code: string; details?: ErrorDetails},
  defaultValue: string,
): string {
  const keys = namespaces.map(namespace => `${namespace}.${section}.${code}`);
  return t(keys, {...details, defaultValue});
}

export function getFieldErrorText(
  t: TFunction,
  fieldError: Omit<FieldError, 'message'>,
): string {
  return translateCode(
    t,
    'fieldErrors',
    fieldError,
    t('app.fieldErrors.invalid'),
  );
}

export function getErrorText(t: TFunction, error: unknown): string {
  const defaultText = t('app.errors.unknown');
  return error instanceof ApiError || error instanceof DomainError
    ? translateCode(t, 'errors', error, defaultText)
    : defaultText;
}
