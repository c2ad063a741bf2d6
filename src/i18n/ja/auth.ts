import type {auth as en} from '../en/auth';

export const auth: typeof en = {
  titles: {
    SignIn: 'ログイン',
    ServerAddress: 'サーバーのアドレス',
  },
  errors: {},
  fieldErrors: {},
};
