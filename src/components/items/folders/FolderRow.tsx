import {splitFolderPath, type Folder} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDeleteFolder} from '../../../hooks/useFolders';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {spacing} from '../../../theme';
import {BorderedRow} from '../../common/BorderedRow';
import {useConfirm} from '../../common/ConfirmProvider';
import {IconButton} from '../../common/IconButton';

const MAX_INDENT_LEVEL = 3;

export function FolderRow({
  folder,
  onEdit,
}: {
  folder: Folder;
  onEdit: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const deleteFolder = useDeleteFolder();
  const {name} = folder;
  const ancestorNames = splitFolderPath(folder.path).slice(0, -1);
  const parentName = ancestorNames[ancestorNames.length - 1];

  function handleDelete(): void {
    void confirm({
      title: t('items.folders.deleteTitle', {name}),
      message: parentName
        ? t('items.folders.deleteNestedMessage', {parentName})
        : t('items.folders.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
      onConfirm: () => deleteFolder.mutateAsync(folder.id),
    });
  }

  return (
    <View
      style={{
        marginLeft:
          Math.min(ancestorNames.length, MAX_INDENT_LEVEL) * spacing.xl,
      }}>
      <BorderedRow
        icon="folder"
        title={name}
        subtitle={parentName && t('items.folders.inParent', {parentName})}
        subtitleLineCount={1}
        trailing={
          <>
            <IconButton
              icon="edit"
              label={t('items.folders.edit', {name})}
              disabled={!isOnline}
              onPress={onEdit}
            />
            <IconButton
              icon="delete"
              color="error"
              label={t('items.folders.delete', {name})}
              disabled={!isOnline}
              onPress={handleDelete}
            />
          </>
        }
      />
    </View>
  );
}
