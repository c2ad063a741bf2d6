import type {Group, Item} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {
  useSetItemFolder,
  useUnshareItem,
} from '../../../hooks/useItemMutations';
import {openHome} from '../../../navigation/navigationRef';
import {Button} from '../../common/Button';
import {Card} from '../../common/Card';
import {useConfirm} from '../../common/ConfirmProvider';
import {InlineError} from '../../common/InlineError';
import {Text} from '../../common/Text';
import {FolderField} from '../folders/FolderField';

/** For an admin of a group that lists the item but does not own it. */
export function SharedItemCard({
  item,
  group,
}: {
  item: Item;
  group: Group;
}): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const setItemFolder = useSetItemFolder(item.id, group.id);
  const unshareItem = useUnshareItem(item.id, group.id);

  async function handleUnshare(): Promise<void> {
    const isRemoved = await confirm({
      title: t('items.sharing.removeTitle', {groupName: group.name}),
      message: t('items.sharing.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
      onConfirm: () => unshareItem.mutateAsync(),
    });
    if (isRemoved) {
      openHome(group.id);
    }
  }

  return (
    <Card title={t('items.sharing.title', {groupName: group.name})}>
      {!item.canEdit && (
        <Text color="secondaryText">{t('items.sharing.explanation')}</Text>
      )}
      <FolderField
        groupId={group.id}
        value={item.groups.find(({id}) => id === group.id)?.folderId ?? null}
        disabled={!isOnline || setItemFolder.isPending}
        onChange={folderId => setItemFolder.mutate(folderId)}
      />
      <InlineError error={setItemFolder.error} />
      <Button
        variant="text"
        destructive
        title={t('items.sharing.remove')}
        disabled={!isOnline}
        onPress={handleUnshare}
      />
    </Card>
  );
}
