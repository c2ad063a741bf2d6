import type {Folder} from '@lendcrate/domain';
import type {SelectOption} from '../../common/SelectDialog';

/** The first option, labelled nullLabel, has the value null. */
export function buildFolderOptions(
  folders: Folder[],
  nullLabel: string,
): SelectOption<string | null>[] {
  return [
    {value: null, label: nullLabel, icon: 'folder-open'},
    ...folders.map(({id, parentId, path}): SelectOption<string> => ({
      value: id,
      label: path,
      icon: parentId ? 'subdirectory-arrow-right' : 'folder',
    })),
  ];
}
