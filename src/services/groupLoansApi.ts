import type {
  GroupLoanQuery,
  LendInput,
  LoanSummary,
  Page,
  Reservation,
  ScannedReturn,
} from '@lendcrate/domain';
import {apiClient} from './apiClient';

export function fetchGroupLoans(
  groupId: string,
  params: Partial<GroupLoanQuery>,
  signal: AbortSignal,
): Promise<Page<Reservation>> {
  return apiClient.get(`/groups/${groupId}/loans`, {params, signal});
}

export function fetchGroupLoanSummary(
  groupId: string,
  signal: AbortSignal,
): Promise<LoanSummary> {
  return apiClient.get(`/groups/${groupId}/loans/summary`, {signal});
}

export function lendItem(
  groupId: string,
  input: LendInput,
): Promise<Reservation> {
  return apiClient.post(`/groups/${groupId}/loans`, input);
}

/** code is an item's qrCode or an ISBN. */
export function returnScannedItem(
  groupId: string,
  code: string,
): Promise<ScannedReturn> {
  return apiClient.post(`/groups/${groupId}/returns`, {code});
}
