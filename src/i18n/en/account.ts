export const account = {
  titles: {
    Account: 'Account',
  },
  errors: {},
  fieldErrors: {},
};
