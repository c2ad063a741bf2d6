import type {CardImportResult, ItemImportResult} from '@lendcrate/domain';
import {usePlatform} from '../context/PlatformContext';
import {
  downloadItemExport,
  downloadTemplate,
  importCardFile,
  importItemFile,
  type TemplateResource,
} from '../services/importsApi';
import {useApiMutation, type ApiMutation} from './useApiMutation';
import {useFileImport, type FileImport} from './useFileImport';
import {groupsQueryKey} from './useGroups';
import {membersQueryKey} from './useMembers';

const CSV_MIME_TYPE = 'text/csv';

export function useItemImport(groupId: string): FileImport<ItemImportResult> {
  return useFileImport(groupId, importItemFile, [['items']]);
}

export function useCardImport(groupId: string): FileImport<CardImportResult> {
  return useFileImport(groupId, importCardFile, [
    membersQueryKey,
    groupsQueryKey,
  ]);
}

function useCsvDownload(
  fileName: string,
  download: () => Promise<Blob>,
): ApiMutation<void> {
  const {fileSharer} = usePlatform();
  return useApiMutation({
    mutationFn: () =>
      fileSharer.shareDownload({fileName, mimeType: CSV_MIME_TYPE, download}),
  });
}

export function useItemExport(groupId: string): ApiMutation<void> {
  return useCsvDownload('items.csv', () => downloadItemExport(groupId));
}

export function useTemplateDownload(
  resource: TemplateResource,
): ApiMutation<void> {
  return useCsvDownload(`${resource}-template.csv`, () =>
    downloadTemplate(resource),
  );
}

/** The variable is the CSV text. */
export function useSkippedRowsDownload(): ApiMutation<void, string> {
  const {fileSharer} = usePlatform();
  return useApiMutation({
    mutationFn: text =>
      fileSharer.shareText({
        fileName: 'skipped-rows.csv',
        mimeType: CSV_MIME_TYPE,
        text,
      }),
  });
}
