import type {ItemSummary} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useErrorText} from '../../hooks/useErrorText';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useRestoreItem} from '../../hooks/useItemMutations';
import {Button} from '../common/Button';
import {useToast} from '../common/ToastProvider';

export function RestoreItemButton({item}: {item: ItemSummary}): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const getErrorText = useErrorText();
  const restoreItem = useRestoreItem();

  async function handleRestore(): Promise<void> {
    try {
      await restoreItem.mutateAsync(item.id);
      showToast(t('items.archive.restored'));
    } catch (error) {
      showToast(getErrorText(error), 'error');
    }
  }

  return (
    <Button
      variant="text"
      compact
      icon="unarchive"
      title={t('items.archive.restore')}
      loading={restoreItem.isPending}
      disabled={!isOnline}
      onPress={handleRestore}
    />
  );
}
