import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ZodForm} from '../../hooks/useZodForm';
import {isRetryableError} from '../../utils/ApiError';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {InlineError} from '../common/InlineError';

interface FormActionsProps {
  form: Pick<ZodForm<FieldValues>, 'submit' | 'isSubmitting' | 'submitError'>;
  isSaveDisabled?: boolean;
  onCancel: () => void;
}

/** Cancel and Save, under the error of the last submission. */
export function FormActions({
  form,
  isSaveDisabled,
  onCancel,
}: FormActionsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <InlineError
        error={form.submitError}
        onRetry={isRetryableError(form.submitError) ? form.submit : undefined}
      />
      <ButtonRow>
        <Button
          variant="outlined"
          title={t('common.cancel')}
          disabled={form.isSubmitting}
          onPress={onCancel}
        />
        <Button
          title={t('common.save')}
          loading={form.isSubmitting}
          disabled={isSaveDisabled}
          onPress={form.submit}
        />
      </ButtonRow>
    </>
  );
}
