export const notifications = {
  titles: {
    Notifications: 'Notifications',
  },
  errors: {},
  fieldErrors: {},
};
