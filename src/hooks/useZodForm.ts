import {toNestErrors} from '@hookform/resolvers';
import {convertIssues, DomainError} from '@lendcrate/domain';
import type {TFunction} from 'i18next';
import {useRef, useState} from 'react';
import {
  get,
  useForm,
  type Control,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormProps,
  type UseFormReturn,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ZodType} from 'zod';
import {getFieldErrorText} from '../i18n/errorText';
import {ApiError} from '../utils/ApiError';

interface ZodFormOptions<Input extends FieldValues, Output> extends Pick<
  UseFormProps<Input, unknown, Output>,
  'defaultValues' | 'values' | 'resetOptions' | 'mode'
> {
  schema: ZodType<Output, Input>;
  /** Receives the parsed values. A rejection becomes field errors or submitError. */
  onSubmit: (values: Output) => unknown;
}

export interface ZodForm<Input extends FieldValues, Output = Input> {
  form: UseFormReturn<Input, unknown, Output>;
  control: Control<Input, unknown, Output>;
  /** Validates and submits. Ignored while a submission is running. */
  submit: () => Promise<void>;
  isSubmitting: boolean;
  /** The last failure that no field displays, or null. */
  submitError: unknown;
}

// zodResolver discards the issue parameters that select the translated text.
function createResolver<Input extends FieldValues, Output>(
  schema: ZodType<Output, Input>,
  t: TFunction,
): Resolver<Input, unknown, Output> {
  return async (values, _context, options) => {
    const result = await schema.safeParseAsync(values);
    if (result.success) {
      return {values: result.data, errors: {}};
    }
    const entries = Object.entries(convertIssues(result.error.issues)).map(
      ([field, error]) => [
        field,
        {type: error.code, message: getFieldErrorText(t, error)},
      ],
    );
    return {
      values: {},
      errors: toNestErrors(Object.fromEntries(entries), options),
    };
  };
}

/** A form whose client and server field errors carry translated messages. */
export function useZodForm<Input extends FieldValues, Output>({
  schema,
  onSubmit,
  ...formOptions
}: ZodFormOptions<Input, Output>): ZodForm<Input, Output> {
  const {t} = useTranslation();
  const form = useForm<Input, unknown, Output>({
    mode: 'onTouched',
    ...formOptions,
    resolver: createResolver(schema, t),
  });
  const [submitError, setSubmitError] = useState<unknown>(null);
  const isRunning = useRef(false);

  function showError(error: unknown): void {
    const fieldErrors =
      error instanceof ApiError || error instanceof DomainError
        ? error.fieldErrors
        : undefined;
    const knownEntries = Object.entries(fieldErrors ?? {}).filter(
      ([field]) => get(form.getValues(), field) !== undefined,
    );
    knownEntries.forEach(([field, fieldError], index) =>
      form.setError(
        field as Path<Input>,
        {type: fieldError.code, message: getFieldErrorText(t, fieldError)},
        {shouldFocus: index === 0},
      ),
    );
    setSubmitError(knownEntries.length === 0 ? error : null);
  }

  async function submitForm(): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setSubmitError(null);
    try {
      await form.handleSubmit(values => onSubmit(values))();
    } catch (error) {
      showError(error);
    } finally {
      isRunning.current = false;
    }
  }

  return {
    form,
    control: form.control,
    submit: submitForm,
    isSubmitting: form.formState.isSubmitting,
    submitError,
  };
}
