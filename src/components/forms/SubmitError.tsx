import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import type {ZodForm} from '../../hooks/useZodForm';
import {isRetryableError} from '../../utils/ApiError';
import {InlineError} from '../common/InlineError';

export type FormSubmission = Pick<
  ZodForm<FieldValues>,
  'submit' | 'isSubmitting' | 'submitError'
>;

/** The error of a form's last submission, with Retry when repeating it may succeed. */
export function SubmitError({form}: {form: FormSubmission}): ReactElement {
  const {submit, submitError} = form;
  return (
    <InlineError
      error={submitError}
      onRetry={isRetryableError(submitError) ? submit : undefined}
    />
  );
}
