import type {loans as en} from '../en/loans';

export const loans: typeof en = {
  titles: {
    Reserve: '予約',
    ReserveMany: 'まとめて予約',
    MyLoans: 'マイ貸出',
    Reservation: '予約の詳細',
    Extend: '延長',
    ReturnCondition: '状態を報告',
    GroupLoans: 'グループの貸出',
    LendToMember: 'メンバーに貸し出す',
    ScanReturns: 'スキャンして返却',
  },
  errors: {},
  fieldErrors: {},
};
