import type {imports as en} from '../en/imports';

export const imports: typeof en = {
  titles: {
    ImportExport: 'インポート／エクスポート',
    IsbnImport: 'ISBNインポート',
    CardImport: 'ファイルからカードを発行',
  },
  errors: {},
  fieldErrors: {},
};
