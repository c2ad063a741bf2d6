import type {items as en} from '../en/items';

export const items: typeof en = {
  titles: {
    ItemDetail: 'アイテム',
    ItemEditor: 'アイテムの編集',
    Folders: 'フォルダ',
    ArchivedItems: 'アーカイブしたアイテム',
  },
  pricePerDay: '{{price}} / 日',
  likeCount_one: 'いいね{{count}}件',
  likeCount_other: 'いいね{{count}}件',
  availability: {
    single: '貸出可',
    multiple: '{{stock}}点中{{availableQty}}点が貸出可',
    none: '現在貸出不可',
  },
  list: {
    addItem: 'アイテムを追加',
    addFirstItem: '最初のアイテムを追加',
    importSpreadsheet: '表計算ファイルから取り込む',
    search: 'アイテムを検索',
    clearSearch: '検索をクリア',
    availableNow: '今すぐ借りられる',
    sort: '並び順',
    sorts: {
      newest: '新着順',
      popular: '人気順',
      name: '名前順',
    },
    allFolders: 'すべて',
    moreHashtags: 'ほかのハッシュタグ',
    searchHashtags: 'ハッシュタグを検索',
    clearFilters: '絞り込みを解除',
    noMatchesTitle: '該当するアイテムがありません',
    noMatchesMessage: '別の言葉で検索するか、絞り込みを減らしてください。',
    emptyTitle: 'アイテムはまだありません',
    emptyMessage: '管理者がアイテムを追加すると、ここに表示されます。',
    emptyAdminMessage:
      '本から車まで、何でも貸し出せます。名前だけで登録できます。',
  },
  fields: {
    name: '名前',
    photo: '写真',
    description: '説明',
    hashtags: 'ハッシュタグ',
    folder: 'フォルダ',
    isbn: 'ISBN',
    author: '著者',
    publisher: '出版社',
    stock: '在庫数',
    maxDays: '最長貸出日数',
    graceBefore: '予約前の予備日数',
    graceAfter: '予約後の予備日数',
    price: '1日あたりの料金（{{currency}}）',
    hourly: '時間単位の貸出を許可',
    allowNonMembers: 'メンバー以外にも貸し出す',
    userReturn: '返却を確定する人',
    blockedRanges: '予約できない日',
  },
  userReturn: {
    groupDefault: 'グループ設定',
    borrower: '借りた人',
    admin: '管理者',
    borrowerHint: '借りた人が「返却」を押すと貸出が完了します。',
    adminHint: '管理者が返却を確認すると貸出が完了します。',
  },
  detail: {
    about: 'このアイテムについて',
    like: 'いいね',
    unlike: 'いいねを取り消す',
    printQr: 'QRを印刷',
    viewPhoto: '写真を表示',
    maxDays: '最長貸出日数',
    lendingUnit: '貸出単位',
    byDay: '日単位',
    byDayOrHour: '日単位・時間単位',
    graceBefore: '貸出前の予備日',
    graceAfter: '貸出後の予備日',
  },
  editor: {
    createTitle: '新しいアイテム',
    editTitle: 'アイテムを編集',
    nameHint: '名前だけで保存できます。ほかは後から設定できます。',
    hashtagsHint: 'スペースで区切って入力します。',
    suggestions: '候補',
    lending: '貸出の設定',
    graceHint:
      '清掃や充電のために予約の前後を空けておく日数です。両方を設定すると、予約の順番にかかわらず間隔が空きます。',
    free: '無料',
    hourlyHint: '30分単位で時間を指定して借りられます。',
    nonMembersHint:
      'アカウントがあれば、QRコードを読み取って誰でも予約できます。',
    targetGroups: 'ほかのグループと共有',
    targetGroupsHint:
      '所有するのは「{{groupName}}」です。選んだグループも同じ在庫から借りられます。',
    created: 'アイテムを追加しました',
    openCreated: '表示',
    saveAnyway: 'このまま保存',
    notOwnerTitle: 'このアイテムは編集できません',
  },
  book: {
    scan: 'バーコードを読み取る',
    notIsbn:
      'ISBNではありません。978または979で始まるバーコードを使うか、入力内容を確認してください。',
    idle: '本の場合は、ISBNを読み取るか入力すると書誌情報が入ります。',
    loading: '本を検索しています…',
    found: '本が見つかりました。',
    notFound:
      'このISBNの書誌情報はありません。名前に本のタイトルを入力してください。',
    unavailable:
      '現在、本を検索できません。名前に本のタイトルを入力してください。',
    apply: '見つかった書誌情報を使う',
    exists_one: 'このグループには「{{name}}」がすでに{{count}}冊あります。',
    exists_other: 'このグループには「{{name}}」がすでに{{count}}冊あります。',
    existsShared:
      '「{{name}}」はほかのグループから共有されています。保存すると、このグループの本として別に追加されます。',
    addCopy: '1冊追加',
    copyAdded: '1冊追加しました。在庫は{{stock}}冊です。',
  },
  blockedDates: {
    add: '期間を追加',
    remove: '{{period}}を解除',
    hint: '指定した期間は、誰も予約できません。',
  },
  sharing: {
    title: '「{{groupName}}」に共有中',
    explanation:
      'ほかのグループのアイテムです。編集できるのは、そのグループの管理者だけです。',
    remove: 'このグループから外す',
    removeTitle: '「{{groupName}}」から外しますか？',
    removeMessage:
      'このグループのメンバーには表示されなくなります。所有するグループには残ります。',
  },
  archive: {
    action: 'アイテムをアーカイブ',
    confirm: 'アーカイブ',
    confirmTitle: '「{{name}}」をアーカイブしますか？',
    confirmMessage:
      '一覧に表示されなくなり、予約もできなくなります。貸出履歴は残り、「アーカイブしたアイテム」から元に戻せます。',
    archived: 'アーカイブしました',
    restore: '元に戻す',
    restored: '元に戻しました',
    emptyTitle: 'アーカイブしたアイテムはありません',
    emptyMessage:
      '一覧から外すには、編集画面で「アイテムをアーカイブ」を選びます。ここから元に戻せます。',
  },
  favourites: {
    emptyTitle: 'お気に入りはまだありません',
    emptyMessage: 'アイテムのハートを押すと、ここに表示されます。',
  },
  folders: {
    none: 'フォルダなし',
    create: '新しいフォルダ',
    createFirst: 'フォルダを作成',
    editTitle: 'フォルダを編集',
    name: 'フォルダ名',
    parent: '場所',
    topLevel: '最上位',
    inParent: '{{parentName}}の中',
    edit: '{{name}}を編集',
    delete: '{{name}}を削除',
    deleteTitle: '「{{name}}」を削除しますか？',
    deleteMessage:
      'アイテムは削除されません。フォルダの中身は最上位に移動します。',
    deleteNestedMessage:
      'アイテムは削除されません。フォルダの中身は「{{parentName}}」に移動します。',
    emptyTitle: 'フォルダはまだありません',
    emptyMessage:
      '「カメラ」「棚A」のように、種類や保管場所でアイテムを整理できます。',
  },
  errors: {
    item_archived: 'このアイテムはアーカイブされているため、借りられません。',
    folder_limit_reached: 'フォルダは1グループにつき{{maximum}}個までです。',
    blocked_range_limit_reached:
      '予約できない期間は{{maximum}}件までです。先にどれかを解除してください。',
  },
  fieldErrors: {
    end_before_start: '終了は開始以降にしてください。',
    hashtag_too_long: 'ハッシュタグは1つにつき{{maximum}}文字までです。',
    owner_group_required: 'アイテムを所有するグループは外せません。',
    unknown_folder:
      'このフォルダはもうありません。別のフォルダを選んでください。',
    folder_name_has_slash: 'フォルダ名に「/」は使えません。',
    folder_name_taken: '同じ場所に同じ名前のフォルダがあります。',
    folder_cycle: 'フォルダをそれ自身の中には移動できません。',
    folder_too_deep: 'フォルダは{{maximum}}階層までです。',
  },
};
