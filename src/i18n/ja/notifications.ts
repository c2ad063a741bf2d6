import type {notifications as en} from '../en/notifications';

export const notifications: typeof en = {
  titles: {
    Notifications: '通知',
  },
  errors: {},
  fieldErrors: {},
};
