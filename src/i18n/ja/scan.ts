import type {scan as en} from '../en/scan';

export const scan: typeof en = {
  titles: {
    Scan: 'スキャン',
    ItemCode: 'アイテム',
    CardSignIn: '会員カード',
  },
  errors: {},
  fieldErrors: {},
};
