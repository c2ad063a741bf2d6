export const payments = {
  titles: {
    Pay: 'Pay',
    Payments: 'Payments',
  },
  errors: {},
  fieldErrors: {},
};
