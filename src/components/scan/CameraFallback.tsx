import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../context/PlatformContext';
import {EmptyState} from '../common/EmptyState';

interface CameraFallbackProps {
  isDenied: boolean;
  onRetry: () => void;
}

export function CameraFallback({
  isDenied,
  onRetry,
}: CameraFallbackProps): ReactElement {
  const {t} = useTranslation();
  const {openAppSettings} = usePlatform();
  const reason = isDenied ? 'denied' : 'unavailable';

  return (
    <EmptyState
      fullWidth
      icon="no-photography"
      title={t(`scan.camera.${reason}.title`)}
      message={t(
        `scan.camera.${reason}.${openAppSettings ? 'phone' : 'browser'}`,
      )}
      action={{
        variant: 'outlined',
        ...(isDenied && openAppSettings
          ? {title: t('scan.camera.openSettings'), onPress: openAppSettings}
          : {title: t('scan.camera.retry'), onPress: onRetry}),
      }}
    />
  );
}
