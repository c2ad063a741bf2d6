import type {EmailSettingInput, EmailSettings} from '@lendcrate/domain';
import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  fetchEmailSettings,
  redeemUnsubscribeToken,
  updateEmailSetting,
} from '../services/notificationsApi';
import {useApiMutation, type ApiMutation} from './useApiMutation';

const emailSettingsQueryKey = ['emailSettings'] as const;

export function useEmailSettings(): UseQueryResult<EmailSettings> {
  return useQuery({
    queryKey: emailSettingsQueryKey,
    queryFn: ({signal}) => fetchEmailSettings(signal),
    staleTime: 0,
  });
}

export function useUpdateEmailSetting(): ApiMutation<
  EmailSettings,
  EmailSettingInput
> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: updateEmailSetting,
    invalidates: [emailSettingsQueryKey],
    onSuccess: settings =>
      queryClient.setQueryData(emailSettingsQueryKey, settings),
  });
}

/** The variable is the token of an email's unsubscribe link. */
export function useUnsubscribe(): ApiMutation<EmailSettingInput, string> {
  return useApiMutation({
    mutationFn: redeemUnsubscribeToken,
    invalidates: [emailSettingsQueryKey],
  });
}
