import type {CardImportResult} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Callout} from '../common/Callout';
import {ImportCounts} from './ImportCounts';

interface CardImportSummaryProps {
  result: CardImportResult;
  /** Before the import. */
  freeMembershipCount: number;
}

export function CardImportSummary({
  result: {createdCount, rowErrors},
  freeMembershipCount,
}: CardImportSummaryProps): ReactElement {
  const {t} = useTranslation();
  const excessCount = rowErrors.filter(
    ({code}) => code === 'member_limit_reached',
  ).length;
  return (
    <>
      <ImportCounts
        counts={[
          {
            label: t('imports.cards.toIssue'),
            count: createdCount,
            color: 'success',
          },
          {
            label: t('imports.cards.remaining'),
            count: Math.max(0, freeMembershipCount - createdCount),
            color: 'primary',
          },
          {
            label: t('imports.withErrors'),
            count: rowErrors.length,
            color: 'error',
          },
        ]}
      />
      {excessCount > 0 && (
        <Callout
          tone="warning"
          message={t('imports.cards.excess', {count: excessCount})}
        />
      )}
    </>
  );
}
