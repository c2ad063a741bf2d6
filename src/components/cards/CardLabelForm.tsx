import {cardInputSchema, type CardInput} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useZodForm} from '../../hooks/useZodForm';
import {isRetryableError} from '../../utils/ApiError';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {FormTextField} from '../common/FormTextField';
import {InlineError} from '../common/InlineError';

interface CardLabelFormProps {
  initialLabel: string;
  submitTitle: string;
  onSubmit: (input: CardInput) => Promise<void>;
  onCancel: () => void;
}

export function CardLabelForm({
  initialLabel,
  submitTitle,
  onSubmit,
  onCancel,
}: CardLabelFormProps): ReactElement {
  const {t} = useTranslation();
  const {control, submit, isSubmitting, submitError} = useZodForm({
    schema: cardInputSchema,
    defaultValues: {cardLabel: initialLabel},
    // The field has the focus from the start, so validating on blur would flag it when Cancel is pressed.
    mode: 'onSubmit',
    onSubmit,
  });

  return (
    <>
      <FormTextField
        control={control}
        name="cardLabel"
        label={t('cards.card.label')}
        hint={t('cards.card.labelHint')}
        icon="badge"
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <InlineError
        error={submitError}
        onRetry={isRetryableError(submitError) ? submit : undefined}
      />
      <ButtonRow>
        <Button
          title={t('common.cancel')}
          variant="outlined"
          onPress={onCancel}
        />
        <Button title={submitTitle} loading={isSubmitting} onPress={submit} />
      </ButtonRow>
    </>
  );
}
