import {
  folderInputSchema,
  listSubtreeIds,
  type Folder,
} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useFolders, useSaveFolder} from '../../../hooks/useFolders';
import {useZodForm} from '../../../hooks/useZodForm';
import {Dialog} from '../../common/Dialog';
import {FormTextField} from '../../common/FormTextField';
import {SelectField} from '../../common/SelectField';
import {FormActions} from '../../forms/FormActions';
import {buildFolderOptions} from './folderOptions';

interface FolderDialogProps {
  groupId: string;
  /** The folder to rename or move; undefined creates one. */
  folder?: Folder;
  onSaved?: (folder: Folder) => void;
  onClose: () => void;
}

export function FolderDialog({
  groupId,
  folder,
  onSaved,
  onClose,
}: FolderDialogProps): ReactElement {
  const {t} = useTranslation();
  const {data: folders = []} = useFolders(groupId);
  const saveFolder = useSaveFolder(groupId, folder?.id);
  const folderForm = useZodForm({
    schema: folderInputSchema,
    // An error that appeared on blur would move the dialog's buttons during a press.
    mode: 'onSubmit',
    defaultValues: {
      name: folder?.name ?? '',
      parentId: folder?.parentId ?? null,
    },
    async onSubmit(input) {
      const savedFolder = await saveFolder.mutateAsync(input);
      onSaved?.(savedFolder);
      onClose();
    },
  });
  const {control, submit} = folderForm;
  const parent = useController({control, name: 'parentId'});
  const excludedIds = new Set(folder && listSubtreeIds(folders, folder.id));
  const parentFolders = folders.filter(({id}) => !excludedIds.has(id));

  return (
    <Dialog
      title={t(folder ? 'items.folders.editTitle' : 'items.folders.create')}
      onClose={onClose}
      footer={<FormActions form={folderForm} onCancel={onClose} />}>
      <FormTextField
        control={control}
        name="name"
        label={t('items.folders.name')}
        icon="folder"
        autoFocus
        onSubmitEditing={submit}
      />
      {parentFolders.length > 0 && (
        <SelectField
          label={t('items.folders.parent')}
          options={buildFolderOptions(
            parentFolders,
            t('items.folders.topLevel'),
          )}
          value={parent.field.value}
          onChange={parent.field.onChange}
          error={parent.fieldState.error?.message}
        />
      )}
    </Dialog>
  );
}
