import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ImageSource} from '../../platform/types';
import {Dialog} from '../common/Dialog';
import {SettingsRow} from '../common/SettingsRow';

interface ImageSourceDialogProps {
  onSelect: (source: ImageSource) => void;
  onClose: () => void;
}

export function ImageSourceDialog({
  onSelect,
  onClose,
}: ImageSourceDialogProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Dialog title={t('community.images.add')} onClose={onClose}>
      <SettingsRow
        icon="photo-camera"
        title={t('community.images.sources.camera')}
        onPress={() => onSelect('camera')}
      />
      <SettingsRow
        icon="photo-library"
        title={t('community.images.sources.library')}
        onPress={() => onSelect('library')}
      />
    </Dialog>
  );
}
