import {
  supportTicketInputSchema,
  type SupportTicketInput,
} from '@lendcrate/domain';
import {useState, type ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useZodForm} from '../../hooks/useZodForm';
import {Card} from '../common/Card';
import {FormTextField} from '../common/FormTextField';
import {Text} from '../common/Text';
import {useDiscardGuard} from '../common/useDiscardGuard';
import {FormActions} from '../forms/FormActions';
import {ImageField} from '../images/ImageField';

interface SupportFormProps {
  /** Null for a card. */
  email: string | null;
  onSubmit: (input: SupportTicketInput) => Promise<unknown>;
  onCancel: () => void;
}

export function SupportForm({
  email,
  onSubmit,
  onCancel,
}: SupportFormProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const [isUploading, setIsUploading] = useState(false);
  const zodForm = useZodForm({
    schema: supportTicketInputSchema,
    defaultValues: {subject: '', body: '', imageUrl: null},
    onSubmit,
  });
  const {form, control} = zodForm;
  useDiscardGuard(form.formState.isDirty);

  return (
    <Card>
      <Text color="secondaryText">{t('community.support.intro')}</Text>
      <FormTextField
        control={control}
        name="subject"
        label={t('community.support.subject')}
        icon="subject"
      />
      <FormTextField
        control={control}
        name="body"
        label={t('community.support.body')}
        hint={
          email
            ? t('community.support.replyByEmail', {email})
            : t('community.support.noReplyAddress')
        }
        multiline
        numberOfLines={6}
      />
      <Controller
        control={control}
        name="imageUrl"
        render={({field, fieldState}) => (
          <ImageField
            label={t('community.support.screenshot')}
            purpose="support"
            maxCount={1}
            urls={field.value ? [field.value] : []}
            onChange={([url = null]) => field.onChange(url)}
            onUploadingChange={setIsUploading}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormActions
        form={zodForm}
        saveTitle={t('community.support.send')}
        isSaveDisabled={!isOnline || isUploading}
        onCancel={onCancel}
      />
    </Card>
  );
}
