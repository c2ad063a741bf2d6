export const imports = {
  titles: {
    ImportExport: 'Import / Export',
    IsbnImport: 'ISBN import',
    CardImport: 'Issue cards from a file',
  },
  errors: {},
  fieldErrors: {},
};
