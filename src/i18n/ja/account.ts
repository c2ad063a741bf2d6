import type {account as en} from '../en/account';

export const account: typeof en = {
  titles: {
    Account: 'アカウント',
  },
  errors: {},
  fieldErrors: {},
};
