export const account = {
  titles: {Account: 'Account'},
  changeName: 'Change name',
  settings: 'Settings',
  appearance: 'Appearance',
  appearances: {system: 'System', light: 'Light', dark: 'Dark'},
  language: 'Language',
  leave: {
    action: 'Leave',
    label: 'Leave {{name}}',
    title: 'Leave “{{name}}”?',
    message:
      'Reservations that you haven’t picked up are cancelled. You’ll need a new invitation to come back.',
    confirm: 'Leave group',
  },
  signOut: 'Sign out',
  delete: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'You leave all your groups, and your name, email address, comments and reviews are erased. Loan records, their messages and payments stay, without your name. This can’t be undone.',
  },
};
