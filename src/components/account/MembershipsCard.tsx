import type {Group} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGroups} from '../../hooks/useGroups';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {QueryState} from '../common/QueryState';
import {SettingsRow} from '../common/SettingsRow';
import {useLeaveConfirmation} from '../groups/useLeaveConfirmation';

export function MembershipsCard(): ReactElement | null {
  const {t} = useTranslation();
  const groupsQuery = useGroups();
  const confirmLeaving = useLeaveConfirmation();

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
            onPress={() => confirmLeaving(group)}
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
