export const groups = {
  titles: {
    Home: 'Home',
    GroupPicker: 'Your groups',
    CreateGroup: 'Create group',
    Manage: 'Manage',
    GroupSettings: 'Group settings',
  },
  errors: {},
  fieldErrors: {},
};
