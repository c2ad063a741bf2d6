import {NOTIFICATION_TEXTS} from '@lendcrate/domain';
import type {notifications as en} from '../en/notifications';

export const notifications: typeof en = {
  titles: {Notifications: '通知'},
  kinds: NOTIFICATION_TEXTS.ja,
  unreadButton: '通知、未読{{unreadCount}}件',
  new: '新着',
  formerUser: '削除されたアカウント',
  emptyTitle: '新しい通知はありません',
  emptyMessage: 'リマインダー、メッセージ、貸出の変更がここに表示されます。',
  emailTitle: 'メールで受け取る通知',
  categories: {
    reminders: '受け取りと返却のリマインダー',
    messages: '新しいメッセージ',
    changes: '予約と空き待ちの変更',
    payments: '支払いと返金',
    newReservations: '管理するグループの新しい予約',
    adminTasks: '管理者の対応が必要な返却と貸出',
  },
  unsubscribe: {
    title: 'この種類のメールを停止しますか？',
    message: '通知は引き続きアプリで確認できます。',
    action: '配信を停止',
    doneTitle: '配信を停止しました',
    doneMessage:
      '「{{category}}」のメールをオフにしました。アカウント画面でオンに戻せます。',
  },
  errors: {},
  fieldErrors: {},
};
