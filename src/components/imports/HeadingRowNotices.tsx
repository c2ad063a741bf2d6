import type {ImportLayout, RowSummary} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Callout} from '../common/Callout';
import {SwitchField} from '../common/SwitchField';
import {Text} from '../common/Text';

interface HeadingRowNoticesProps {
  layout: ImportLayout;
  skipNameOnlyRows: boolean;
  onChange: (skipNameOnlyRows: boolean) => void;
}

/** Names the rows that may be section headings, and those that were left out as headings or totals. */
export function HeadingRowNotices({
  layout: {nameOnlyRows, ignoredRows},
  skipNameOnlyRows,
  onChange,
}: HeadingRowNoticesProps): ReactElement {
  const {t} = useTranslation();

  function formatRows({rowCount, samples}: RowSummary): string {
    const texts = samples.map(row => t('imports.headings.row', row));
    const count = rowCount - samples.length;
    return (
      count > 0 ? [...texts, t('imports.moreRows', {count})] : texts
    ).join(t('imports.listSeparator'));
  }

  return (
    <>
      {nameOnlyRows.rowCount > 0 && (
        <Callout
          tone="warning"
          message={t('imports.headings.nameOnly', {
            count: nameOnlyRows.rowCount,
          })}>
          <Text>{formatRows(nameOnlyRows)}</Text>
          <SwitchField
            label={t('imports.headings.skip')}
            value={skipNameOnlyRows}
            onChange={onChange}
          />
        </Callout>
      )}
      {ignoredRows.rowCount > 0 && (
        <Callout
          message={t('imports.headings.ignored', {
            rows: formatRows(ignoredRows),
          })}
        />
      )}
    </>
  );
}
