import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {SwitchField, type SwitchFieldProps} from './SwitchField';

interface FormSwitchFieldProps<Values extends FieldValues, Output> extends Omit<
  SwitchFieldProps,
  'value' | 'onChange' | 'error'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormSwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormSwitchFieldProps<Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <SwitchField
      {...fieldProps}
      value={Boolean(field.value)}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
