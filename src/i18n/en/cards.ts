export const cards = {
  titles: {
    JoinGroup: 'Join a group',
    Members: 'Members and cards',
    Invitations: 'Invitations',
    PrintLabels: 'Print labels',
    PrintCards: 'Print cards',
  },
  qrCodeOf: 'QR code for {{name}}',
  members: {
    capacityHint: 'Admins, members and cards all count.',
    fullHint:
      'This group is full. Remove a member or revoke a card to make room.',
    invite: 'Invite',
    accounts: 'Members',
    cards: 'Membership cards',
    noCards:
      'No cards yet. A card lets someone borrow on a shared device without an account or email address.',
    importCards: 'Cards from a file',
    ownRole: '{{role}} · You',
    promote: {
      action: 'Make {{name}} an admin',
      title: 'Make {{name}} an admin?',
      message:
        'Admins manage the group’s items, loans, members, payouts and settings.',
      confirm: 'Make admin',
    },
    demote: {
      action: 'Make {{name}} a regular member',
      title: 'Make {{name}} a regular member?',
      message: 'Regular members can borrow, but can’t manage the group.',
      confirm: 'Make member',
    },
    remove: {
      action: 'Remove {{name}}',
      title: 'Remove {{name}}?',
      message:
        'Their reservations are cancelled, and the group’s open invitations stop working. Anything they still have stays in Group loans.',
      confirm: 'Remove',
    },
  },
  card: {
    issue: 'Issue card',
    issueTitle: 'New membership card',
    issuedOn: 'Issued {{date}}',
    label: 'Name on the card',
    labelHint: 'Shown on this card’s loans and comments.',
    show: 'Show, print or replace the card for {{name}}',
    rename: 'Rename the card for {{name}}',
    renameTitle: 'Rename card',
    print: 'Print card',
    secretHint: 'Anyone with this code can borrow under this name.',
    replaced: 'This is the new code. The old card no longer works.',
    replace: {
      action: 'Replace lost card',
      title: 'Replace the card for {{name}}?',
      message:
        'The old card stops working at once. Its loans and reservations move to the new card.',
      confirm: 'Replace card',
    },
    revoke: {
      action: 'Revoke the card for {{name}}',
      title: 'Revoke the card for {{name}}?',
      message:
        'The card stops working for good, and its reservations are cancelled. Anything still borrowed with it stays in Group loans.',
      confirm: 'Revoke card',
    },
  },
  session: {
    label: 'Signed in with a card',
    idleTitle: 'Are you still there?',
    idleCountdown_one: 'You’ll be signed out in {{count}} second.',
    idleCountdown_other: 'You’ll be signed out in {{count}} seconds.',
    keepGoing: 'Keep going',
  },
  invitations: {
    emptyTitle: 'Invite people to your group',
    hint: 'Anyone with the link or QR code can join. One invitation works for many people and lasts 14 days.',
    create: 'Create invitation',
    createAnother: 'Create another invitation',
    validUntil: 'Valid until {{date}}',
    qrCode: 'Invitation QR code',
    copy: 'Copy link',
    copied: 'Link copied',
    share: 'Share',
    shareTitle: 'Join {{groupName}} on Lendcrate',
    shareFailed: 'That didn’t work. Select the link and copy it yourself.',
    revoke: {
      action: 'Revoke',
      title: 'Revoke this invitation?',
      message:
        'Its link and QR code stop working. People who have already joined stay in the group.',
      confirm: 'Revoke invitation',
    },
  },
  join: {
    formTitle: 'Join by link or QR',
    formHint:
      'Ask an admin of the group for an invitation. Paste its link, type its code or scan its QR code.',
    linkOrCode: 'Invitation link or code',
    submit: 'Join group',
    scan: 'Scan QR code',
    invited:
      'You’re invited to borrow from this group. Its members will see your name.',
    decline: 'Not now',
    alreadyMember: 'You’re already in this group.',
    openGroup: 'Open group',
    invalidTitle: 'This invitation doesn’t work',
    enterAnother: 'Enter another invitation',
    accountRequired: {
      title: 'Joining needs an account',
      message:
        'A membership card works in one group only. Tap Done, sign in with your email address, then open the invitation again.',
    },
  },
  print: {
    paper: 'Paper',
    paperSize: 'Paper size',
    paperSizes: {a4: 'A4', letter: 'US Letter'},
    createPdf: 'Create PDF',
    actualSizeHint: 'Print at actual size (100%), not “Fit to page”.',
    scope: 'What to print',
    scopes: {all: 'All items', folder: 'Folder', selection: 'Selection'},
    allItemsHint: 'Every item in this group, in name order.',
    folder: 'Folder',
    folderHint: 'Includes its subfolders.',
    noFolders:
      'This group has no folders yet. You can add them in Group settings.',
    chooseItems: 'Choose items',
    selectedCount_one: '{{count}} selected',
    selectedCount_other: '{{count}} selected',
    selectAll: 'Select all',
    selectNone: 'Select none',
    labelStock:
      '{{productName}} or compatible: {{labelCount}} labels of {{width}} × {{height}} mm per sheet. Plain paper works too.',
    perUnit: 'One label for each unit',
    perUnitHint: 'As many as the item’s stock, up to {{maximum}}.',
    copyCount: 'Labels per item',
    startPosition: 'Start at label',
    startPositionHint:
      'Skips used labels on the first sheet, counting across each row.',
    part: 'Part',
    partHint:
      'That’s too many labels for one PDF, so they’re split into {{partCount}} parts. Create each part in turn.',
    cardStock:
      '{{cardCount}} credit-card-size cards per sheet, with cut marks. Thick paper works best.',
    noCardsTitle: 'No cards to print',
    noCardsMessage: 'Issue a card in Members and cards first.',
  },
  errors: {
    invalid_card:
      'This card isn’t valid. Check the code, or ask an admin for a new card.',
    empty_print_selection: 'There’s nothing to print in this selection.',
    print_limit_exceeded:
      'One PDF holds up to {{maximum}}. Print the rest separately.',
  },
  fieldErrors: {
    invalid_invitation_format:
      'Paste the whole invitation link, or type its 16-character code.',
  },
};
