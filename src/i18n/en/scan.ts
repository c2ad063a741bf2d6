export const scan = {
  titles: {
    Scan: 'Scan',
    ItemCode: 'Item',
    CardSignIn: 'Membership card',
  },
  errors: {},
  fieldErrors: {},
};
