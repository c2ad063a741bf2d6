import type {LabelSheetRequest} from '@lendcrate/domain';

export const LABEL_SCOPES = ['all', 'folder', 'selection'] as const;

/** Holds the choice of every scope, so switching scopes loses nothing. */
export interface LabelSelection {
  scope: (typeof LABEL_SCOPES)[number];
  folderId: string | undefined;
  itemIds: string[];
}

/** Returns null while nothing is chosen in the current scope. */
export function convertLabelSelection({
  scope,
  folderId,
  itemIds,
}: LabelSelection): Pick<LabelSheetRequest, 'folderId' | 'itemIds'> | null {
  switch (scope) {
    case 'all':
      return {};
    case 'folder':
      return folderId ? {folderId} : null;
    case 'selection':
      return itemIds.length > 0 ? {itemIds} : null;
  }
}
