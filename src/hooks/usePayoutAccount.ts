import type {OnboardingInput, PayoutAccount} from '@lendcrate/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {usePlatform} from '../context/PlatformContext';
import {
  fetchPayoutAccount,
  startOnboarding,
  syncPayoutAccount,
} from '../services/paymentsApi';
import {useApiMutation, type ApiMutation} from './useApiMutation';

const payoutAccountQueryKey = ['payoutAccount'] as const;

export function usePayoutAccount(
  groupId: string,
): UseQueryResult<PayoutAccount> {
  return useQuery({
    queryKey: [...payoutAccountQueryKey, groupId],
    queryFn: ({signal}) => fetchPayoutAccount(groupId, signal),
    staleTime: 0,
  });
}

/** Opens the system browser, because the processor's onboarding does not run in a WebView. */
export function useStartOnboarding(
  groupId: string,
): ApiMutation<void, OnboardingInput> {
  const {openExternalUrl} = usePlatform();
  return useApiMutation({
    mutationFn: async (input: OnboardingInput) =>
      openExternalUrl((await startOnboarding(groupId, input)).onboardingUrl),
    invalidates: [payoutAccountQueryKey],
  });
}

export function useSyncPayoutAccount(
  groupId: string,
): ApiMutation<PayoutAccount> {
  return useApiMutation({
    mutationFn: () => syncPayoutAccount(groupId),
    invalidates: [payoutAccountQueryKey],
  });
}
