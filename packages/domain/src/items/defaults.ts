import type {ItemSettings} from './schemas';

/** The settings of an item that was created with a name alone. */
export const DEFAULT_ITEM_SETTINGS: Omit<ItemSettings, 'name'> = {
  description: '',
  hashtags: [],
  isbn: null,
  author: null,
  publisher: null,
  maxDays: 14,
  graceBefore: 0,
  graceAfter: 0,
  stock: 1,
  hourly: false,
  allowNonMembers: false,
  price: null,
  userReturn: null,
};
