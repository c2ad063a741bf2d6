export const reports = {
  titles: {
    UsageReport: 'Usage report',
    AuditLog: 'Activity log',
  },
  errors: {},
  fieldErrors: {},
};
