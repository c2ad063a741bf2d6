import type {
  IsbnEntry,
  IsbnImportInput,
  IsbnImportResult,
  IsbnMatch,
} from '@lendcrate/domain';
import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {importIsbns} from '../services/importsApi';
import {readStoredValue, writeStoredValue} from '../services/storage';
import {useApiMutation, type ApiMutation} from './useApiMutation';
import {itemsQueryKey} from './useItems';

export interface IsbnBatch {
  /** In the order added; undefined until the stored batch is read. */
  entries: IsbnEntry[] | undefined;
  /** Includes changes that have not been rendered, as when one camera frame holds several barcodes. */
  getLatestEntries(): IsbnEntry[];
  saveEntries(entries: IsbnEntry[]): void;
}

/** The books that are waiting to be imported. They are kept on the device until sign-out. */
export function useIsbnBatch(groupId: string): IsbnBatch {
  const queryClient = useQueryClient();
  const storageKey = `session.isbnBatch.${groupId}` as const;
  const {data: entries} = useQuery({
    queryKey: [storageKey],
    queryFn: async () => (await readStoredValue<IsbnEntry[]>(storageKey)) ?? [],
    staleTime: 'static',
    gcTime: 0,
    meta: {persist: false},
  });
  return {
    entries,
    getLatestEntries: () => queryClient.getQueryData([storageKey]) ?? [],
    saveEntries(nextEntries) {
      queryClient.setQueryData([storageKey], nextEntries);
      void writeStoredValue(storageKey, nextEntries);
    },
  };
}

function indexMatches({matches}: IsbnImportResult): Map<string, IsbnMatch> {
  return new Map(matches.map(match => [match.isbn, match]));
}

/** Titles and owned copies by ISBN. Earlier matches stay as placeholder data while new ISBNs load. */
export function useIsbnMatches(
  groupId: string,
  isbns: string[],
): UseQueryResult<Map<string, IsbnMatch>> {
  return useQuery({
    queryKey: [...itemsQueryKey, 'isbnMatches', groupId, isbns],
    queryFn: ({signal}) =>
      importIsbns(
        {groupId, dryRun: true, signal},
        {entries: isbns.map(isbn => ({isbn, copyCount: 1}))},
      ),
    select: indexMatches,
    enabled: isbns.length > 0,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: {persist: false},
  });
}

/** Afterwards the batch holds only the entries that had a row error. */
export function useIsbnImport(
  groupId: string,
): ApiMutation<IsbnImportResult, IsbnImportInput> {
  const {saveEntries} = useIsbnBatch(groupId);
  return useApiMutation({
    mutationFn: input => importIsbns({groupId, dryRun: false}, input),
    invalidates: [itemsQueryKey],
    onSuccess: ({rowErrors}, {entries}) =>
      saveEntries(
        rowErrors.flatMap(({rowNumber}) => entries[rowNumber - 1] ?? []),
      ),
  });
}
