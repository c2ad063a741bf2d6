import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGroupLoanSummary} from '../../hooks/useGroupLoans';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {Card} from '../common/Card';
import {CountBadge} from '../common/CountBadge';
import {SettingsRow} from '../common/SettingsRow';

const TASKS = [
  {tab: 'overdue', icon: 'assignment-late'},
  {tab: 'toConfirm', icon: 'assignment-turned-in'},
] as const;

/** Renders nothing unless a loan is overdue or a return is unconfirmed. */
export function AdminTasksCard({
  groupId,
}: {
  groupId: string;
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const summary = useGroupLoanSummary(groupId).data;
  const tasks = TASKS.map(task => ({
    ...task,
    count: summary?.[`${task.tab}Count`] ?? 0,
  })).filter(({count}) => count > 0);
  if (tasks.length === 0) {
    return null;
  }
  return (
    <Card title={t('groups.manage.tasks.title')}>
      {tasks.map(({tab, icon, count}) => (
        <SettingsRow
          key={tab}
          icon={icon}
          title={t(`groups.manage.tasks.${tab}`)}
          trailing={<CountBadge count={count} urgent={tab === 'overdue'} />}
          onPress={() => navigation.navigate('GroupLoans', {groupId, tab})}
        />
      ))}
    </Card>
  );
}
