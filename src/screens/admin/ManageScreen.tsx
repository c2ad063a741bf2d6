import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ProfileCard} from '../../components/app/ProfileCard';
import {Card} from '../../components/common/Card';
import {Columns} from '../../components/common/Columns';
import {PageContainer} from '../../components/common/PageContainer';
import {AdminLinkRow} from '../../components/groups/AdminLinkRow';
import {AdminTasksCard} from '../../components/groups/AdminTasksCard';
import {useGroup} from '../../hooks/useGroups';
import type {ScreenProps} from '../../navigation/types';
import {useIsWideLayout} from '../../theme';

const sections = [
  {name: 'lending', routeNames: ['GroupLoans', 'LendToMember', 'ScanReturns']},
  {name: 'people', routeNames: ['Members', 'Invitations', 'Notices']},
  {
    name: 'items',
    routeNames: [
      'ImportExport',
      'IsbnImport',
      'PrintLabels',
      'Folders',
      'ArchivedItems',
    ],
  },
  {
    name: 'group',
    routeNames: ['UsageReport', 'Payments', 'AuditLog', 'GroupSettings'],
  },
] as const;

export default function ManageScreen({
  route,
}: ScreenProps<'Manage'>): ReactElement {
  const {t} = useTranslation();
  const {groupId} = route.params;
  const group = useGroup(groupId);
  const isWideLayout = useIsWideLayout();
  const cards = sections.map(section => (
    <Card
      key={section.name}
      title={t(`groups.manage.sections.${section.name}`)}>
      {section.routeNames.map(routeName => (
        <AdminLinkRow key={routeName} routeName={routeName} groupId={groupId} />
      ))}
    </Card>
  ));
  return (
    <PageContainer wide={isWideLayout}>
      {group && (
        <ProfileCard
          name={group.name}
          detail={t('groups.manage.memberCount', {
            memberCount: group.memberCount,
            memberLimit: group.memberLimit,
          })}
        />
      )}
      <AdminTasksCard groupId={groupId} />
      <Columns left={cards.slice(0, 2)} right={cards.slice(2)} />
    </PageContainer>
  );
}
