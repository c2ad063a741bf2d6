import type {ImportLayout} from '@lendcrate/domain';
import {
  skipToken,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {usePlatform} from '../context/PlatformContext';
import type {PickedFile} from '../platform/types';
import type {
  FileImportOptions,
  FileImportRequest,
} from '../services/importsApi';
import {ApiError} from '../utils/ApiError';
import {useApiMutation, type ApiMutation} from './useApiMutation';

interface FileSelection {
  id: string;
  file: PickedFile;
  options: FileImportOptions;
}

export interface FileImport<Result> {
  selection: FileSelection | null;
  /** Opens the document picker. */
  picking: ApiMutation<PickedFile | null>;
  changeOptions(changes: FileImportOptions): void;
  /** A dry run. While options change, it keeps the file's previous result as placeholder data. */
  preview: UseQueryResult<Result>;
  /** From the preview, or from a refusal that another sheet or mapping can resolve. */
  layout: ImportLayout | undefined;
  confirmation: ApiMutation<Result, FileImportOptions>;
  clearSelection(): void;
}

/** The state of choosing a file, previewing it under changing options and confirming it. */
export function useFileImport<Result extends {layout: ImportLayout}>(
  groupId: string,
  importFile: (request: FileImportRequest) => Promise<Result>,
  invalidates: readonly QueryKey[],
): FileImport<Result> {
  const {documentPicker} = usePlatform();
  const [selection, setSelection] = useState<FileSelection | null>(null);

  const preview = useQuery<Result>({
    queryKey: ['importPreview', selection?.id, selection?.options],
    queryFn: selection
      ? ({signal}) => importFile({...selection, groupId, dryRun: true, signal})
      : skipToken,
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[1] === selection?.id ? previousData : undefined,
    // Every fetch uploads the file, so none happens in the background.
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    gcTime: 0,
    meta: {persist: false},
  });

  const confirmation = useApiMutation({
    mutationFn(confirmOptions: FileImportOptions) {
      const {file, options} = selection as FileSelection;
      return importFile({
        groupId,
        file,
        options: {...options, ...confirmOptions},
        dryRun: false,
      });
    },
    invalidates,
  });

  function replaceSelection(nextSelection: FileSelection | null): void {
    confirmation.reset();
    setSelection(nextSelection);
  }

  const picking = useApiMutation({
    mutationFn: () => documentPicker.pickSpreadsheet(),
    onSuccess(file) {
      if (file) {
        replaceSelection({id: createUuid(), file, options: {}});
      }
    },
  });

  const refusedLayout =
    preview.error instanceof ApiError
      ? (preview.error.details?.layout as ImportLayout | undefined)
      : undefined;

  return {
    selection,
    picking,
    preview,
    confirmation,
    layout: refusedLayout ?? preview.data?.layout,
    changeOptions: changes =>
      replaceSelection(
        selection && {
          ...selection,
          options: {...selection.options, ...changes},
        },
      ),
    clearSelection: () => replaceSelection(null),
  };
}
