import type {Onboarding} from '@lendcrate/domain';
import {requireSuccess, type ApiClient} from './apiClient';

/** Submits the fake processor's checkout page and returns the HTTP status. */
export async function submitCheckout(
  checkoutUrl: string,
  result: 'paid' | 'declined' | 'cancelled' = 'paid',
): Promise<number> {
  const response = await fetch(checkoutUrl, {
    method: 'POST',
    body: new URLSearchParams({result}),
    redirect: 'manual',
  });
  await response.arrayBuffer();
  return response.status;
}

/** Gives the group a ready payout account. */
export async function completeOnboarding({
  id,
  admin,
}: {
  id: string;
  admin: ApiClient;
}): Promise<void> {
  const {onboardingUrl} = await requireSuccess(
    admin.post<Onboarding>(`/groups/${id}/payout-account`),
  );
  await requireSuccess(admin.post(onboardingUrl));
}
