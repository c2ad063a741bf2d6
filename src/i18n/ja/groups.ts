import type {groups as en} from '../en/groups';

export const groups: typeof en = {
  titles: {
    Home: 'ホーム',
    GroupPicker: 'グループ一覧',
    CreateGroup: 'グループを作成',
    Manage: '管理',
    GroupSettings: 'グループ設定',
  },
  errors: {},
  fieldErrors: {},
};
