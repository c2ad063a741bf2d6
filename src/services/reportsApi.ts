import type {
  AuditEntry,
  AuditQuery,
  Page,
  ReportQuery,
  UsageReport,
} from '@lendcrate/domain';
import {apiClient} from './apiClient';

const HISTORY_TIMEOUT_MS = 120_000;

export function fetchUsageReport(
  groupId: string,
  params: ReportQuery,
  signal: AbortSignal,
): Promise<UsageReport> {
  return apiClient.get(`/groups/${groupId}/report`, {params, signal});
}

export function downloadLoanHistory(groupId: string): Promise<Blob> {
  return apiClient.get(`/groups/${groupId}/loans/export`, {
    responseType: 'blob',
    timeout: HISTORY_TIMEOUT_MS,
  });
}

export function fetchAuditEntries(
  groupId: string,
  params: Partial<AuditQuery>,
  signal: AbortSignal,
): Promise<Page<AuditEntry>> {
  return apiClient.get(`/groups/${groupId}/audit-log`, {params, signal});
}
