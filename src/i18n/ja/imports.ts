import type {imports as en} from '../en/imports';

export const imports: typeof en = {
  titles: {
    ImportExport: 'インポート／エクスポート',
    IsbnImport: 'ISBNインポート',
    CardImport: 'ファイルからカードを発行',
  },
  chooseFile: 'ファイルを選ぶ',
  chooseAnother: '選び直す',
  change: '変更',
  changeFile: 'ファイルを変更',
  downloadTemplate: 'テンプレートをダウンロード',
  sheet: 'シート',
  reading: 'ファイルを読み込んでいます…',
  importing: 'インポートしています…',
  importingFile: 'インポートしています…大きなファイルは1分ほどかかります。',
  confirm: 'インポート',
  withErrors: 'エラー',
  rowNumber: '{{rowNumber}}行目',
  moreRows: 'ほか{{count, number}}件',
  listSeparator: '、',
  noRows: '見出しの下に行がありません。入力してから選び直してください。',
  fileTooLarge:
    'ファイルが{{megabytes}}MBを超えています。分割するか、画像を取り除いてください。',
  fields: {
    id: 'アイテムID',
    name: '名前',
    description: '説明',
    hashtags: 'ハッシュタグ',
    isbn: 'ISBN',
    author: '著者',
    publisher: '出版社',
    maxDays: '最長貸出日数',
    stock: '在庫数',
    hourly: '時間単位の貸出',
    price: '1日あたりの料金',
    folder: 'フォルダ',
    graceBefore: '予約前の予備日数',
    graceAfter: '予約後の予備日数',
    allowNonMembers: 'メンバー以外への貸出',
    userReturn: '借りた人が返却を確認',
    cardLabel: 'カードの名前',
    givenName: '名',
    familyName: '姓',
  },
  values: {
    yes: 'はい',
    no: 'いいえ',
    free: '無料',
    blank: '（空欄）',
    groupDefault: 'グループの設定',
  },
  columns: {
    title: '列',
    change: '列を変更',
    ignore: '取り込まない',
    ignored: '取り込まない列：{{headers}}',
    sample: '例：{{sample}}',
    hasHeader: '見出し行がある',
    headerHint: '{{rowNumber}}行目を見出しとして読み込みます。',
    noHeaderHint: 'すべての行を取り込みます。',
  },
  firstRow: {
    question: '「{{header}}」は名前ですか、見出しですか？',
    hint: 'リストの最初の行です。見出しは取り込みません。',
    name: '名前',
    header: '見出し',
  },
  headings: {
    row: '{{name}}（{{rowNumber}}行目）',
    ignored: '小見出しや合計の行は取り込みません：{{rows}}',
    nameOnly_one:
      '名前だけの行が{{count, number}}行あります。小見出しかもしれません。',
    nameOnly_other:
      '名前だけの行が{{count, number}}行あります。小見出しかもしれません。',
    skip: '名前だけの行をスキップ',
  },
  encoding: {
    label: '文字コード',
    hint: '下の名前が文字化けしている場合は、別のものを選んでください。',
    names: {
      'windows-1252': '西ヨーロッパ言語',
      shift_jis: '日本語（Shift_JIS）',
      'windows-1250': '中央ヨーロッパ言語',
      'windows-1251': 'キリル文字',
      'windows-1253': 'ギリシャ語',
      'windows-1254': 'トルコ語',
      gb18030: '簡体字中国語',
      big5: '繁体字中国語',
      'euc-kr': '韓国語',
      macintosh: 'Mac Roman',
      'euc-jp': 'EUC-JP',
      'utf-16le': 'UTF-16',
    },
  },
  skipped: {
    title: '取り込めない行',
    download: 'ダウンロード',
    downloadLabel: '取り込めない行をダウンロード',
    unnamed: '（名前なし）',
    rowHeader: '元の行',
    reasonHeader: '取り込めない理由',
  },
  outcome: {
    title: 'インポートが完了しました',
    created_one: '{{count, number}}件を追加しました',
    created_other: '{{count, number}}件を追加しました',
    updated_one: '{{count, number}}件を更新しました',
    updated_other: '{{count, number}}件を更新しました',
    duplicates: '登録済みの{{count, number}}件をスキップしました',
    untitled_one: '{{count, number}}点は書名の入力が必要です',
    untitled_other: '{{count, number}}点は書名の入力が必要です',
    errors_one: 'エラーの{{count, number}}行をスキップしました',
    errors_other: 'エラーの{{count, number}}行をスキップしました',
    viewItems: 'アイテムを見る',
    importAnother: '別のファイルをインポート',
  },
  items: {
    title: 'アイテムをインポート',
    message:
      'お手元の表をそのまま「{{groupName}}」に取り込めます。反映する前にプレビューで確認できます。',
    limits:
      'CSV、TSV、Excel（.xlsx）。{{megabytes}}MB・{{maximum, number}}行まで。必須の列は名前だけです。',
    toCreate: '追加',
    toUpdate: '更新',
    unchanged_one: '{{count, number}}件は変更がありません。',
    unchanged_other: '{{count, number}}件は変更がありません。',
    createsTitle: '新しいアイテム',
    updatesTitle: '登録済みアイテムの変更',
    stock: '在庫{{stock, number}}',
    price: '1日{{price}}',
    unknownIds:
      'ID列がこのグループのどのアイテムとも一致しません。独自の管理番号であれば、この列を除くと新しいアイテムとして追加できます。',
    ignoreIds: 'ID列を取り込まない',
    duplicates_one:
      '{{count, number}}行は、登録済みのアイテムと名前またはISBNが同じです。',
    duplicates_other:
      '{{count, number}}行は、登録済みのアイテムと名前またはISBNが同じです。',
    skipDuplicates: '一致する行をスキップ',
    duplicateBadge: '登録済み',
    priced_one:
      '{{count, number}}件が有料（1日ごとの料金）になります。購入価格の列であれば、取り込まないでください。',
    priced_other:
      '{{count, number}}件が有料（1日ごとの料金）になります。購入価格の列であれば、取り込まないでください。',
    ignorePrices: '料金の列を取り込まない',
    conflicts_one:
      '在庫数を減らすと、{{count, number}}件の予約に足りなくなります。',
    conflicts_other:
      '在庫数を減らすと、{{count, number}}件の予約に足りなくなります。',
    importAnyway: 'インポートする',
    confirm_one: '{{count, number}}件をインポート',
    confirm_other: '{{count, number}}件をインポート',
  },
  export: {
    title: 'アイテムをエクスポート',
    message:
      'このグループのアイテムをCSVファイルに書き出します。id列を残したまま編集してインポートすると、まとめて変更できます。',
    action: 'CSVでエクスポート',
  },
  isbns: {
    summary: 'スキャンや貼り付けで本をまとめて登録',
    modeLabel: '本の追加方法',
    modes: {paste: '貼り付け', scan: 'スキャン'},
    pasteLabel: 'ISBN',
    pasteHint: '1行に1つずつ。同じISBNを繰り返すと冊数が増えます。',
    addToBatch: 'リストに追加',
    scanHint:
      '本を1冊ずつかざしてください。同じ本をもう一度読み取ると冊数が増えます。',
    scanned_one: '現在{{count, number}}冊。最後の本：{{title}}',
    scanned_other: '現在{{count, number}}冊。最後の本：{{title}}',
    empty:
      '追加した本は、インポートするまでここに残ります。画面を離れても後で続けられます。',
    offline:
      'このまま本を追加できます。書名はオンラインに戻ったときに検索します。',
    newTitles: '新しい本',
    owned: '登録済み',
    untitled: '書名が必要',
    duplicates_one:
      '{{count, number}}点は登録済みです。スキップしなければ在庫数に加算します。',
    duplicates_other:
      '{{count, number}}点は登録済みです。スキップしなければ在庫数に加算します。',
    skipDuplicates: '登録済みの本をスキップ',
    batchTitle: 'リストの本',
    notFoundTitle: '書名が見つからない本',
    notFound: '書名を入力するとインポートできます。',
    notLookedUp: 'まだ検索していません',
    bookTitle: '書名',
    copies: '冊数',
    ownedCopies: '{{count, number}}冊登録済み',
    remove: '{{title}}をリストから外す',
    clear: 'リストを空にする',
    clearTitle: 'リストを空にしますか？',
    clearMessage: 'スキャンや貼り付けで追加した本はインポートされません。',
    confirm_one: '{{count, number}}点をインポート',
    confirm_other: '{{count, number}}点をインポート',
    addMore: 'さらに本を追加',
    finishBatch: '残りの本を入力する',
  },
  cards: {
    title: '名簿からまとめて発行',
    message:
      '「氏名」などの見出しの下に、1行に1人ずつ名前を書いたファイルを選んでください。アカウントやメールアドレスは不要です。',
    limits: 'CSV、TSV、Excel（.xlsx）。{{maximum}}行まで。',
    capacity_one: 'メンバーとカードは、あと{{count, number}}人分追加できます。',
    capacity_other:
      'メンバーとカードは、あと{{count, number}}人分追加できます。',
    full: 'メンバー数の上限に達しました。メンバーを削除するかカードを無効にすると、空きができます。',
    excess_one:
      '{{count, number}}人分の空きが足りません。メンバーを削除するかカードを無効にすると、空きができます。',
    excess_other:
      '{{count, number}}人分の空きが足りません。メンバーを削除するかカードを無効にすると、空きができます。',
    toIssue: '発行',
    remaining: '発行後の空き',
    createsTitle: '新しいカード',
    confirm_one: '{{count}}枚を発行',
    confirm_other: '{{count}}枚を発行',
    issued_one: 'カードを{{count}}枚発行しました',
    issued_other: 'カードを{{count}}枚発行しました',
    print: 'カードを印刷',
  },
  errors: {
    too_many_rows:
      '{{maximum, number}}行を超えています。ファイルを分割してインポートしてください。',
    too_many_card_rows:
      '1つのファイルで発行できるのは{{maximum}}枚までです。名簿を分割してください。',
    sheet_too_large:
      'シートが{{columnCount}}列または{{lastRowNumber, number}}行目を超えています。表の部分だけを新しいファイルにコピーしてください。',
    workbook_too_large:
      'ブックの内容が大きすぎて開けません。表の部分だけを新しいファイルにコピーするか、CSVで保存してください。',
    empty_file: 'ファイルが空です。別のファイルを選んでください。',
    invalid_encoding:
      'UTF-8で保存されていないため、読めない文字があります。下から文字コードを選ぶか、「CSV UTF-8」で保存し直してください。',
    invalid_quotes:
      '{{rowNumber}}行目に、閉じていないか位置が正しくない引用符（"）があります。修正してから選び直してください。',
    legacy_workbook:
      '古い形式のExcelファイル（.xls）です。.xlsxかCSVで保存してから選び直してください。',
    encrypted_workbook:
      'ブックがパスワードで保護されています。パスワードなしで保存したコピーを選んでください。',
    unreadable_workbook:
      'ファイルが壊れているか、Excelブックではありません。.xlsxかCSVで保存してから選び直してください。',
    missing_name_column: '名前の列が見つかりませんでした。下で選んでください。',
  },
  fieldErrors: {
    invalid_number: '「{{value}}」は数値ではありません。',
    ambiguous_number:
      '「{{value}}」は桁区切りか小数か判断できません。桁区切りや余分な小数を付けずに入力してください。',
    too_many_decimals: '「{{value}}」は、この通貨には小数の桁が多すぎます。',
    currency_mismatch:
      '「{{value}}」はこのグループの通貨（{{currency}}）ではありません。',
    invalid_boolean:
      '「{{value}}」は読み取れません。「はい」か「いいえ」で入力してください。',
    formula_error: 'セルが数式エラー（{{value}}）になっています。',
    cell_too_long: '文字数が多すぎます。',
    too_many_cells:
      '見出しよりセルの数が多い行です。カンマを含む文字は引用符で囲んでください。',
    total_row: '合計の行のようです。違う場合は名前を変えてください。',
    section_heading:
      '小見出しか注記の行のようです。違う場合は、ほかのセルにも入力してください。',
    merged_name:
      '名前のセルが{{firstRowNumber}}行目と結合されています。別のアイテムなら、この行に名前か在庫数を入力してください。',
    unknown_id:
      'このグループにないか、アーカイブ済みのアイテムです。セルを空にすると新しいアイテムとして追加できます。',
    repeated_id: '同じアイテムが{{firstRowNumber}}行目にもあります。',
    title_not_found: 'ISBN {{isbn}} の書名が見つかりません。入力してください。',
    isbn_digits_lost:
      '表計算ソフトで「{{value}}」の桁が失われています。列を文字列の書式にして入力し直してください。',
    isbn_wrong_length:
      '「{{value}}」はISBNではありません。ISBNは10桁か13桁です。',
    isbn_wrong_prefix:
      '「{{value}}」は商品のバーコードです。13桁のISBNは978か979で始まります。',
    isbn_wrong_checksum:
      '「{{value}}」のチェックデジットが合いません。入力ミスがないか確認してください。',
    isbn_batch_full:
      '一度に登録できるのは{{maximum, number}}点までです。インポートしてから残りを追加してください。',
    member_limit_reached: 'メンバー数の上限に達しました',
  },
};
