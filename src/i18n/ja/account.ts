import type {account as en} from '../en/account';

export const account: typeof en = {
  titles: {Account: 'アカウント'},
  changeName: '名前を変更',
  settings: '設定',
  appearance: '外観',
  appearances: {system: '自動', light: 'ライト', dark: 'ダーク'},
  language: '言語',
  leave: {
    action: '退出',
    label: '{{name}}から退出',
    title: '「{{name}}」から退出しますか？',
    message:
      '受け取り前の予約はキャンセルされます。再び参加するには新しい招待が必要です。',
    confirm: 'グループから退出',
  },
  signOut: 'ログアウト',
  delete: {
    action: 'アカウントを削除',
    title: 'アカウントを削除しますか？',
    message:
      'すべてのグループから退出し、名前、メールアドレス、コメント、レビューが消去されます。貸出、メッセージ、支払いの記録は匿名で残ります。この操作は取り消せません。',
  },
};
