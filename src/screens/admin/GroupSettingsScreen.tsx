import type {Group} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/common/Card';
import {useConfirm} from '../../components/common/ConfirmProvider';
import {PageContainer} from '../../components/common/PageContainer';
import {SettingsRow} from '../../components/common/SettingsRow';
import {useToast} from '../../components/common/ToastProvider';
import {AdminLinkRow} from '../../components/groups/AdminLinkRow';
import {GroupSettingsForm} from '../../components/groups/GroupSettingsForm';
import {PayoutAccountCard} from '../../components/payments/PayoutAccountCard';
import {useDeleteGroup, useGroup} from '../../hooks/useGroups';
import {openHome} from '../../navigation/navigationRef';
import type {ScreenProps} from '../../navigation/types';

export default function GroupSettingsScreen({
  route,
}: ScreenProps<'GroupSettings'>): ReactElement | null {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const group = useGroup(route.params.groupId);
  const deleteGroup = useDeleteGroup();

  async function handleDelete(deletedGroup: Group): Promise<void> {
    const isDeleted = await confirm({
      title: t('groups.settings.deleteTitle', {name: deletedGroup.name}),
      message: t('groups.settings.deleteMessage'),
      confirmLabel: t('groups.settings.delete'),
      destructive: true,
      onConfirm: () => deleteGroup.mutateAsync(deletedGroup),
    });
    if (isDeleted) {
      showToast(t('groups.settings.deleted'));
      openHome();
    }
  }

  if (!group) {
    return null;
  }
  return (
    <PageContainer>
      <GroupSettingsForm
        group={group}
        isDeleting={deleteGroup.isPending || deleteGroup.isSuccess}
      />
      <Card>
        <AdminLinkRow routeName="Folders" groupId={group.id} />
      </Card>
      <PayoutAccountCard groupId={group.id} />
      <Card>
        <SettingsRow
          icon="delete-forever"
          title={t('groups.settings.delete')}
          destructive
          onPress={() => handleDelete(group)}
        />
      </Card>
    </PageContainer>
  );
}
