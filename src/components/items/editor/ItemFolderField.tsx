import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layoutStyles, spacing} from '../../../theme';
import {IconButton} from '../../common/IconButton';
import {FolderDialog} from '../folders/FolderDialog';
import {FolderField} from '../folders/FolderField';
import type {ItemFormControl} from './itemFormSchema';

export function ItemFolderField({
  control,
  groupId,
}: {
  control: ItemFormControl;
  groupId: string;
}): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'folderId'});
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <View style={styles.row}>
      <View style={layoutStyles.fill}>
        <FolderField
          groupId={groupId}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
      </View>
      <IconButton
        icon="create-new-folder"
        label={t('items.folders.create')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <FolderDialog
          groupId={groupId}
          onSaved={folder => field.onChange(folder.id)}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs},
});
