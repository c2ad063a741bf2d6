import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FileImport} from '../../hooks/useFileImport';
import {useTemplateDownload} from '../../hooks/useImports';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {TemplateResource} from '../../services/importsApi';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {InlineError} from '../common/InlineError';
import {Text} from '../common/Text';

interface ChooseFileCardProps {
  title: string;
  message: string;
  limits: string;
  template: TemplateResource;
  picking: FileImport<unknown>['picking'];
}

export function ChooseFileCard({
  title,
  message,
  limits,
  template,
  picking,
}: ChooseFileCardProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const templateDownload = useTemplateDownload(template);
  return (
    <Card title={title}>
      <Text>{message}</Text>
      <Text variant="caption">{limits}</Text>
      <Button
        icon="upload-file"
        title={t('imports.chooseFile')}
        disabled={!isOnline}
        onPress={picking.mutate}
      />
      <Button
        variant="text"
        compact
        icon="download"
        title={t('imports.downloadTemplate')}
        disabled={!isOnline}
        loading={templateDownload.isPending}
        onPress={templateDownload.mutate}
      />
      <InlineError error={picking.error ?? templateDownload.error} />
    </Card>
  );
}
