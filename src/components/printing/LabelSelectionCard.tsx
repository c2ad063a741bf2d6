import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFolders} from '../../hooks/useFolders';
import {toggleValue} from '../../utils/toggleValue';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Dialog} from '../common/Dialog';
import {QueryState} from '../common/QueryState';
import {SegmentedControl} from '../common/SegmentedControl';
import {SelectField} from '../common/SelectField';
import {Text} from '../common/Text';
import {ItemPicker} from '../items/ItemPicker';
import {LABEL_SCOPES, type LabelSelection} from './labelSelection';

interface LabelSelectionCardProps {
  groupId: string;
  selection: LabelSelection;
  onChange: (selection: LabelSelection) => void;
}

export function LabelSelectionCard({
  groupId,
  selection,
  onChange,
}: LabelSelectionCardProps): ReactElement {
  const {t} = useTranslation();
  const foldersQuery = useFolders(groupId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedCountText = t('cards.print.selectedCount', {
    count: selection.itemIds.length,
  });
  const closePicker = (): void => setIsPickerOpen(false);

  return (
    <Card title={t('cards.print.scope')}>
      <SegmentedControl
        label={t('cards.print.scope')}
        options={LABEL_SCOPES.map(value => ({
          value,
          label: t(`cards.print.scopes.${value}`),
        }))}
        value={selection.scope}
        onChange={scope => onChange({...selection, scope})}
      />
      {selection.scope === 'all' && (
        <Text color="secondaryText">{t('cards.print.allItemsHint')}</Text>
      )}
      {selection.scope === 'folder' && (
        <QueryState query={foldersQuery} compact>
          {folders => (
            <SelectField
              label={t('cards.print.folder')}
              hint={t(
                folders.length > 0
                  ? 'cards.print.folderHint'
                  : 'cards.print.noFolders',
              )}
              icon="folder"
              disabled={folders.length === 0}
              options={folders.map(({id, path}) => ({value: id, label: path}))}
              value={selection.folderId}
              onChange={folderId => onChange({...selection, folderId})}
            />
          )}
        </QueryState>
      )}
      {selection.scope === 'selection' && (
        <>
          <Text color="secondaryText">{selectedCountText}</Text>
          <Button
            title={t('cards.print.chooseItems')}
            icon="checklist"
            variant="outlined"
            onPress={() => setIsPickerOpen(true)}
          />
        </>
      )}
      <Dialog
        visible={isPickerOpen}
        title={t('cards.print.chooseItems')}
        scrollable={false}
        onClose={closePicker}
        footer={
          <Button
            title={`${t('common.done')} · ${selectedCountText}`}
            onPress={closePicker}
          />
        }>
        <ItemPicker
          groupId={groupId}
          selectedIds={selection.itemIds}
          onSelect={item =>
            onChange({
              ...selection,
              itemIds: toggleValue(selection.itemIds, item.id),
            })
          }
        />
      </Dialog>
    </Card>
  );
}
