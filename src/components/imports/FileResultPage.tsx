import type {CardImportResult, ItemImportResult} from '@lendcrate/domain';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../common/Card';
import {PageContainer} from '../common/PageContainer';
import {SkippedRowsCard} from './SkippedRowsCard';

interface FileResultPageProps {
  result: ItemImportResult | CardImportResult;
  /** An EmptyState. Above skipped rows, it takes their width. */
  children: ReactNode;
}

export function FileResultPage({
  result,
  children,
}: FileResultPageProps): ReactElement {
  return (
    <PageContainer>
      {result.rowErrors.length > 0 ? (
        <Card style={styles.outcome}>{children}</Card>
      ) : (
        children
      )}
      <SkippedRowsCard result={result} />
    </PageContainer>
  );
}

const styles = StyleSheet.create({
  outcome: {padding: 0},
});
