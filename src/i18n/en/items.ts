export const items = {
  titles: {
    ItemDetail: 'Item',
    ItemEditor: 'Item editor',
    Folders: 'Folders',
    ArchivedItems: 'Archived items',
  },
  errors: {},
  fieldErrors: {},
};
