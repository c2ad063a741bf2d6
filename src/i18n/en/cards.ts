export const cards = {
  titles: {
    JoinGroup: 'Join a group',
    Members: 'Members and cards',
    Invitations: 'Invitations',
    PrintLabels: 'Print labels',
    PrintCards: 'Print cards',
  },
  errors: {},
  fieldErrors: {},
};
