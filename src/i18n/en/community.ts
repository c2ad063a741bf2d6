export const community = {
  titles: {
    Notices: 'Notices',
    NoticeEditor: 'Notice',
    Support: 'Support',
    Messages: 'Messages',
  },
  errors: {},
  fieldErrors: {},
};
