import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {routes} from '../../navigation/routes';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {SettingsRow} from '../common/SettingsRow';

const iconsByRouteName = {
  GroupLoans: 'assignment',
  LendToMember: 'outbox',
  ScanReturns: 'move-to-inbox',
  ImportExport: 'import-export',
  IsbnImport: 'menu-book',
  PrintLabels: 'print',
  Folders: 'folder',
  ArchivedItems: 'inventory-2',
  Members: 'badge',
  Invitations: 'person-add',
  Notices: 'campaign',
  UsageReport: 'bar-chart',
  Payments: 'payments',
  AuditLog: 'history',
  GroupSettings: 'settings',
} as const;

type AdminRouteName = keyof typeof iconsByRouteName;

interface AdminLinkRowProps {
  routeName: AdminRouteName;
  groupId: string;
}

export function AdminLinkRow({
  routeName,
  groupId,
}: AdminLinkRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <SettingsRow
      icon={iconsByRouteName[routeName]}
      title={t(routes[routeName].titleKey)}
      subtitle={t(`groups.manage.links.${routeName}`)}
      onPress={() => navigation.navigate(routeName, {groupId})}
    />
  );
}
