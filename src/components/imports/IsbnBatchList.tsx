import type {IsbnEntry, IsbnMatch} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {IsbnBatch} from '../../hooks/useIsbnBatch';
import {Button} from '../common/Button';
import {useConfirm} from '../common/ConfirmProvider';
import {IsbnBatchRow} from './IsbnBatchRow';
import {RowListCard} from './RowListCard';

interface IsbnBatchListProps {
  batch: IsbnBatch;
  matchesByIsbn: Map<string, IsbnMatch> | undefined;
}

/** Lists the newest entries first, with those that need a typed title in a card of their own. */
export function IsbnBatchList({
  batch,
  matchesByIsbn,
}: IsbnBatchListProps): ReactElement {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const entries = [...(batch.entries ?? [])].reverse();

  function isNotFound({isbn}: IsbnEntry): boolean {
    return matchesByIsbn?.get(isbn)?.name === null;
  }

  function changeEntry(isbn: string, changes: Partial<IsbnEntry> | null): void {
    const latestEntries = batch.getLatestEntries();
    batch.saveEntries(
      changes
        ? latestEntries.map(entry =>
            entry.isbn === isbn ? {...entry, ...changes} : entry,
          )
        : latestEntries.filter(entry => entry.isbn !== isbn),
    );
  }

  function confirmClear(): void {
    void confirm({
      title: t('imports.isbns.clearTitle'),
      message: t('imports.isbns.clearMessage'),
      confirmLabel: t('imports.isbns.clear'),
      destructive: true,
      onConfirm: () => batch.saveEntries([]),
    });
  }

  function renderEntry(entry: IsbnEntry): ReactElement {
    return (
      <IsbnBatchRow
        key={entry.isbn}
        entry={entry}
        match={matchesByIsbn?.get(entry.isbn)}
        onChange={changes => changeEntry(entry.isbn, changes)}
      />
    );
  }

  return (
    <>
      <RowListCard
        title={t('imports.isbns.notFoundTitle')}
        rows={entries.filter(isNotFound)}
        renderRow={renderEntry}
      />
      <RowListCard
        title={t('imports.isbns.batchTitle')}
        rows={entries.filter(entry => !isNotFound(entry))}
        renderRow={renderEntry}
      />
      <Button
        variant="text"
        destructive
        title={t('imports.isbns.clear')}
        onPress={confirmClear}
      />
    </>
  );
}
