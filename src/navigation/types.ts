import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** Prefills a reservation form. */
export interface DraftParams {
  startDate?: string;
  endDate?: string;
  startTime?: string;
  endTime?: string;
  qty?: number;
}

export type RootStackParamList = {
  Home: {groupId?: string} | undefined;
  SignIn: undefined;
  ServerAddress: undefined;
  GroupPicker: undefined;
  CreateGroup: undefined;
  Manage: {groupId: string};
  GroupSettings: {groupId: string};
  Account: undefined;
  ItemDetail: {itemId: string; groupId?: string; qrCode?: string};
  ItemEditor: {groupId: string; itemId?: string; isbn?: string};
  Folders: {groupId: string};
  ArchivedItems: {groupId: string};
  Reserve: DraftParams & {itemId: string; groupId?: string; qrCode?: string};
  ReserveMany: DraftParams & {
    groupId: string;
    itemId?: string;
    repeatReservationId?: string;
  };
  MyLoans: {tab?: string} | undefined;
  Reservation: {reservationId: string};
  Extend: {reservationId: string};
  ReturnCondition: {reservationId: string};
  GroupLoans: {
    groupId: string;
    tab?: string;
    borrowerId?: string;
    itemId?: string;
  };
  LendToMember: {groupId: string};
  ScanReturns: {groupId: string};
  Notices: {groupId: string};
  NoticeEditor: {groupId: string; noticeId?: string};
  Support: undefined;
  Messages: {reservationId: string};
  Scan: {groupId?: string} | undefined;
  ItemCode: {qrCode: string};
  CardSignIn: {token?: string} | undefined;
  JoinGroup: {token?: string} | undefined;
  Members: {groupId: string};
  Invitations: {groupId: string};
  PrintLabels: {groupId: string; itemId?: string; folderId?: string};
  PrintCards: {groupId: string; membershipIds?: string};
  ImportExport: {groupId: string};
  IsbnImport: {groupId: string};
  CardImport: {groupId: string};
  Pay: {reservationId: string; checkout?: 'completed' | 'cancelled'};
  Payments: {groupId: string};
  Notifications: undefined;
  Unsubscribe: {token: string};
  UsageReport: {groupId: string};
  AuditLog: {groupId: string};
};

export type RouteName = keyof RootStackParamList;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}

/** A destination that is not on the stack yet. */
export interface RouteTarget {
  name: RouteName;
  params?: object;
}
