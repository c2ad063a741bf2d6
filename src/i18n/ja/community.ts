import type {community as en} from '../en/community';

export const community: typeof en = {
  titles: {
    Notices: 'お知らせ',
    NoticeEditor: 'お知らせの編集',
    Support: 'サポート',
    Messages: 'メッセージ',
  },
  errors: {},
  fieldErrors: {},
};
