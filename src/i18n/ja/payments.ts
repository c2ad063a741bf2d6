import type {payments as en} from '../en/payments';

export const payments: typeof en = {
  titles: {Pay: '支払い', Payments: '支払い履歴'},
  payment: '支払い',
  payNow: '今すぐ支払う',
  viewReservation: '予約を見る',
  offline: 'オンラインに戻ると支払いができます。',
  loadFailed: '決済ページを読み込めませんでした',
  paidOn: '{{time}} に {{amount}} を支払い済み',
  settlement: '決済手数料 {{fee}} · グループの受取額 {{net}}',
  noSettlement: '全額返金済み（決済手数料なし）',
  emptyTitle: '支払いはまだありません',
  emptyMessage: 'アイテムに料金を設定すると、支払いがここに表示されます。',
  statuses: {
    paid: '支払い済み',
    pending: '返金処理中',
    succeeded: '返金済み',
    failed: '返金失敗',
  },
  results: {
    paidTitle: '支払いが完了しました',
    paidMessage:
      '{{amount}} は支払い済みです。「{{itemName}}」を {{period}} で予約しました。',
    unpaidTitle: '支払い待ち',
    unpaidMessage_one:
      '{{amount}} の支払いはまだ確認できていません。「{{itemName}}」はあと{{count}}分確保されます。',
    unpaidMessage_other:
      '{{amount}} の支払いはまだ確認できていません。「{{itemName}}」はあと{{count}}分確保されます。',
    cancelledTitle: '予約はキャンセルされました',
    cancelledMessage:
      '「{{itemName}}」の確保は終了しました。期限を過ぎて届いた支払いは全額返金されます。',
  },
  cancellation: {
    automatic: '{{amount}} は全額返金されます。',
    adminDecides:
      '予約期間が始まっているため、{{amount}} を返金するかどうかは管理者が判断します。',
  },
  refundNotes: {
    none: '利用された可能性があるため、返金するかどうかは管理者が判断します。',
    pending: '返金を処理しています。',
    succeeded: 'カードの明細に反映されるまで5〜10営業日かかることがあります。',
    failed: 'カードに返金できませんでした。管理者が再試行できます。',
  },
  refund: {
    start: '返金する',
    retry: '返金を再試行',
    decision:
      '予約期間の開始後にキャンセルされたため、利用された可能性があります。返金しなければ、グループの受取になります。',
    confirmTitle: '{{amount}} を返金しますか？',
    confirmMessage:
      '借りた人のカードに全額を返金します。この操作は取り消せません。',
  },
  payout: {
    title: '入金口座',
    ready: '利用可能',
    setUp: '入金口座を設定',
    continue: '続ける',
    checkStatus: '状況を確認',
    replace: '別の口座を使う',
    replaceTitle: '別の入金口座を使いますか？',
    replaceMessage:
      '新しい口座の準備ができ次第、支払いはその口座に入金され、ほかの管理者に通知されます。',
    unfinished: '入金口座の設定がまだ完了していません。',
    required: '入金口座を設定するまで、このアイテムは予約できません。',
    prompt:
      '入金口座を設定するまで、有料アイテムは予約できません。アイテムを保存してから、グループ設定で口座を設定してください。',
    explanations: {
      notConfigured:
        'このサーバーでは有料貸出が設定されていません。無料の貸出は通常どおり使えます。',
      currencyNotSupported: 'このグループの通貨では有料貸出を利用できません。',
      none: '有料で貸し出すには、代金を受け取る口座を登録してください。支払いごとに{{percent}}%の決済手数料がかかります。',
      ready:
        '料金は{{percent}}%の決済手数料を差し引いて、グループの口座に入金されます。',
      restricted:
        '決済会社が追加の情報を求めています。入力が済むまで有料アイテムは予約できません。',
    },
  },
  errors: {
    invalid_signature: '支払いを確認できませんでした。',
    payments_not_configured: 'このサーバーでは有料貸出が設定されていません。',
    payment_not_due: 'この予約の支払いは受け付けを終了しました。',
    not_refundable: '返金できるのは、支払い後にキャンセルされた予約だけです。',
    unsettled_refunds:
      '完了していない返金があります。完了してからもう一度お試しください。',
    processor_unavailable:
      '決済会社に接続できません。しばらくしてからもう一度お試しください。',
  },
  fieldErrors: {
    price_below_minimum: 'カードで支払える最低料金は {{minimumPrice}} です。',
    currency_not_supported:
      '{{currency}} では有料貸出を利用できません。料金は空欄にしてください。',
  },
};
