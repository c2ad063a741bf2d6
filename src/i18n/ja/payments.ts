import type {payments as en} from '../en/payments';

export const payments: typeof en = {
  titles: {
    Pay: '支払い',
    Payments: '支払い履歴',
  },
  errors: {},
  fieldErrors: {},
};
