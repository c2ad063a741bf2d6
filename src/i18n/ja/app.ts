import type {app as en} from '../en/app';

export const app: typeof en = {
  name: 'Lendcrate',
  offline: 'オフライン',
  offlineDetail: '保存データを表示中',
  back: '戻る',
  goHome: 'ホームへ',
  screenFailed: {
    title: 'この画面を開けませんでした',
    message: '接続を確認して、もう一度お試しください。',
  },
  adminOnly: {
    title: 'グループ管理者専用です',
    message: '変更が必要な場合は、グループの管理者に依頼してください。',
  },
  errors: {
    timeout: 'サーバーから応答がありません。もう一度お試しください。',
    network_error:
      'サーバーに接続できません。接続を確認して、もう一度お試しください。',
    request_cancelled: '送信を中止しました。',
    unknown: '問題が発生しました。もう一度お試しください。',
    unauthenticated: 'もう一度ログインしてください。',
    forbidden: 'この操作を行う権限がありません。',
    not_found: '見つかりませんでした。削除された可能性があります。',
    concurrent_update: 'ほかの人が同時に変更しました。もう一度お試しください。',
    open_reservations:
      '未完了の貸出または予約があります。先に返却またはキャンセルしてください。',
    payload_too_large: 'サイズが大きすぎて送信できません。',
    validation_failed:
      '入力内容に誤りがあります。確認して、もう一度お試しください。',
    idempotency_key_reused:
      '別の内容ですでに送信されています。もう一度お試しください。',
    rate_limited: '試行回数が多すぎます。しばらくしてからお試しください。',
    internal_error: 'サーバーで問題が発生しました。もう一度お試しください。',
    service_unavailable:
      '現在サービスを利用できません。しばらくしてからお試しください。',
  },
  fieldErrors: {
    required: '入力してください。',
    invalid: '正しくない値です。',
    too_small: '{{minimum}}以上で入力してください。',
    too_big: '{{maximum}}以下で入力してください。',
    too_long: '{{maximum}}文字以内で入力してください。',
    too_many: '{{maximum}}件まで追加できます。',
    invalid_email: 'name@example.com の形式で入力してください。',
    invalid_integer: '整数で入力してください。',
    invalid_characters: '保存できない文字が含まれています。',
    invalid_time_zone: '一覧からタイムゾーンを選んでください。',
    invalid_currency: '一覧から通貨を選んでください。',
  },
};
