import {
  IMPORT_FILE_MEGABYTES,
  IMPORT_LIMITS,
  ITEM_IMPORT_FIELDS,
} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/common/Card';
import {PageContainer} from '../../components/common/PageContainer';
import {SettingsRow} from '../../components/common/SettingsRow';
import {ChooseFileCard} from '../../components/imports/ChooseFileCard';
import {ExportCard} from '../../components/imports/ExportCard';
import {FilePreviewPage} from '../../components/imports/FilePreviewPage';
import {FileResultPage} from '../../components/imports/FileResultPage';
import {ImportOutcome} from '../../components/imports/ImportOutcome';
import {ItemImportRows} from '../../components/imports/ItemImportRows';
import {ItemImportSummary} from '../../components/imports/ItemImportSummary';
import {useConflictConfirmation} from '../../components/loans/useConflictConfirmation';
import {useGroup} from '../../hooks/useGroups';
import {useItemImport} from '../../hooks/useImports';
import type {ScreenProps} from '../../navigation/types';

export default function ImportExportScreen({
  route,
  navigation,
}: ScreenProps<'ImportExport'>): ReactElement {
  const {groupId} = route.params;
  const {t} = useTranslation();
  const sendWithConfirmation = useConflictConfirmation();
  const group = useGroup(groupId);
  const fileImport = useItemImport(groupId);
  const {selection, preview, confirmation} = fileImport;
  const changeCount = preview.data
    ? preview.data.createdCount + preview.data.updatedCount
    : 0;

  async function confirmImport(): Promise<void> {
    try {
      const result = await sendWithConfirmation(
        confirmConflicts => confirmation.mutateAsync({confirmConflicts}),
        t('imports.items.importAnyway'),
      );
      if (!result) {
        confirmation.reset();
      }
    } catch {
      // FilePreviewPage shows confirmation.error.
    }
  }

  if (confirmation.data) {
    return (
      <FileResultPage result={confirmation.data}>
        <ImportOutcome
          groupId={groupId}
          result={confirmation.data}
          continueTitle={t('imports.outcome.importAnother')}
          onContinue={fileImport.clearSelection}
        />
      </FileResultPage>
    );
  }

  if (selection) {
    return (
      <FilePreviewPage
        fileImport={fileImport}
        fields={ITEM_IMPORT_FIELDS}
        nameField="name"
        summary={<ItemImportSummary fileImport={fileImport} />}
        confirmTitle={
          changeCount > 0
            ? t('imports.items.confirm', {count: changeCount})
            : null
        }
        onConfirm={confirmImport}>
        {preview.data && group && (
          <ItemImportRows result={preview.data} currency={group.currency} />
        )}
      </FilePreviewPage>
    );
  }

  return (
    <PageContainer>
      <ChooseFileCard
        title={t('imports.items.title')}
        message={t('imports.items.message', {groupName: group?.name})}
        limits={t('imports.items.limits', {
          megabytes: IMPORT_FILE_MEGABYTES,
          maximum: IMPORT_LIMITS.itemRowCount,
        })}
        template="items"
        picking={fileImport.picking}
      />
      <Card>
        <SettingsRow
          icon="library-books"
          title={t('imports.titles.IsbnImport')}
          subtitle={t('imports.isbns.summary')}
          onPress={() => navigation.navigate('IsbnImport', {groupId})}
        />
      </Card>
      <ExportCard groupId={groupId} />
    </PageContainer>
  );
}
