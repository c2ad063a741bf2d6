import type {SupportTicket, SupportTicketInput} from '@lendcrate/domain';
import {createSupportTicket} from '../services/supportApi';
import {useApiMutation, type ApiMutation} from './useApiMutation';

export function useCreateSupportTicket(): ApiMutation<
  SupportTicket,
  SupportTicketInput
> {
  return useApiMutation({mutationFn: createSupportTicket});
}
