import type {Item} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useArchiveItem} from '../../../hooks/useItemMutations';
import {Button} from '../../common/Button';
import {useConfirm} from '../../common/ConfirmProvider';
import {useToast} from '../../common/ToastProvider';

export function ArchiveItemButton({
  item,
  onArchived,
}: {
  item: Item;
  onArchived: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const showToast = useToast();
  const archiveItem = useArchiveItem();

  async function handleArchive(): Promise<void> {
    const isArchived = await confirm({
      title: t('items.archive.confirmTitle', {name: item.name}),
      message: t('items.archive.confirmMessage'),
      confirmLabel: t('items.archive.confirm'),
      destructive: true,
      onConfirm: () => archiveItem.mutateAsync(item.id),
    });
    if (isArchived) {
      showToast(t('items.archive.archived'));
      onArchived();
    }
  }

  return (
    <Button
      variant="text"
      destructive
      icon="archive"
      title={t('items.archive.action')}
      disabled={!isOnline}
      onPress={handleArchive}
    />
  );
}
