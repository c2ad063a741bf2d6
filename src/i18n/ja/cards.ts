export const cards = {
  titles: {
    JoinGroup: 'グループに参加',
    Members: 'メンバーとカード',
    Invitations: '招待',
    PrintLabels: 'ラベルを印刷',
    PrintCards: 'カードを印刷',
  },
  qrCodeOf: '{{name}}のQRコード',
  members: {
    capacityHint: '管理者、メンバー、カードの合計です。',
    fullHint:
      'このグループは満員です。メンバーを削除するか、カードを無効にすると空きができます。',
    invite: '招待する',
    accounts: 'メンバー',
    cards: '会員カード',
    noCards:
      'カードはまだありません。カードがあれば、アカウントやメールアドレスがなくても共用端末で借りられます。',
    importCards: 'ファイルから発行',
    ownRole: '{{role}} · あなた',
    promote: {
      action: '{{name}}さんを管理者にする',
      title: '{{name}}さんを管理者にしますか？',
      message:
        '管理者は、アイテム、貸出、メンバー、入金口座、設定を管理できます。',
      confirm: '管理者にする',
    },
    demote: {
      action: '{{name}}さんを一般メンバーにする',
      title: '{{name}}さんを一般メンバーにしますか？',
      message:
        '一般メンバーは借りることはできますが、グループの管理はできません。',
      confirm: 'メンバーにする',
    },
    remove: {
      action: '{{name}}さんを削除',
      title: '{{name}}さんを削除しますか？',
      message:
        'この人の予約はキャンセルされ、グループの招待はすべて無効になります。貸出中のアイテムはグループの貸出一覧に残ります。',
      confirm: '削除',
    },
  },
  card: {
    issue: 'カードを発行',
    issueTitle: '新しい会員カード',
    issuedOn: '{{date}} 発行',
    label: 'カードの名前',
    labelHint: 'このカードの貸出やコメントに表示されます。',
    show: '{{name}}のカードを表示・印刷・再発行',
    rename: '{{name}}のカードの名前を変更',
    renameTitle: 'カードの名前を変更',
    print: 'カードを印刷',
    secretHint: 'このコードがあれば、誰でもこの名前で借りられます。',
    replaced: '新しいコードです。古いカードは使えなくなりました。',
    replace: {
      action: '紛失したカードを再発行',
      title: '{{name}}のカードを再発行しますか？',
      message:
        '古いカードはすぐに使えなくなります。貸出と予約は新しいカードに引き継がれます。',
      confirm: '再発行',
    },
    revoke: {
      action: '{{name}}のカードを無効にする',
      title: '{{name}}のカードを無効にしますか？',
      message:
        'カードは使えなくなり、予約はキャンセルされます。元には戻せません。貸出中のアイテムはグループの貸出一覧に残ります。',
      confirm: '無効にする',
    },
  },
  session: {
    label: 'カードでログイン中',
    idleTitle: 'まだ使っていますか？',
    idleCountdown_one: 'あと{{count}}秒でログアウトします。',
    idleCountdown_other: 'あと{{count}}秒でログアウトします。',
    keepGoing: '続ける',
  },
  invitations: {
    emptyTitle: 'グループに招待しましょう',
    hint: 'リンクかQRコードがあれば誰でも参加できます。1つの招待を何人でも使え、14日間有効です。',
    create: '招待を作成',
    createAnother: '別の招待を作成',
    validUntil: '{{date}}まで',
    qrCode: '招待のQRコード',
    copy: 'リンクをコピー',
    copied: 'リンクをコピーしました',
    share: '共有',
    shareTitle: 'Lendcrateで「{{groupName}}」に参加',
    shareFailed: 'うまくいきませんでした。リンクを選択してコピーしてください。',
    revoke: {
      action: '取り消す',
      title: 'この招待を取り消しますか？',
      message:
        'リンクとQRコードは使えなくなります。参加済みのメンバーはそのまま残ります。',
      confirm: '招待を取り消す',
    },
  },
  join: {
    formTitle: 'リンクまたはQRで参加',
    formHint:
      'グループの管理者から招待を受け取り、リンクを貼り付けるか、コードを入力するか、QRコードをスキャンしてください。',
    linkOrCode: '招待リンクまたはコード',
    submit: 'グループに参加',
    scan: 'QRコードをスキャン',
    invited:
      'このグループに招待されています。参加すると、あなたの名前がメンバーに表示されます。',
    decline: '今はしない',
    alreadyMember: 'このグループには参加済みです。',
    openGroup: 'グループを開く',
    invalidTitle: 'この招待は使えません',
    enterAnother: '別の招待を入力',
    accountRequired: {
      title: '参加にはアカウントが必要です',
      message:
        '会員カードは1つのグループでのみ使えます。「完了」を押してメールアドレスでログインし、もう一度招待を開いてください。',
    },
  },
  print: {
    paper: '用紙',
    paperSize: '用紙サイズ',
    paperSizes: {a4: 'A4', letter: 'USレター'},
    createPdf: 'PDFを作成',
    actualSizeHint:
      '「用紙に合わせる」ではなく、実際のサイズ（100%）で印刷してください。',
    scope: '印刷するアイテム',
    scopes: {all: 'すべて', folder: 'フォルダ', selection: '選択'},
    allItemsHint: 'このグループのすべてのアイテムを名前順に印刷します。',
    folder: 'フォルダ',
    folderHint: 'サブフォルダも含みます。',
    noFolders: 'フォルダはまだありません。グループ設定で追加できます。',
    chooseItems: 'アイテムを選ぶ',
    selectedCount_one: '{{count}}件を選択中',
    selectedCount_other: '{{count}}件を選択中',
    selectAll: 'すべて選択',
    selectNone: '選択を解除',
    labelStock:
      '{{productName}}または互換品（{{width}}×{{height}} mm、{{labelCount}}面）。普通紙にも印刷できます。',
    perUnit: '在庫の数だけ印刷',
    perUnitHint: '1アイテムにつき{{maximum}}枚までです。',
    copyCount: '1アイテムあたりの枚数',
    startPosition: '印刷開始位置',
    startPositionHint:
      '1枚目の使用済みラベルを飛ばします。左上から横に数えます。',
    part: 'パート',
    partHint:
      '1つのPDFに収まらないため、{{partCount}}個のパートに分かれます。順番に作成してください。',
    cardStock:
      'クレジットカードサイズのカードを1枚に{{cardCount}}面、切り取り用の目印付きで印刷します。厚手の紙がおすすめです。',
    noCardsTitle: '印刷するカードがありません',
    noCardsMessage: '先に「メンバーとカード」でカードを発行してください。',
  },
  errors: {
    invalid_card:
      'このカードは使えません。コードを確認するか、管理者に再発行を頼んでください。',
    empty_print_selection: '選択した範囲に印刷するものがありません。',
    print_limit_exceeded:
      '1つのPDFは{{maximum}}枚までです。残りは分けて印刷してください。',
  },
  fieldErrors: {
    invalid_invitation_format:
      '招待リンク全体を貼り付けるか、16文字のコードを入力してください。',
  },
};
