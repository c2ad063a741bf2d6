export default function AuditLogScreen(): null {
  return null;
}
