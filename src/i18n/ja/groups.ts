import type {groups as en} from '../en/groups';

export const groups: typeof en = {
  titles: {
    Home: 'ホーム',
    GroupPicker: 'グループ',
    CreateGroup: 'グループを作成',
    Manage: '管理',
    GroupSettings: 'グループ設定',
  },
  switchGroup: '{{name}}、グループを切り替える',
  roles: {admin: '管理者', member: 'メンバー', card: 'カード'},
  membership_one: '{{role}} · {{count}}人',
  membership_other: '{{role}} · {{count}}人',
  picker: {
    emptyTitle: 'グループを作成または参加',
    anotherGroup: 'グループを追加',
    explanation:
      'グループは、物を共有する職場・サークル・クラスなどの集まりです。自分で作成するか、管理者から届いた招待で参加できます。',
    join: 'リンクまたはQRで参加',
  },
  create: {
    introduction:
      'あなたがこのグループの管理者になります。作成後にアイテムの登録やメンバーの招待ができます。',
  },
  form: {
    name: 'グループ名',
    namePlaceholder: '映画サークル、4年2組、デザイン部など',
    timeZone: 'タイムゾーン',
    timeZoneHint: '貸出日はこのタイムゾーンで区切られます。',
    currency: '通貨',
    currencyHint: '有料で貸し出す場合にのみ使われます。',
    userReturn: 'メンバー自身で返却を完了',
    userReturnHint:
      'オフにすると、返却のたびに管理者が確認します。アイテムごとに変更できます。',
  },
  settings: {
    general: '基本設定',
    delete: 'グループを削除',
    deleteTitle: '「{{name}}」を削除しますか？',
    deleteMessage:
      '全員がアクセスできなくなり、カードも使えなくなります。ほかのグループとのアイテムの共有も解除されます。この操作は取り消せません。',
    deleted: 'グループを削除しました',
  },
  manage: {
    memberCount: 'メンバー {{memberCount}}／{{memberLimit}}人',
    pillWithCount: '管理、要対応{{taskCount}}件',
    tasks: {
      title: '対応が必要です',
      overdue: '延滞中の貸出',
      toConfirm: '確認待ちの返却',
    },
    sections: {
      lending: '貸出',
      people: 'メンバー',
      items: 'アイテム',
      group: 'グループ',
    },
    links: {
      GroupLoans: '誰が何を借りているか、延滞を確認',
      LendToMember: '窓口でその場で貸し出す',
      ScanReturns: '返却されたアイテムを続けて処理',
      Members: '役割の変更、削除、QRカードの発行',
      Invitations: 'リンクやQRコードで参加してもらう',
      Notices: 'グループのホーム画面に掲載',
      ImportExport: '表計算ファイルでまとめて登録・編集',
      IsbnImport: 'スキャンや貼り付けで本を登録',
      PrintLabels: 'アイテムに貼るQRコード',
      Folders: 'アイテム一覧を整理',
      ArchivedItems: '貸出をやめたアイテムを復元',
      UsageReport: 'よく使われる物、使われない物',
      Payments: '料金と返金',
      AuditLog: '誰がいつ何を変更したか',
      GroupSettings: '名前、返却方法、入金口座',
    },
  },
  errors: {
    invalid_invitation:
      'この招待は期限切れか、取り消されています。管理者に新しい招待を依頼してください。',
    member_limit_reached: 'メンバー数が上限に達しています',
    last_admin:
      'グループには管理者が1人以上必要です。先にほかの人を管理者にするか、グループを削除してください。',
    card_role_fixed: 'カードの役割は変更できません。',
    time_zone_locked:
      '未完了の予約や今後の予約不可日があるため、タイムゾーンを変更できません。',
    currency_locked:
      '料金が設定されたアイテムがあるため、通貨を変更できません。',
  },
  fieldErrors: {},
};
