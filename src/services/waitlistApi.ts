import type {Page, QuoteInput, WaitlistEntry} from '@lendcrate/domain';
import {apiClient} from './apiClient';

export function fetchWaitlistEntries(
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<WaitlistEntry>> {
  return apiClient.get('/waitlist-entries', {params: {cursor}, signal});
}

export function createWaitlistEntry(input: QuoteInput): Promise<WaitlistEntry> {
  return apiClient.post('/waitlist-entries', input);
}

export function deleteWaitlistEntry(entryId: string): Promise<void> {
  return apiClient.delete(`/waitlist-entries/${entryId}`);
}
