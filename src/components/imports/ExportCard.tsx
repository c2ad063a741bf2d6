import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useItemExport} from '../../hooks/useImports';
import {useIsOnline} from '../../hooks/useIsOnline';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {InlineError} from '../common/InlineError';
import {Text} from '../common/Text';

export function ExportCard({groupId}: {groupId: string}): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const itemExport = useItemExport(groupId);
  return (
    <Card title={t('imports.export.title')}>
      <Text>{t('imports.export.message')}</Text>
      <Button
        variant="outlined"
        icon="download"
        title={t('imports.export.action')}
        disabled={!isOnline}
        loading={itemExport.isPending}
        onPress={itemExport.mutate}
      />
      <InlineError error={itemExport.error} />
    </Card>
  );
}
