import type {AuditCategory, AuditEntry, UsageReport} from '@lendcrate/domain';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {usePlatform} from '../context/PlatformContext';
import {
  downloadLoanHistory,
  fetchAuditEntries,
  fetchUsageReport,
} from '../services/reportsApi';
import {useApiMutation, type ApiMutation} from './useApiMutation';
import {usePagedQuery, type PagedQuery} from './usePagedQuery';

export function useUsageReport(
  groupId: string,
  month: string | undefined,
): UseQueryResult<UsageReport> {
  return useQuery({
    queryKey: ['report', groupId, month],
    queryFn: ({signal}) => fetchUsageReport(groupId, {month}, signal),
    staleTime: 0,
    placeholderData: keepPreviousData,
  });
}

export function useShareLoanHistory(groupId: string): ApiMutation<void> {
  const {fileSharer} = usePlatform();
  return useApiMutation({
    mutationFn: () =>
      fileSharer.shareDownload({
        fileName: 'lendcrate-loans.csv',
        mimeType: 'text/csv',
        download: () => downloadLoanHistory(groupId),
      }),
  });
}

export function useAuditEntries(
  groupId: string,
  category: AuditCategory | undefined,
): PagedQuery<AuditEntry> {
  return usePagedQuery({
    queryKey: ['auditLog', groupId, category],
    fetchPage: (cursor, signal) =>
      fetchAuditEntries(groupId, {category, cursor}, signal),
    staleTime: 0,
  });
}
