import {CARD_IMPORT_FIELDS, IMPORT_LIMITS} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/common/Button';
import {Callout} from '../../components/common/Callout';
import {EmptyState} from '../../components/common/EmptyState';
import {PageContainer} from '../../components/common/PageContainer';
import {CardImportSummary} from '../../components/imports/CardImportSummary';
import {ChooseFileCard} from '../../components/imports/ChooseFileCard';
import {FilePreviewPage} from '../../components/imports/FilePreviewPage';
import {FileResultPage} from '../../components/imports/FileResultPage';
import {PreviewRow} from '../../components/imports/PreviewRow';
import {RowListCard} from '../../components/imports/RowListCard';
import {SkippedRowsCard} from '../../components/imports/SkippedRowsCard';
import {useGroup} from '../../hooks/useGroups';
import {useCardImport} from '../../hooks/useImports';
import type {ScreenProps} from '../../navigation/types';

export default function CardImportScreen({
  route,
  navigation,
}: ScreenProps<'CardImport'>): ReactElement {
  const {groupId} = route.params;
  const {t} = useTranslation();
  const group = useGroup(groupId);
  const fileImport = useCardImport(groupId);
  const {selection, preview, confirmation} = fileImport;
  const freeMembershipCount = group
    ? Math.max(0, group.memberLimit - group.memberCount)
    : 0;
  const createdCount = preview.data?.createdCount ?? 0;

  if (confirmation.data) {
    const membershipIds = confirmation.data.cards.map(({id}) => id);
    const hasCards = membershipIds.length > 0;
    return (
      <FileResultPage result={confirmation.data}>
        <EmptyState
          icon="badge"
          tone={hasCards ? 'success' : 'warning'}
          title={t('imports.cards.issued', {count: membershipIds.length})}
          action={{
            icon: 'print',
            title: t('imports.cards.print'),
            disabled: !hasCards,
            onPress: () =>
              navigation.navigate('PrintCards', {
                groupId,
                membershipIds: membershipIds.join(','),
              }),
          }}>
          <Button
            variant="text"
            title={t('imports.outcome.importAnother')}
            onPress={fileImport.clearSelection}
          />
        </EmptyState>
      </FileResultPage>
    );
  }

  if (selection) {
    return (
      <FilePreviewPage
        fileImport={fileImport}
        fields={CARD_IMPORT_FIELDS}
        nameField="cardLabel"
        summary={
          preview.data && (
            <CardImportSummary
              result={preview.data}
              freeMembershipCount={freeMembershipCount}
            />
          )
        }
        confirmTitle={
          createdCount > 0
            ? t('imports.cards.confirm', {count: createdCount})
            : null
        }
        onConfirm={() => confirmation.mutate({})}>
        {preview.data && <SkippedRowsCard result={preview.data} />}
        <RowListCard
          title={t('imports.cards.createsTitle')}
          rows={preview.data?.preview?.creates ?? []}
          renderRow={row => <PreviewRow key={row.rowNumber} {...row} />}
        />
      </FilePreviewPage>
    );
  }

  return (
    <PageContainer>
      <ChooseFileCard
        title={t('imports.cards.title')}
        message={t('imports.cards.message')}
        limits={t('imports.cards.limits', {
          maximum: IMPORT_LIMITS.cardRowCount,
        })}
        template="cards"
        picking={fileImport.picking}
      />
      {group && (
        <Callout
          tone={freeMembershipCount > 0 ? 'primary' : 'warning'}
          message={
            freeMembershipCount > 0
              ? t('imports.cards.capacity', {count: freeMembershipCount})
              : t('imports.cards.full')
          }
        />
      )}
    </PageContainer>
  );
}
