import type {SupportTicket, SupportTicketInput} from '@lendcrate/domain';
import {apiClient} from './apiClient';

export function createSupportTicket(
  input: SupportTicketInput,
): Promise<SupportTicket> {
  return apiClient.post('/support', input);
}
