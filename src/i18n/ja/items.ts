import type {items as en} from '../en/items';

export const items: typeof en = {
  titles: {
    ItemDetail: 'アイテム',
    ItemEditor: 'アイテムの編集',
    Folders: 'フォルダ',
    ArchivedItems: 'アーカイブ済みアイテム',
  },
  errors: {},
  fieldErrors: {},
};
