export default function UsageReportScreen(): null {
  return null;
}
