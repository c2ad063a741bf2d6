import type {reports as en} from '../en/reports';

export const reports: typeof en = {
  titles: {
    UsageReport: '利用レポート',
    AuditLog: '操作履歴',
  },
  errors: {},
  fieldErrors: {},
};
