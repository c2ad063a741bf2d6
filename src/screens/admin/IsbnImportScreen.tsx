import {countIsbnOutcomes} from '@lendcrate/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/common/Button';
import {Callout} from '../../components/common/Callout';
import {InlineError} from '../../components/common/InlineError';
import {LoadingIndicator} from '../../components/common/LoadingIndicator';
import {PageContainer} from '../../components/common/PageContainer';
import {SwitchField} from '../../components/common/SwitchField';
import {ImportCounts} from '../../components/imports/ImportCounts';
import {ImportOutcome} from '../../components/imports/ImportOutcome';
import {ImportProgress} from '../../components/imports/ImportProgress';
import {IsbnBatchList} from '../../components/imports/IsbnBatchList';
import {IsbnInputCard} from '../../components/imports/IsbnInputCard';
import {
  useIsbnBatch,
  useIsbnImport,
  useIsbnMatches,
} from '../../hooks/useIsbnBatch';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {ScreenProps} from '../../navigation/types';

export default function IsbnImportScreen({
  route,
}: ScreenProps<'IsbnImport'>): ReactElement {
  const {groupId} = route.params;
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const [skipDuplicates, setSkipDuplicates] = useState(false);
  const [pastedText, setPastedText] = useState('');
  const batch = useIsbnBatch(groupId);
  const entries = batch.entries ?? [];
  const matches = useIsbnMatches(
    groupId,
    entries.map(({isbn}) => isbn),
  );
  const isbnImport = useIsbnImport(groupId);
  const {newCount, ownedCount, untitledCount, pendingCount} = countIsbnOutcomes(
    entries,
    matches.data,
  );
  const importCount = newCount + (skipDuplicates ? 0 : ownedCount);

  if (!batch.entries) {
    return <LoadingIndicator />;
  }

  if (isbnImport.isPending || isbnImport.data) {
    return (
      <PageContainer centered>
        {isbnImport.data ? (
          <ImportOutcome
            groupId={groupId}
            result={isbnImport.data}
            continueTitle={t(
              entries.length > 0
                ? 'imports.isbns.finishBatch'
                : 'imports.isbns.addMore',
            )}
            onContinue={isbnImport.reset}
          />
        ) : (
          <ImportProgress message={t('imports.importing')} />
        )}
      </PageContainer>
    );
  }

  const footer = entries.length > 0 && (
    <>
      <InlineError error={isbnImport.error} />
      <Button
        title={
          importCount > 0
            ? t('imports.isbns.confirm', {count: importCount})
            : t('imports.confirm')
        }
        disabled={!isOnline || importCount === 0 || pendingCount > 0}
        loading={pendingCount > 0 && matches.isFetching}
        onPress={() => isbnImport.mutate({entries, skipDuplicates})}
      />
    </>
  );

  return (
    <PageContainer footer={footer}>
      <IsbnInputCard
        batch={batch}
        matchesByIsbn={matches.data}
        pastedText={pastedText}
        onChangePastedText={setPastedText}
      />
      {entries.length === 0 ? (
        <Callout message={t('imports.isbns.empty')} />
      ) : (
        <>
          <ImportCounts
            counts={[
              {
                label: t('imports.isbns.newTitles'),
                count: newCount,
                color: 'success',
              },
              {
                label: t('imports.isbns.owned'),
                count: ownedCount,
                color: 'primary',
              },
              {
                label: t('imports.isbns.untitled'),
                count: untitledCount,
                color: 'error',
              },
            ]}
          />
          {isOnline ? (
            <InlineError error={matches.error} onRetry={matches.refetch} />
          ) : (
            <Callout
              tone="warning"
              icon="cloud-off"
              message={t('imports.isbns.offline')}
            />
          )}
          {ownedCount > 0 && (
            <Callout
              tone="warning"
              message={t('imports.isbns.duplicates', {count: ownedCount})}>
              <SwitchField
                label={t('imports.isbns.skipDuplicates')}
                value={skipDuplicates}
                onChange={setSkipDuplicates}
              />
            </Callout>
          )}
          <IsbnBatchList batch={batch} matchesByIsbn={matches.data} />
        </>
      )}
    </PageContainer>
  );
}
