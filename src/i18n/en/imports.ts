export const imports = {
  titles: {
    ImportExport: 'Import / Export',
    IsbnImport: 'ISBN import',
    CardImport: 'Issue cards from a file',
  },
  chooseFile: 'Choose a file',
  chooseAnother: 'Choose another',
  change: 'Change',
  changeFile: 'Change file',
  downloadTemplate: 'Download a template',
  sheet: 'Sheet',
  reading: 'Reading your file…',
  importing: 'Importing…',
  importingFile: 'Importing… A large file can take a minute.',
  confirm: 'Import',
  withErrors: 'With errors',
  rowNumber: 'Row {{rowNumber}}',
  moreRows: 'and {{count, number}} more',
  listSeparator: ', ',
  noRows:
    'There is nothing below the headings. Fill in the file and choose it again.',
  fileTooLarge:
    'This file is larger than {{megabytes}} MB. Split it, or remove its pictures.',
  fields: {
    id: 'Item ID',
    name: 'Name',
    description: 'Description',
    hashtags: 'Hashtags',
    isbn: 'ISBN',
    author: 'Author',
    publisher: 'Publisher',
    maxDays: 'Maximum days',
    stock: 'Stock',
    hourly: 'Hourly lending',
    price: 'Fee per day',
    folder: 'Folder',
    graceBefore: 'Grace days before',
    graceAfter: 'Grace days after',
    allowNonMembers: 'Lend to non-members',
    userReturn: 'Borrower confirms returns',
    cardLabel: 'Name on card',
    givenName: 'First name',
    familyName: 'Last name',
  },
  values: {
    yes: 'Yes',
    no: 'No',
    free: 'Free',
    blank: '(empty)',
    groupDefault: 'Group default',
  },
  columns: {
    title: 'Columns',
    change: 'Change columns',
    ignore: 'Don’t import',
    ignored: 'Ignored: {{headers}}',
    sample: 'For example: {{sample}}',
    hasHeader: 'The file has headings',
    headerHint: 'Row {{rowNumber}} is read as the headings.',
    noHeaderHint: 'Every row is imported.',
  },
  firstRow: {
    question: 'Is “{{header}}” a name or a heading?',
    hint: 'It is the first row of your list. A heading isn’t imported.',
    name: 'A name',
    header: 'A heading',
  },
  headings: {
    row: '{{name}} (row {{rowNumber}})',
    ignored: 'Left out as headings or totals: {{rows}}',
    nameOnly_one:
      '{{count, number}} row has only a name, so it may be a section heading.',
    nameOnly_other:
      '{{count, number}} rows have only a name, so they may be section headings.',
    skip: 'Skip rows with only a name',
  },
  encoding: {
    label: 'Text encoding',
    hint: 'If any names below look wrong, choose another.',
    names: {
      'windows-1252': 'Western European',
      shift_jis: 'Japanese',
      'windows-1250': 'Central European',
      'windows-1251': 'Cyrillic',
      'windows-1253': 'Greek',
      'windows-1254': 'Turkish',
      gb18030: 'Simplified Chinese',
      big5: 'Traditional Chinese',
      'euc-kr': 'Korean',
      macintosh: 'Mac Roman',
      'euc-jp': 'EUC-JP',
      'utf-16le': 'UTF-16',
    },
  },
  skipped: {
    title: 'Skipped rows',
    download: 'Download',
    downloadLabel: 'Download skipped rows',
    unnamed: '(no name)',
    rowHeader: 'Original row',
    reasonHeader: 'Reason skipped',
  },
  outcome: {
    title: 'Import finished',
    created_one: '{{count, number}} item created',
    created_other: '{{count, number}} items created',
    updated_one: '{{count, number}} item updated',
    updated_other: '{{count, number}} items updated',
    duplicates: '{{count, number}} skipped as already listed',
    untitled_one: '{{count, number}} book still needs a title',
    untitled_other: '{{count, number}} books still need a title',
    errors_one: '{{count, number}} row skipped with an error',
    errors_other: '{{count, number}} rows skipped with errors',
    viewItems: 'View items',
    importAnother: 'Import another file',
  },
  items: {
    title: 'Import items',
    message:
      'Bring the spreadsheet you already have into {{groupName}}. You’ll see a preview before anything changes.',
    limits:
      'CSV, TSV or Excel (.xlsx), up to {{megabytes}} MB and {{maximum, number}} rows. Only a name column is needed.',
    toCreate: 'To create',
    toUpdate: 'To update',
    unchanged_one: '{{count, number}} item is already up to date.',
    unchanged_other: '{{count, number}} items are already up to date.',
    createsTitle: 'New items',
    updatesTitle: 'Changes to existing items',
    stock: 'Stock {{stock, number}}',
    price: '{{price}} per day',
    unknownIds:
      'The ID column doesn’t match any item in this group. If these are your own numbers, ignore it to add the rows as new items.',
    ignoreIds: 'Ignore the ID column',
    duplicates_one:
      '{{count, number}} row has the same name or ISBN as an item you already have.',
    duplicates_other:
      '{{count, number}} rows have the same name or ISBN as items you already have.',
    skipDuplicates: 'Skip matching rows',
    duplicateBadge: 'Already listed',
    priced_one:
      '{{count, number}} item will charge borrowers a fee per day. If the column is what you paid for it, leave it out.',
    priced_other:
      '{{count, number}} items will charge borrowers a fee per day. If the column is what you paid for them, leave it out.',
    ignorePrices: 'Ignore the price column',
    conflicts_one:
      'The lower stock no longer covers {{count, number}} reservation.',
    conflicts_other:
      'The lower stock no longer covers {{count, number}} reservations.',
    importAnyway: 'Import anyway',
    confirm_one: 'Import {{count, number}} item',
    confirm_other: 'Import {{count, number}} items',
  },
  export: {
    title: 'Export items',
    message:
      'Get this group’s items as a CSV file. To change many at once, edit it and import it again with its id column.',
    action: 'Export as CSV',
  },
  isbns: {
    summary: 'Scan or paste a batch of books',
    modeLabel: 'How to add books',
    modes: {paste: 'Paste a list', scan: 'Scan barcodes'},
    pasteLabel: 'ISBNs',
    pasteHint: 'One per line. Repeat an ISBN to add another copy.',
    addToBatch: 'Add to batch',
    scanHint: 'Show one book after another. Scan a book again to add a copy.',
    scanned_one: '{{count, number}} book so far. Last: {{title}}',
    scanned_other: '{{count, number}} books so far. Last: {{title}}',
    empty:
      'Books you add wait here until you import them. You can leave this screen and carry on later.',
    offline:
      'You can keep adding books. Their titles are looked up when you’re back online.',
    newTitles: 'New titles',
    owned: 'Already listed',
    untitled: 'Need a title',
    duplicates_one:
      'You already have {{count, number}} of these titles. Its copies are added to your stock unless you skip it.',
    duplicates_other:
      'You already have {{count, number}} of these titles. Their copies are added to your stock unless you skip them.',
    skipDuplicates: 'Skip titles already listed',
    batchTitle: 'Books in this batch',
    notFoundTitle: 'Titles not found',
    notFound: 'Type the title to import this book.',
    notLookedUp: 'Not looked up yet',
    bookTitle: 'Title',
    copies: 'Copies',
    ownedCopies: 'You already have {{count, number}}',
    remove: 'Remove {{title}}',
    clear: 'Clear batch',
    clearTitle: 'Clear this batch?',
    clearMessage: 'The books you scanned or pasted will not be imported.',
    confirm_one: 'Import {{count, number}} title',
    confirm_other: 'Import {{count, number}} titles',
    addMore: 'Add more books',
    finishBatch: 'Finish the skipped books',
  },
  cards: {
    title: 'A card for everyone on a list',
    message:
      'Choose a file with one name in each row, under a heading such as “Name”. Nobody needs an account or an email address.',
    limits: 'CSV, TSV or Excel (.xlsx), up to {{maximum}} rows.',
    capacity_one:
      'This group has room for {{count, number}} more member or card.',
    capacity_other:
      'This group has room for {{count, number}} more members or cards.',
    full: 'Member limit reached. Remove a member or revoke a card to make room.',
    excess_one:
      'There’s no room for {{count, number}} of these names. Remove a member or revoke a card to make room.',
    excess_other:
      'There’s no room for {{count, number}} of these names. Remove members or revoke cards to make room.',
    toIssue: 'To issue',
    remaining: 'Room left',
    createsTitle: 'New cards',
    confirm_one: 'Issue {{count}} card',
    confirm_other: 'Issue {{count}} cards',
    issued_one: '{{count}} card issued',
    issued_other: '{{count}} cards issued',
    print: 'Print these cards',
  },
  errors: {
    too_many_rows:
      'This file has more than {{maximum, number}} rows. Split it and import each part.',
    too_many_card_rows:
      'A file can hold at most {{maximum}} cards. Split the list and import each part.',
    sheet_too_large:
      'This sheet reaches beyond {{columnCount}} columns or row {{lastRowNumber, number}}. Copy just your table into a new file.',
    workbook_too_large:
      'This workbook holds too much to open here. Copy just your table into a new file, or save it as CSV.',
    empty_file: 'This file is empty. Choose another.',
    invalid_encoding:
      'Some letters in this file can’t be read, because it wasn’t saved as UTF-8. Choose its language below, or save it again as “CSV UTF-8”.',
    invalid_quotes:
      'Row {{rowNumber}} has a quotation mark (") that isn’t closed or is out of place. Fix it and choose the file again.',
    legacy_workbook:
      'This is an old Excel file (.xls). Save it as .xlsx or CSV and choose it again.',
    encrypted_workbook:
      'This workbook is protected with a password. Save a copy without one and choose that.',
    unreadable_workbook:
      'This file is damaged or isn’t an Excel workbook. Save it as .xlsx or CSV and choose it again.',
    missing_name_column:
      'We couldn’t tell which column holds the names. Choose it below.',
  },
  fieldErrors: {
    invalid_number: '“{{value}}” isn’t a number.',
    ambiguous_number:
      '“{{value}}” could mean thousands or decimals. Write it without a thousands separator or extra decimals.',
    too_many_decimals: '“{{value}}” has more decimals than this currency uses.',
    currency_mismatch:
      '“{{value}}” isn’t in this group’s currency, {{currency}}.',
    invalid_boolean: '“{{value}}” isn’t clear. Write yes or no.',
    formula_error: 'The cell shows the formula error {{value}}.',
    cell_too_long: 'This text is too long.',
    too_many_cells:
      'This row has more cells than there are headings. Put quotation marks around text that contains a comma.',
    total_row: 'This looks like a row of totals. If it isn’t, change its name.',
    section_heading:
      'This looks like a section heading or a note. If it isn’t, fill in another of its cells.',
    merged_name:
      'Its name is merged with row {{firstRowNumber}}. If it is a separate item, give it its own name or stock.',
    unknown_id:
      'This group has no such item, or it is archived. Empty the cell to add the row as a new item.',
    repeated_id: 'The same item is already in row {{firstRowNumber}}.',
    title_not_found: 'We couldn’t find a title for ISBN {{isbn}}. Type it in.',
    isbn_digits_lost:
      'The spreadsheet dropped digits from “{{value}}”. Format the column as text and enter it again.',
    isbn_wrong_length:
      '“{{value}}” isn’t an ISBN. An ISBN has 10 or 13 digits.',
    isbn_wrong_prefix:
      '“{{value}}” is a product barcode. A 13-digit ISBN starts with 978 or 979.',
    isbn_wrong_checksum:
      'The check digit of “{{value}}” doesn’t match. Look for a typing mistake.',
    isbn_batch_full:
      'A batch holds {{maximum, number}} titles. Import it, then add the rest.',
    member_limit_reached: 'Member limit reached',
  },
};
