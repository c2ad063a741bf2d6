import {MAX_UPLOAD_MEGABYTES} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../context/PlatformContext';
import type {ImageFailure} from '../../hooks/useImageUploads';
import {hasErrorCode} from '../../utils/ApiError';
import {Button} from '../common/Button';
import {Callout} from '../common/Callout';
import {InlineError} from '../common/InlineError';

export function ImageFailureCallout({
  failure,
}: {
  failure: ImageFailure;
}): ReactElement {
  const {t} = useTranslation();
  const {openAppSettings} = usePlatform();

  if (failure.kind === 'upload') {
    return hasErrorCode(failure.error, 'payload_too_large') ? (
      <Callout
        tone="error"
        message={t('community.images.tooLarge', {
          maximum: MAX_UPLOAD_MEGABYTES,
        })}
      />
    ) : (
      <InlineError error={failure.error} onRetry={failure.retry} />
    );
  }
  return (
    <Callout
      tone="warning"
      message={t(`community.images.${failure.kind}.${failure.source}`)}>
      {failure.kind === 'denied' && openAppSettings && (
        <Button
          variant="outlined"
          compact
          title={t('community.images.openSettings')}
          onPress={openAppSettings}
        />
      )}
    </Callout>
  );
}
