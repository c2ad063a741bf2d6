import type {Locale} from '../common/locales';
import type {NotificationKind} from './kinds';

/** Used by the app's catalogue and by email. Each placeholder is a field of Notification. */
export const NOTIFICATION_TEXTS: Record<
  Locale,
  Record<NotificationKind, string>
> = {
  en: {
    pickup: 'Remember to pick up {{itemName}}',
    due: '{{itemName}} is due back soon',
    overdue: '{{itemName}} is overdue',
    message: '{{actorName}} wrote about {{itemName}}',
    cancelled: 'Your reservation of {{itemName}} was cancelled',
    conflict: '{{itemName}} may not be available for your dates',
    returnRejected: 'Your return of {{itemName}} wasn’t accepted',
    waitlist: '{{itemName}} is now free for your dates',
    paid: 'Your payment for {{itemName}} is confirmed',
    refunded: 'Your payment for {{itemName}} was refunded',
    refundFailed: 'The refund for {{itemName}} failed',
    payoutAccount: '{{actorName}} changed the payout account of {{groupName}}',
    reserved: '{{borrowerName}} reserved {{itemName}}',
    borrowed: '{{borrowerName}} borrowed {{itemName}}',
    returnToConfirm: 'Confirm that {{borrowerName}} returned {{itemName}}',
    cardOverdue: '{{borrowerName}} is late returning {{itemName}}',
    condition: '{{actorName}} reported the condition of {{itemName}}',
    refundDecision:
      'Decide whether to refund {{borrowerName}} for {{itemName}}',
  },
  ja: {
    pickup: '「{{itemName}}」の受け取りをお忘れなく',
    due: '「{{itemName}}」の返却期限が近づいています',
    overdue: '「{{itemName}}」の返却期限を過ぎています',
    message:
      '{{actorName}}さんから「{{itemName}}」についてメッセージがあります',
    cancelled: '「{{itemName}}」の予約がキャンセルされました',
    conflict: '予約した期間に「{{itemName}}」を借りられない可能性があります',
    returnRejected: '「{{itemName}}」の返却が差し戻されました',
    waitlist: 'ご希望の期間に「{{itemName}}」の空きが出ました',
    paid: '「{{itemName}}」の支払いが完了しました',
    refunded: '「{{itemName}}」の支払いが返金されました',
    refundFailed: '「{{itemName}}」の返金に失敗しました',
    payoutAccount:
      '{{actorName}}さんが「{{groupName}}」の入金口座を変更しました',
    reserved: '{{borrowerName}}さんが「{{itemName}}」を予約しました',
    borrowed: '{{borrowerName}}さんが「{{itemName}}」を借りました',
    returnToConfirm:
      '{{borrowerName}}さんの「{{itemName}}」の返却を確認してください',
    cardOverdue:
      '{{borrowerName}}さんの「{{itemName}}」が返却期限を過ぎています',
    condition: '{{actorName}}さんが「{{itemName}}」の状態を報告しました',
    refundDecision:
      '{{borrowerName}}さんに「{{itemName}}」の代金を返金するか決めてください',
  },
};
