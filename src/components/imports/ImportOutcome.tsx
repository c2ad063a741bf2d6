import type {IsbnImportResult, ItemImportResult} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {openHome} from '../../navigation/navigationRef';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';

interface ImportOutcomeProps {
  groupId: string;
  result: ItemImportResult | IsbnImportResult;
  continueTitle: string;
  onContinue: () => void;
}

export function ImportOutcome({
  groupId,
  result,
  continueTitle,
  onContinue,
}: ImportOutcomeProps): ReactElement {
  const {t} = useTranslation();
  const untitledCount = result.rowErrors.filter(
    ({code}) => code === 'title_not_found',
  ).length;
  const counts = [
    ['created', result.createdCount],
    ['updated', result.updatedCount],
    ['duplicates', result.skippedDuplicateCount],
    ['untitled', untitledCount],
    ['errors', result.rowErrors.length - untitledCount],
  ] as const;
  return (
    <EmptyState
      icon="check-circle"
      tone="success"
      title={t('imports.outcome.title')}
      message={counts
        .flatMap(([outcome, count]) =>
          count > 0 ? t(`imports.outcome.${outcome}`, {count}) : [],
        )
        .join('\n')}
      action={{
        title: t('imports.outcome.viewItems'),
        onPress: () => openHome(groupId),
      }}>
      <Button variant="text" title={continueTitle} onPress={onContinue} />
    </EmptyState>
  );
}
