import type {ItemImportResult} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FileImport} from '../../hooks/useFileImport';
import {Button} from '../common/Button';
import {Callout} from '../common/Callout';
import {SwitchField} from '../common/SwitchField';
import {Text} from '../common/Text';
import {ImportCounts} from './ImportCounts';

interface ItemImportSummaryProps {
  fileImport: FileImport<ItemImportResult>;
}

export function ItemImportSummary({
  fileImport: {
    preview: {data: result},
    selection,
    changeOptions,
  },
}: ItemImportSummaryProps): ReactElement | null {
  const {t} = useTranslation();
  if (!result?.preview) {
    return null;
  }
  const {createdCount, updatedCount, unchangedCount, rowErrors, layout} =
    result;
  const {duplicateCount, pricedCount, conflicts} = result.preview;
  const hasOnlyUnknownIds =
    updatedCount + unchangedCount === 0 &&
    rowErrors.some(({code}) => code === 'unknown_id');

  function ignoreField(ignoredField: 'id' | 'price'): void {
    changeOptions({
      columnMapping: Object.fromEntries(
        layout.columns.map(({header, field}) => [
          header,
          field === ignoredField ? null : field,
        ]),
      ),
    });
  }

  return (
    <>
      <ImportCounts
        counts={[
          {
            label: t('imports.items.toCreate'),
            count: createdCount,
            color: 'success',
          },
          {
            label: t('imports.items.toUpdate'),
            count: updatedCount,
            color: 'primary',
          },
          {
            label: t('imports.withErrors'),
            count: rowErrors.length,
            color: 'error',
          },
        ]}>
        {unchangedCount > 0 && (
          <Text color="secondaryText" centered>
            {t('imports.items.unchanged', {count: unchangedCount})}
          </Text>
        )}
      </ImportCounts>
      {hasOnlyUnknownIds && (
        <Callout tone="warning" message={t('imports.items.unknownIds')}>
          <Button
            variant="outlined"
            compact
            title={t('imports.items.ignoreIds')}
            onPress={() => ignoreField('id')}
          />
        </Callout>
      )}
      {duplicateCount > 0 && (
        <Callout
          tone="warning"
          message={t('imports.items.duplicates', {count: duplicateCount})}>
          <SwitchField
            label={t('imports.items.skipDuplicates')}
            value={selection?.options.skipDuplicates ?? false}
            onChange={skipDuplicates => changeOptions({skipDuplicates})}
          />
        </Callout>
      )}
      {conflicts.length > 0 && (
        <Callout
          tone="warning"
          message={t('imports.items.conflicts', {count: conflicts.length})}
        />
      )}
      {pricedCount > 0 &&
        layout.columns.some(({field}) => field === 'price') && (
          <Callout
            icon="payments"
            message={t('imports.items.priced', {count: pricedCount})}>
            <Button
              variant="outlined"
              compact
              title={t('imports.items.ignorePrices')}
              onPress={() => ignoreField('price')}
            />
          </Callout>
        )}
    </>
  );
}
