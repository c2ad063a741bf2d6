import {MAX_BATCH_ITEMS, type ItemSummary} from '@lendcrate/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useErrorText} from '../../hooks/useErrorText';
import {useScannedItemLookup} from '../../hooks/useScannedItemLookup';
import type {Tone} from '../../theme';
import {Button} from '../common/Button';
import {Callout} from '../common/Callout';
import {Dialog} from '../common/Dialog';
import {ItemPicker} from '../items/ItemPicker';
import {ScannerPanel} from '../scan/ScannerPanel';

export interface FreeItemDialogProps {
  source: 'fromList' | 'byScan';
  groupId: string;
  selectedIds: string[];
  /** Keeps the dialog open, for up to MAX_BATCH_ITEMS items. */
  multiple?: boolean;
  onSelect: (itemId: string) => void;
  /** Called when a selected row is pressed again. A repeated scan never deselects. */
  onDeselect?: (itemId: string) => void;
  onClose: () => void;
}

export function FreeItemDialog({
  source,
  groupId,
  selectedIds,
  multiple = false,
  onSelect,
  onDeselect,
  onClose,
}: FreeItemDialogProps): ReactElement {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const findScannedItem = useScannedItemLookup(groupId);
  const [result, setResult] = useState<{message: string; tone: Tone} | null>(
    null,
  );

  function showRefusal(message: string): false {
    setResult({tone: 'error', message});
    return false;
  }

  function selectItem({id, name: itemName, price}: ItemSummary): boolean {
    if (price) {
      return showRefusal(t('loans.chooser.hasFee', {itemName}));
    }
    if (selectedIds.length >= MAX_BATCH_ITEMS) {
      return showRefusal(
        t('loans.batch.itemLimit', {maxCount: MAX_BATCH_ITEMS}),
      );
    }
    onSelect(id);
    setResult(
      source === 'byScan'
        ? {tone: 'success', message: t('loans.chooser.selected', {itemName})}
        : null,
    );
    if (!multiple) {
      onClose();
    }
    return true;
  }

  async function handleCode(text: string): Promise<boolean> {
    try {
      const item = await findScannedItem(text);
      return item
        ? selectItem(item)
        : showRefusal(t('loans.chooser.notInGroup'));
    } catch (error) {
      return showRefusal(getErrorText(error));
    }
  }

  const resultCallout = result && <Callout {...result} />;
  return (
    <Dialog
      title={t(`loans.chooser.${source}`)}
      scrollable={source === 'byScan'}
      onClose={onClose}
      footer={
        multiple && <Button title={t('common.done')} onPress={onClose} />
      }>
      {source === 'byScan' ? (
        <ScannerPanel kind="all" onCode={handleCode}>
          {resultCallout}
        </ScannerPanel>
      ) : (
        <>
          <ItemPicker
            groupId={groupId}
            selectedIds={selectedIds}
            onSelect={item =>
              onDeselect && selectedIds.includes(item.id)
                ? onDeselect(item.id)
                : selectItem(item)
            }
          />
          {resultCallout}
        </>
      )}
    </Dialog>
  );
}
