export const scan = {
  titles: {Scan: 'スキャン', ItemCode: 'アイテム', CardSignIn: '会員カード'},
  instructions: {
    card: '会員カードのQRコードをスキャンしてください。',
    any: 'アイテムのQRコード、本のバーコード、会員カード、招待をスキャンできます。',
    cardSession:
      '借りる・返すアイテム、または次の人のカードをスキャンしてください。',
  },
  camera: {
    starting: 'カメラを起動中',
    viewfinder: 'カメラの映像',
    torchOn: 'ライトをつける',
    torchOff: 'ライトを消す',
    useFront: '前面カメラを使う',
    useBack: '背面カメラを使う',
    openSettings: '設定を開く',
    retry: 'カメラを再試行',
    denied: {
      title: 'カメラが許可されていません',
      phone:
        'コードの読み取りにはカメラが必要です。設定で許可するか、下にコードを入力してください。',
      browser:
        'コードの読み取りにはカメラが必要です。ブラウザのサイト設定で許可するか、下にコードを入力してください。',
    },
    unavailable: {
      title: 'カメラを使えません',
      phone:
        'ほかのアプリがカメラを使っている可能性があります。下にコードを入力できます。',
      browser:
        'スキャンには、使用中でないカメラと安全な（https）アドレスが必要です。下にコードを入力できます。',
    },
  },
  typedCode: {
    label: 'コードを入力',
    hint: 'QRコードの下に印刷されています。USBスキャナーも使えます。',
    submit: 'コードを使う',
  },
  typedIsbn: {
    label: 'バーコードの番号を入力',
    hint: '10桁または13桁のISBNです。USBスキャナーも使えます。',
    submit: '番号を使う',
  },
  checking: 'コードを確認中',
  refusals: {
    unknown: 'Lendcrateのコードではないため、開きませんでした。',
    productBarcode:
      '本のISBNではありません。978または979で始まるバーコードを使ってください。',
    signInRequired:
      '先に会員カードをスキャンするかログインしてから、本をスキャンしてください。',
    groupRequired:
      '本のバーコードはグループ内で使えます。アイテムのQRコードをスキャンしてください。',
    bookNotFound: 'ISBN {{isbn}} の本はこのグループにありません。',
    alreadySignedIn:
      'このカードでログインしています。アイテムをスキャンしてください。',
    invalidToken:
      'このコードのカードはありません。コードを確認するか、管理者に再発行を頼んでください。招待コードの場合は、先にメールアドレスでログインしてください。',
    unknownToken:
      'このコードのカードや招待はありません。期限が切れている可能性があります。',
    serverRequired:
      'サーバーのアドレスが未設定です。QRコードをスキャンするか、戻ってアドレスを入力してください。',
    serverUnreachable:
      '{{serverUrl}} に接続できません。通信状況を確認して、もう一度スキャンしてください。',
    otherServer:
      'このカードは {{serverUrl}} 用です。この端末は別のサーバーを使っています。',
  },
  addBook: 'この本を追加',
  switchToCard: {
    title: '{{name}}のカードに切り替えますか？',
    message:
      '{{name}}さんとしてログイン中です。カードを使うと、この端末ではログアウトします。',
    confirm: 'カードに切り替える',
  },
  useServer: {
    title: 'このサーバーに接続しますか？',
    message:
      'このコードは {{serverUrl}} 用です。自分のグループのアドレスだと確認できる場合にだけ接続してください。',
    confirm: '接続',
  },
  cardFailed: 'ログインできませんでした',
  scanAnotherCard: '別のカードをスキャン',
  scanAnotherCode: '別のコードをスキャン',
  pickedUp: '「{{name}}」を受け取りました',
  itemNotFound: {
    title: 'このアイテムは開けません',
    message:
      'コードを確認してください。削除されたか、グループのメンバー専用のアイテムの可能性があります。',
  },
  errors: {},
  fieldErrors: {},
};
