import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFolders} from '../../../hooks/useFolders';
import {QueryState} from '../../common/QueryState';
import {SelectField} from '../../common/SelectField';
import {buildFolderOptions} from './folderOptions';

interface FolderFieldProps {
  groupId: string;
  value: string | null;
  onChange: (folderId: string | null) => void;
  error?: string;
  disabled?: boolean;
}

export function FolderField({
  groupId,
  ...fieldProps
}: FolderFieldProps): ReactElement {
  const {t} = useTranslation();
  const query = useFolders(groupId);
  return (
    <QueryState query={query} compact>
      {folders => (
        <SelectField
          {...fieldProps}
          label={t('items.fields.folder')}
          icon="folder"
          options={buildFolderOptions(folders, t('items.folders.none'))}
        />
      )}
    </QueryState>
  );
}
