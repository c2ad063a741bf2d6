import type {ParseKeys} from 'i18next';
import type {ComponentType} from 'react';
import type {RouteName, ScreenProps} from './types';

/** `account` excludes card sessions; `admin` requires that role in params.groupId. */
type RouteAccess = 'public' | 'signedOut' | 'signedIn' | 'account' | 'admin';

interface RouteDefinition<Name extends RouteName> {
  /** Relative to /app/ in a browser and to lendcrate:// on a phone. */
  path: string;
  titleKey: ParseKeys;
  access: RouteAccess;
  isHeaderless?: boolean;
  loadScreen: () => Promise<{default: ComponentType<ScreenProps<Name>>}>;
}

export const routes: {[Name in RouteName]: RouteDefinition<Name>} = {
  Home: {
    path: 'groups/:groupId?',
    titleKey: 'groups.titles.Home',
    isHeaderless: true,
    access: 'signedIn',
    loadScreen: () => import('../screens/groups/HomeScreen'),
  },
  SignIn: {
    path: 'sign-in',
    titleKey: 'auth.titles.SignIn',
    isHeaderless: true,
    access: 'signedOut',
    loadScreen: () => import('../screens/auth/SignInScreen'),
  },
  ServerAddress: {
    path: 'server',
    titleKey: 'auth.titles.ServerAddress',
    access: 'public',
    loadScreen: () => import('../screens/auth/ServerAddressScreen'),
  },
  GroupPicker: {
    path: 'my-groups',
    titleKey: 'groups.titles.GroupPicker',
    isHeaderless: true,
    access: 'signedIn',
    loadScreen: () => import('../screens/groups/GroupPickerScreen'),
  },
  CreateGroup: {
    path: 'new-group',
    titleKey: 'groups.titles.CreateGroup',
    access: 'account',
    loadScreen: () => import('../screens/groups/CreateGroupScreen'),
  },
  Manage: {
    path: 'groups/:groupId/manage',
    titleKey: 'groups.titles.Manage',
    access: 'admin',
    loadScreen: () => import('../screens/admin/ManageScreen'),
  },
  GroupSettings: {
    path: 'groups/:groupId/settings',
    titleKey: 'groups.titles.GroupSettings',
    access: 'admin',
    loadScreen: () => import('../screens/admin/GroupSettingsScreen'),
  },
  Account: {
    path: 'account',
    titleKey: 'account.titles.Account',
    access: 'signedIn',
    loadScreen: () => import('../screens/account/AccountScreen'),
  },
  ItemDetail: {
    path: 'items/:itemId',
    titleKey: 'items.titles.ItemDetail',
    access: 'signedIn',
    loadScreen: () => import('../screens/items/ItemDetailScreen'),
  },
  ItemEditor: {
    path: 'groups/:groupId/item-editor/:itemId?',
    titleKey: 'items.titles.ItemEditor',
    access: 'admin',
    loadScreen: () => import('../screens/items/ItemEditorScreen'),
  },
  Folders: {
    path: 'groups/:groupId/folders',
    titleKey: 'items.titles.Folders',
    access: 'admin',
    loadScreen: () => import('../screens/admin/FoldersScreen'),
  },
  ArchivedItems: {
    path: 'groups/:groupId/archive',
    titleKey: 'items.titles.ArchivedItems',
    access: 'admin',
    loadScreen: () => import('../screens/admin/ArchivedItemsScreen'),
  },
  Reserve: {
    path: 'items/:itemId/reserve',
    titleKey: 'loans.titles.Reserve',
    access: 'signedIn',
    loadScreen: () => import('../screens/loans/ReserveScreen'),
  },
  ReserveMany: {
    path: 'groups/:groupId/reserve',
    titleKey: 'loans.titles.ReserveMany',
    access: 'signedIn',
    loadScreen: () => import('../screens/loans/ReserveManyScreen'),
  },
  MyLoans: {
    path: 'loans',
    titleKey: 'loans.titles.MyLoans',
    access: 'signedIn',
    loadScreen: () => import('../screens/loans/MyLoansScreen'),
  },
  Reservation: {
    path: 'reservations/:reservationId',
    titleKey: 'loans.titles.Reservation',
    access: 'signedIn',
    loadScreen: () => import('../screens/loans/ReservationScreen'),
  },
  Extend: {
    path: 'reservations/:reservationId/extend',
    titleKey: 'loans.titles.Extend',
    access: 'signedIn',
    loadScreen: () => import('../screens/loans/ExtendScreen'),
  },
  ReturnCondition: {
    path: 'reservations/:reservationId/condition',
    titleKey: 'loans.titles.ReturnCondition',
    access: 'signedIn',
    loadScreen: () => import('../screens/loans/ReturnConditionScreen'),
  },
  GroupLoans: {
    path: 'groups/:groupId/loans',
    titleKey: 'loans.titles.GroupLoans',
    access: 'admin',
    loadScreen: () => import('../screens/admin/GroupLoansScreen'),
  },
  LendToMember: {
    path: 'groups/:groupId/lend',
    titleKey: 'loans.titles.LendToMember',
    access: 'admin',
    loadScreen: () => import('../screens/admin/LendToMemberScreen'),
  },
  ScanReturns: {
    path: 'groups/:groupId/returns',
    titleKey: 'loans.titles.ScanReturns',
    access: 'admin',
    loadScreen: () => import('../screens/admin/ScanReturnsScreen'),
  },
  Notices: {
    path: 'groups/:groupId/notices',
    titleKey: 'community.titles.Notices',
    access: 'admin',
    loadScreen: () => import('../screens/admin/NoticesScreen'),
  },
  NoticeEditor: {
    path: 'groups/:groupId/notice-editor/:noticeId?',
    titleKey: 'community.titles.NoticeEditor',
    access: 'admin',
    loadScreen: () => import('../screens/admin/NoticeEditorScreen'),
  },
  Support: {
    path: 'support',
    titleKey: 'community.titles.Support',
    access: 'signedIn',
    loadScreen: () => import('../screens/account/SupportScreen'),
  },
  Messages: {
    path: 'reservations/:reservationId/messages',
    titleKey: 'community.titles.Messages',
    access: 'signedIn',
    loadScreen: () => import('../screens/loans/MessagesScreen'),
  },
  Scan: {
    path: 'scan',
    titleKey: 'scan.titles.Scan',
    access: 'public',
    loadScreen: () => import('../screens/scan/ScanScreen'),
  },
  ItemCode: {
    path: 'i/:qrCode',
    titleKey: 'scan.titles.ItemCode',
    access: 'signedIn',
    loadScreen: () => import('../screens/scan/ItemCodeScreen'),
  },
  CardSignIn: {
    path: 'card',
    titleKey: 'scan.titles.CardSignIn',
    access: 'public',
    loadScreen: () => import('../screens/scan/CardSignInScreen'),
  },
  JoinGroup: {
    path: 'join',
    titleKey: 'cards.titles.JoinGroup',
    access: 'signedIn',
    loadScreen: () => import('../screens/groups/JoinGroupScreen'),
  },
  Members: {
    path: 'groups/:groupId/members',
    titleKey: 'cards.titles.Members',
    access: 'admin',
    loadScreen: () => import('../screens/admin/MembersScreen'),
  },
  Invitations: {
    path: 'groups/:groupId/invitations',
    titleKey: 'cards.titles.Invitations',
    access: 'admin',
    loadScreen: () => import('../screens/admin/InvitationsScreen'),
  },
  PrintLabels: {
    path: 'groups/:groupId/print-labels',
    titleKey: 'cards.titles.PrintLabels',
    access: 'admin',
    loadScreen: () => import('../screens/admin/PrintLabelsScreen'),
  },
  PrintCards: {
    path: 'groups/:groupId/print-cards',
    titleKey: 'cards.titles.PrintCards',
    access: 'admin',
    loadScreen: () => import('../screens/admin/PrintCardsScreen'),
  },
  ImportExport: {
    path: 'groups/:groupId/import',
    titleKey: 'imports.titles.ImportExport',
    access: 'admin',
    loadScreen: () => import('../screens/admin/ImportExportScreen'),
  },
  IsbnImport: {
    path: 'groups/:groupId/import-isbns',
    titleKey: 'imports.titles.IsbnImport',
    access: 'admin',
    loadScreen: () => import('../screens/admin/IsbnImportScreen'),
  },
  CardImport: {
    path: 'groups/:groupId/import-cards',
    titleKey: 'imports.titles.CardImport',
    access: 'admin',
    loadScreen: () => import('../screens/admin/CardImportScreen'),
  },
  Pay: {
    path: 'reservations/:reservationId/pay',
    titleKey: 'payments.titles.Pay',
    access: 'signedIn',
    loadScreen: () => import('../screens/loans/PayScreen'),
  },
  Payments: {
    path: 'groups/:groupId/payments',
    titleKey: 'payments.titles.Payments',
    access: 'admin',
    loadScreen: () => import('../screens/admin/PaymentsScreen'),
  },
  Notifications: {
    path: 'notifications',
    titleKey: 'notifications.titles.Notifications',
    access: 'signedIn',
    loadScreen: () => import('../screens/account/NotificationsScreen'),
  },
  Unsubscribe: {
    path: 'unsubscribe',
    titleKey: 'notifications.titles.Notifications',
    access: 'public',
    loadScreen: () => import('../screens/account/UnsubscribeScreen'),
  },
  UsageReport: {
    path: 'groups/:groupId/report',
    titleKey: 'reports.titles.UsageReport',
    access: 'admin',
    loadScreen: () => import('../screens/admin/UsageReportScreen'),
  },
  AuditLog: {
    path: 'groups/:groupId/audit-log',
    titleKey: 'reports.titles.AuditLog',
    access: 'admin',
    loadScreen: () => import('../screens/admin/AuditLogScreen'),
  },
};

export const routeNames = Object.keys(routes) as RouteName[];
