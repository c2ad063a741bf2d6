export const groups = {
  titles: {
    Home: 'Home',
    GroupPicker: 'Your groups',
    CreateGroup: 'Create group',
    Manage: 'Manage',
    GroupSettings: 'Group settings',
  },
  switchGroup: '{{name}}, switch group',
  roles: {admin: 'Admin', member: 'Member', card: 'Card'},
  membership_one: '{{role}} · {{count}} member',
  membership_other: '{{role}} · {{count}} members',
  picker: {
    emptyTitle: 'Create or join a group',
    anotherGroup: 'Add another group',
    explanation:
      'A group is a workplace, club or class that shares things. Start your own, or use the invitation that an admin gave you.',
    join: 'Join by link or QR',
  },
  create: {
    introduction:
      'You’ll be this group’s admin. Next, you can add items and invite people.',
  },
  form: {
    name: 'Group name',
    namePlaceholder: 'Film club, Class 4B, Design team…',
    timeZone: 'Time zone',
    timeZoneHint: 'Loan days start and end in this time zone.',
    currency: 'Currency',
    currencyHint: 'Used only if you lend items for a fee.',
    userReturn: 'Members return items themselves',
    userReturnHint:
      'When this is off, an admin confirms each return. Each item can override it.',
  },
  settings: {
    general: 'General',
    delete: 'Delete group',
    deleteTitle: 'Delete “{{name}}”?',
    deleteMessage:
      'Everyone loses access, its cards stop working, and its items are no longer shared with other groups. This can’t be undone.',
    deleted: 'Group deleted',
  },
  manage: {
    memberCount: '{{memberCount}} of {{memberLimit}} members',
    pillWithCount: 'Manage, {{taskCount}} to check',
    tasks: {
      title: 'Needs your attention',
      overdue: 'Overdue loans',
      toConfirm: 'Returns to confirm',
    },
    sections: {
      lending: 'Lending',
      people: 'People',
      items: 'Items',
      group: 'Group',
    },
    links: {
      GroupLoans: 'See who has what, and what is late',
      LendToMember: 'Hand something out at the desk',
      ScanReturns: 'Check items back in, one after another',
      Members: 'Roles, removal and printed QR cards',
      Invitations: 'Let people join by link or QR code',
      Notices: 'Post on the group’s home screen',
      ImportExport: 'Add or edit many items with a spreadsheet',
      IsbnImport: 'Add books by scanning or pasting',
      PrintLabels: 'QR codes to stick on your items',
      Folders: 'Organise the item list',
      ArchivedItems: 'Restore what you no longer lend',
      UsageReport: 'What gets borrowed, and what doesn’t',
      Payments: 'Fees and refunds',
      AuditLog: 'Who changed what, and when',
      GroupSettings: 'Name, returns and payout account',
    },
  },
  errors: {
    invalid_invitation:
      'This invitation has expired or was withdrawn. Ask an admin for a new one.',
    member_limit_reached: 'Member limit reached',
    last_admin:
      'A group must keep one admin. Make someone else an admin first, or delete the group.',
    card_role_fixed: 'A card can’t be given another role.',
    time_zone_locked:
      'The time zone can’t change while items have open reservations or upcoming blocked dates.',
    currency_locked:
      'The currency can’t change while the group has items with a price.',
  },
  fieldErrors: {},
};
