import type {ReactElement} from 'react';
import {Button} from '../common/Button';
import {SubmitError, type FormSubmission} from '../forms/SubmitError';

interface SubmitButtonProps {
  title: string;
  form: FormSubmission;
}

/** A form's main button, under the error of its last submission. */
export function SubmitButton({title, form}: SubmitButtonProps): ReactElement {
  return (
    <>
      <SubmitError form={form} />
      <Button title={title} loading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
