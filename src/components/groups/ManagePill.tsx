import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGroupLoanSummary} from '../../hooks/useGroupLoans';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {Pill} from '../common/Pill';

export function ManagePill({groupId}: {groupId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {overdueCount = 0, toConfirmCount = 0} =
    useGroupLoanSummary(groupId).data ?? {};
  const taskCount = overdueCount + toConfirmCount;
  return (
    <Pill
      icon="tune"
      title={t('groups.titles.Manage')}
      label={
        taskCount > 0
          ? t('groups.manage.pillWithCount', {taskCount})
          : undefined
      }
      count={taskCount}
      urgent={overdueCount > 0}
      onPress={() => navigation.navigate('Manage', {groupId})}
    />
  );
}
