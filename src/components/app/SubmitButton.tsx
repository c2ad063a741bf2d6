import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import type {ZodForm} from '../../hooks/useZodForm';
import {Button} from '../common/Button';
import {SubmitError} from '../forms/SubmitError';

interface SubmitButtonProps {
  title: string;
  form: Pick<ZodForm<FieldValues>, 'submit' | 'isSubmitting' | 'submitError'>;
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
