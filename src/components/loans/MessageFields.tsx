import {MAX_MESSAGE_IMAGE_COUNT, type MessageContent} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {Controller, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FieldMessage} from '../common/FieldMessage';
import {FormTextField} from '../common/FormTextField';
import {ImageField} from '../images/ImageField';

interface MessageFieldsProps {
  control: Control<Partial<MessageContent>, unknown, MessageContent>;
  label: string;
  onUploadingChange: (isUploading: boolean) => void;
}

export function MessageFields({
  control,
  label,
  onUploadingChange,
}: MessageFieldsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <FormTextField control={control} name="text" label={label} multiline />
      <Controller
        control={control}
        name="imageUrls"
        render={({field, fieldState}) => (
          <>
            <ImageField
              label={t('loans.reserve.photos')}
              purpose="message"
              maxCount={MAX_MESSAGE_IMAGE_COUNT}
              urls={field.value ?? []}
              onChange={field.onChange}
              onUploadingChange={onUploadingChange}
            />
            <FieldMessage error={fieldState.error?.message} />
          </>
        )}
      />
    </>
  );
}
