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
import {CSV_MIME_TYPE, useCsvDownload} from './useCsvDownload';
import {useFileImport, type FileImport} from './useFileImport';
import {groupsQueryKey} from './useGroups';
import {itemsQueryKey} from './useItems';
import {membersQueryKey} from './useMembers';

export function useItemImport(groupId: string): FileImport<ItemImportResult> {
  return useFileImport(groupId, importItemFile, [itemsQueryKey]);
}

export function useCardImport(groupId: string): FileImport<CardImportResult> {
  return useFileImport(groupId, importCardFile, [
    membersQueryKey,
    groupsQueryKey,
  ]);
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
