import {MAX_MESSAGE_IMAGE_COUNT, messageContentSchema} from '@lendcrate/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useImageUploads} from '../../hooks/useImageUploads';
import {useSendMessage} from '../../hooks/useMessages';
import {IconButton} from '../common/IconButton';
import {ImageUploadList} from '../images/ImageUploadList';
import {Composer} from './Composer';

const composerSchema = messageContentSchema.pick({text: true});

export function MessageComposer({
  reservationId,
}: {
  reservationId: string;
}): ReactElement {
  const {t} = useTranslation();
  const sendMessage = useSendMessage(reservationId);
  const [imageUrls, setImageUrls] = useState<string[]>([]);
  const uploads = useImageUploads({
    purpose: 'message',
    maxCount: MAX_MESSAGE_IMAGE_COUNT,
    urls: imageUrls,
    onChange: setImageUrls,
  });

  async function handleSubmit(text: string): Promise<void> {
    await sendMessage.mutateAsync({text, imageUrls});
    setImageUrls(urls => urls.filter(url => !imageUrls.includes(url)));
  }

  return (
    <>
      <ImageUploadList uploads={uploads} />
      <Composer
        label={t('community.messages.field')}
        submitTitle={t('community.messages.send')}
        schema={composerSchema}
        onSubmit={handleSubmit}
        hasAttachments={imageUrls.length > 0}
        isSubmitDisabled={uploads.isUploading}
        leading={
          <IconButton
            icon="add-a-photo"
            label={t('community.images.add')}
            disabled={uploads.isUploading || uploads.remainingCount <= 0}
            onPress={uploads.startPicking}
          />
        }
      />
    </>
  );
}
