import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {SubmitError, type FormSubmission} from './SubmitError';

interface FormActionsProps {
  form: FormSubmission;
  saveTitle?: string;
  isSaveDisabled?: boolean;
  onCancel: () => void;
}

/** Cancel and Save, under the error of the last submission. */
export function FormActions({
  form,
  saveTitle,
  isSaveDisabled,
  onCancel,
}: FormActionsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <SubmitError form={form} />
      <ButtonRow>
        <Button
          variant="outlined"
          title={t('common.cancel')}
          disabled={form.isSubmitting}
          onPress={onCancel}
        />
        <Button
          title={saveTitle ?? t('common.save')}
          loading={form.isSubmitting}
          disabled={isSaveDisabled}
          onPress={form.submit}
        />
      </ButtonRow>
    </>
  );
}
