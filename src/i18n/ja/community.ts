import type {community as en} from '../en/community';

export const community: typeof en = {
  titles: {
    Notices: 'お知らせ',
    NoticeEditor: 'お知らせ',
    Support: 'サポート',
    Messages: 'メッセージ',
  },
  images: {
    photo: '写真',
    add: '写真を追加',
    view: '写真{{number}}を表示',
    remove: '写真{{number}}を削除',
    uploading: '写真をアップロード中',
    zoomIn: '拡大',
    zoomOut: '縮小',
    loadFailed:
      '写真を読み込めませんでした。接続を確認して、もう一度開いてください。',
    tooLarge: '写真が大きすぎます。{{maximum}} MB以下の写真を選んでください。',
    openSettings: '設定を開く',
    sources: {camera: '写真を撮る', library: 'ライブラリから選ぶ'},
    denied: {
      camera:
        '写真は追加されていません。撮影するには、カメラの使用を許可してください。',
      library:
        '写真は追加されていません。選ぶには、写真へのアクセスを許可してください。',
    },
    unavailable: {
      camera: 'カメラを使用できません。ライブラリから選んでください。',
      library: '写真を開けませんでした。もう一度お試しください。',
    },
  },
  posts: {
    you: 'あなた',
    deletedAccount: '削除されたアカウント',
    removed: '管理者が削除しました',
  },
  reviews: {
    title: 'レビュー',
    count_one: '{{count}}件のレビュー',
    count_other: '{{count}}件のレビュー',
    empty: 'レビューはまだありません。借りたことのあるメンバーが投稿できます。',
    emptyForBorrower: 'レビューはまだありません。使った感想を伝えましょう。',
    write: 'レビューを書く',
    edit: '自分のレビューを編集',
    rating: '評価',
    ratingRequired: '星の数を選んでください。',
    stars_one: '星{{count}}つ',
    stars_other: '星{{count}}つ',
    ratingValue: '{{maximum}}つ星のうち{{rating}}',
    text: '感想（任意）',
    save: 'レビューを保存',
    saved: 'レビューを保存しました',
    otherGroup:
      'このレビューは別のグループで投稿したものです。保存すると、このグループに移動します。',
    deleteOwn: '自分のレビューを削除',
    deleteOther: '{{name}}さんのレビューを削除',
    deleteTitle: 'このレビューを削除しますか？',
  },
  comments: {
    title: 'コメント',
    empty: 'コメントはまだありません。質問や使い方のコツを書いてみましょう。',
    field: 'コメントを追加',
    post: '投稿',
    deleteOwn: '自分のコメントを削除',
    deleteOther: '{{name}}さんのコメントを削除',
    deleteTitle: 'このコメントを削除しますか？',
  },
  deletion: {
    permanent: 'この操作は取り消せません。',
    byAdmin:
      '管理者が削除したことがメンバーに表示されます。この操作は取り消せません。',
  },
  messages: {
    field: 'メッセージ',
    send: '送信',
    showEarlier: '以前のメッセージを表示',
    emptyTitle: 'メッセージはまだありません',
    emptyForBorrower:
      '受け取りや返却について相談できます。あなたとグループの管理者だけが読めます。',
    emptyForAdmin:
      '借りる人に連絡できます。本人とグループの管理者だけが読めます。',
  },
  notices: {
    pinned: '固定',
    moreCount: 'ほか{{count}}件',
    add: 'お知らせを投稿',
    emptyTitle: 'お知らせはまだありません',
    emptyMessage: 'お知らせは、グループ全員のホームの上部に表示されます。',
    pinNamed: '「{{title}}」を固定',
    unpinNamed: '「{{title}}」の固定を解除',
    editNamed: '「{{title}}」を編集',
    deleteNamed: '「{{title}}」を削除',
    deleteTitle: 'このお知らせを削除しますか？',
    deleteMessage: '「{{title}}」は、グループの誰にも表示されなくなります。',
    newTitle: '新しいお知らせ',
    editTitle: 'お知らせを編集',
    title: 'タイトル',
    body: '本文（任意）',
    pin: '先頭に固定',
    pinHint: '固定したお知らせは、新しいお知らせより上に表示されます。',
    post: '投稿',
    posted: 'お知らせを投稿しました',
  },
  support: {
    intro:
      'Lendcrateでお困りのことをお知らせください。アイテムや貸出については、予約の画面からグループの管理者にメッセージを送ってください。',
    replyByEmail: '{{email}} 宛てに返信します。',
    noReplyAddress:
      'カードにはメールアドレスがありません。返信が必要な場合は、連絡先を書いてください。',
    subject: '件名',
    body: 'お問い合わせ内容',
    screenshot: 'スクリーンショット（任意）',
    send: '送信',
    sentTitle: 'お問い合わせを送信しました',
    sentMessage: 'ご連絡ありがとうございます。',
  },
  errors: {
    review_requires_loan: 'レビューは、借りたあとに投稿できます。',
    review_removed: 'このレビューは管理者が削除したため、変更できません。',
    image_too_large:
      '写真が大きすぎます。{{maximum}}メガピクセル以下の写真を選んでください。',
    invalid_image:
      'このファイルは写真として読み込めません。JPEG、PNG、WebPのいずれかを選んでください。',
  },
  fieldErrors: {
    invalid_isbn:
      'ISBNが正しくありません。10桁または13桁の番号を確認してください。',
    invalid_upload:
      'この写真は使用できなくなりました。削除して、もう一度追加してください。',
  },
};
