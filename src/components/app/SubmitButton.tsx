import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import type {ZodForm} from '../../hooks/useZodForm';
import {isRetryableError} from '../../utils/ApiError';
import {Button} from '../common/Button';
import {InlineError} from '../common/InlineError';

interface SubmitButtonProps {
  title: string;
  form: Pick<ZodForm<FieldValues>, 'submit' | 'isSubmitting' | 'submitError'>;
}

/** A form's main button, under the error of its last submission. */
export function SubmitButton({
  title,
  form: {submit, isSubmitting, submitError},
}: SubmitButtonProps): ReactElement {
  return (
    <>
      <InlineError
        error={submitError}
        onRetry={isRetryableError(submitError) ? submit : undefined}
      />
      <Button title={title} loading={isSubmitting} onPress={submit} />
    </>
  );
}
