import type {RowError, SkippedRows} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSkippedRowsDownload} from '../../hooks/useImports';
import {buildSkippedRowsCsv, getRowErrorText} from '../../utils/skippedRows';
import {Button} from '../common/Button';
import {InlineError} from '../common/InlineError';
import {Text} from '../common/Text';
import {PreviewRow} from './PreviewRow';
import {RowListCard} from './RowListCard';

interface SkippedRowsCardProps {
  result: {rowErrors: RowError[]; skippedRows: SkippedRows};
}

export function SkippedRowsCard({
  result: {rowErrors, skippedRows},
}: SkippedRowsCardProps): ReactElement {
  const {t} = useTranslation();
  const download = useSkippedRowsDownload();

  function getRowName(index: number): string {
    const cells = skippedRows.rows[index] ?? [];
    return (
      skippedRows.identifyingIndexes
        .map(columnIndex => cells[columnIndex])
        .find(Boolean) ?? t('imports.skipped.unnamed')
    );
  }

  return (
    <RowListCard
      title={t('imports.skipped.title')}
      rows={rowErrors}
      action={
        <Button
          variant="text"
          compact
          icon="download"
          title={t('imports.skipped.download')}
          label={t('imports.skipped.downloadLabel')}
          loading={download.isPending}
          onPress={() =>
            download.mutate(buildSkippedRowsCsv(t, rowErrors, skippedRows))
          }
        />
      }
      renderRow={(rowError, index) => (
        <PreviewRow
          key={rowError.rowNumber}
          rowNumber={rowError.rowNumber}
          name={getRowName(index)}>
          <Text color="error">{getRowErrorText(t, rowError)}</Text>
        </PreviewRow>
      )}>
      <InlineError error={download.error} />
    </RowListCard>
  );
}
