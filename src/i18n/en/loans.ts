export const loans = {
  titles: {
    Reserve: 'Reserve',
    ReserveMany: 'Reserve several items',
    MyLoans: 'My loans',
    Reservation: 'Reservation',
    Extend: 'Extend',
    ReturnCondition: 'Report a problem',
    GroupLoans: 'Group loans',
    LendToMember: 'Lend to a member',
    ScanReturns: 'Scan returns',
  },
  errors: {},
  fieldErrors: {},
};
