import type {
  ItemImportResult,
  ItemValue,
  ItemValueField,
} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import {StatusBadge} from '../common/StatusBadge';
import {Text} from '../common/Text';
import {PreviewRow} from './PreviewRow';
import {RowListCard} from './RowListCard';
import {SkippedRowsCard} from './SkippedRowsCard';

interface ItemImportRowsProps {
  result: ItemImportResult;
  currency: string;
}

export function ItemImportRows({
  result,
  currency,
}: ItemImportRowsProps): ReactElement {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();

  function formatValue(field: ItemValueField, value: ItemValue): string {
    if (typeof value === 'boolean') {
      return t(value ? 'imports.values.yes' : 'imports.values.no');
    }
    if (field === 'price') {
      return value
        ? formatMoney(Number(value), currency)
        : t('imports.values.free');
    }
    const text = Array.isArray(value)
      ? value.map(hashtag => `#${hashtag}`).join(' ')
      : String(value ?? '');
    return (
      text ||
      t(
        field === 'userReturn'
          ? 'imports.values.groupDefault'
          : 'imports.values.blank',
      )
    );
  }

  return (
    <>
      <SkippedRowsCard result={result} />
      <RowListCard
        title={t('imports.items.updatesTitle')}
        rows={result.preview?.updates ?? []}
        totalCount={result.updatedCount}
        renderRow={({rowNumber, name, changes}) => (
          <PreviewRow key={rowNumber} rowNumber={rowNumber} name={name}>
            {changes.map(({field, from, to}) => (
              <Text key={field} color="secondaryText">
                {t('common.labelledValue', {
                  label: t(`imports.fields.${field}`),
                  value: formatValue(field, from),
                })}
                {' → '}
                <Text color="primary" bold>
                  {formatValue(field, to)}
                </Text>
              </Text>
            ))}
          </PreviewRow>
        )}
      />
      <RowListCard
        title={t('imports.items.createsTitle')}
        rows={result.preview?.creates ?? []}
        totalCount={result.createdCount}
        renderRow={({rowNumber, name, stock, price, folder, isDuplicate}) => (
          <PreviewRow key={rowNumber} rowNumber={rowNumber} name={name}>
            <Text color="secondaryText">
              {[
                t('imports.items.stock', {stock}),
                price &&
                  t('imports.items.price', {
                    price: formatMoney(price, currency),
                  }),
                folder,
              ]
                .filter(Boolean)
                .join(' · ')}
            </Text>
            {isDuplicate && (
              <StatusBadge
                tone="warning"
                title={t('imports.items.duplicateBadge')}
              />
            )}
          </PreviewRow>
        )}
      />
    </>
  );
}
