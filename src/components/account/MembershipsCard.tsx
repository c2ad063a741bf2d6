import type {Group} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGroups, useLeaveGroup} from '../../hooks/useGroups';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {useConfirm} from '../common/ConfirmProvider';
import {QueryState} from '../common/QueryState';
import {SettingsRow} from '../common/SettingsRow';

export function MembershipsCard(): ReactElement | null {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const groupsQuery = useGroups();
  const leaveGroup = useLeaveGroup();

  function handleLeave(group: Group): void {
    void confirm({
      title: t('account.leave.title', {name: group.name}),
      message: t('account.leave.message'),
      confirmLabel: t('account.leave.confirm'),
      destructive: true,
      onConfirm: () => leaveGroup.mutateAsync(group),
    });
  }

  function renderGroup(group: Group): ReactElement {
    return (
      <SettingsRow
        key={group.id}
        icon="groups"
        title={group.name}
        subtitle={t(`groups.roles.${group.role}`)}
        trailing={
          <Button
            variant="text"
            compact
            destructive
            title={t('account.leave.action')}
            label={t('account.leave.label', {name: group.name})}
            onPress={() => handleLeave(group)}
          />
        }
      />
    );
  }

  if (groupsQuery.data?.length === 0) {
    return null;
  }
  return (
    <Card title={t('groups.titles.GroupPicker')}>
      <QueryState query={groupsQuery} compact>
        {groups => groups.map(renderGroup)}
      </QueryState>
    </Card>
  );
}
