import {
  getMinimumCharge,
  type Onboarding,
  type OnboardingInput,
  type PayoutAccount,
} from '@lendcrate/domain';
import type {Caller} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import {publishEvent} from '../../core/events';
import {runTransaction} from '../../database/transaction';
import {
  getGroupRow,
  lockGroup,
  setPayoutAccount,
} from '../groups/groupRowService';
import type {GroupRow} from '../groups/tables';
import * as queries from './payoutQueries';
import {requirePaymentGateway} from './processor';

function getPayoutStatus(
  {paymentGateway}: ServiceContext,
  group: GroupRow,
): PayoutAccount['status'] {
  if (!paymentGateway) {
    return 'notConfigured';
  }
  if (getMinimumCharge(group.currency) === null) {
    return 'currencyNotSupported';
  }
  if (!group.payoutAccountRef) {
    return 'none';
  }
  return group.isPayoutReady ? 'ready' : 'restricted';
}

export async function getPayoutAccount(
  context: ServiceContext,
  groupId: string,
): Promise<PayoutAccount> {
  return {
    status: getPayoutStatus(context, await getGroupRow(context, groupId)),
    isOnboarding: Boolean(await queries.selectOnboarding(context.db, groupId)),
    settlementFeePercent: context.config.settlementFeePercent,
  };
}

/** An unfinished account holds its admin's personal details, so only that admin resumes it. */
async function findResumableAccountRef(
  context: ServiceContext,
  caller: Caller,
  groupId: string,
): Promise<string | null> {
  const onboarding = await queries.selectOnboarding(context.db, groupId);
  if (onboarding?.startedBy === caller.actorId) {
    return onboarding.accountRef;
  }
  const group = await getGroupRow(context, groupId);
  return group.isPayoutReady ? null : group.payoutAccountRef;
}

/** A ready account keeps receiving payments until its replacement is ready. */
export async function startOnboarding(
  context: ServiceContext,
  caller: Caller,
  groupId: string,
  {startOver}: OnboardingInput,
): Promise<Onboarding> {
  const gateway = requirePaymentGateway(context);
  let accountRef = startOver
    ? null
    : await findResumableAccountRef(context, caller, groupId);
  if (!accountRef) {
    accountRef = await gateway.createAccount(groupId);
    await queries.upsertOnboarding(context.db, {
      groupId,
      accountRef,
      startedBy: caller.actorId,
    });
  }
  return {
    onboardingUrl: await gateway.createOnboardingUrl(
      accountRef,
      `${context.config.publicUrl}/app/groups/${groupId}/settings`,
    ),
  };
}

/** Reads the account's current state, because webhooks arrive out of order. */
export async function syncAccount(
  context: ServiceContext,
  accountRef: string,
): Promise<void> {
  const groupId = await queries.selectAccountGroupId(context.db, accountRef);
  if (!groupId) {
    return;
  }
  const account = {
    payoutAccountRef: accountRef,
    isPayoutReady:
      await requirePaymentGateway(context).isAccountReady(accountRef),
  };
  await runTransaction(context, async transaction => {
    const group = await lockGroup(transaction, groupId, 'update');
    const onboarding = await queries.selectOnboarding(transaction.db, groupId);
    if (group.payoutAccountRef === accountRef) {
      await setPayoutAccount(transaction, groupId, account);
    } else if (onboarding?.accountRef === accountRef && account.isPayoutReady) {
      await setPayoutAccount(transaction, groupId, account);
      await queries.deleteOnboarding(transaction.db, groupId);
      await publishEvent(
        {...transaction, actorId: onboarding.startedBy},
        'payoutAccountReplaced',
        {groupId},
      );
    }
  });
}

export async function syncPayoutAccount(
  context: ServiceContext,
  groupId: string,
): Promise<PayoutAccount> {
  const {payoutAccountRef} = await getGroupRow(context, groupId);
  const onboarding = await queries.selectOnboarding(context.db, groupId);
  for (const accountRef of [payoutAccountRef, onboarding?.accountRef]) {
    if (accountRef) {
      await syncAccount(context, accountRef);
    }
  }
  return getPayoutAccount(context, groupId);
}

/** Otherwise a former admin could finish onboarding later and receive the group's money. */
export async function abandonOnboarding(
  {db}: ServiceContext,
  groupId: string,
  userId: string,
): Promise<void> {
  if ((await queries.selectOnboarding(db, groupId))?.startedBy === userId) {
    await queries.deleteOnboarding(db, groupId);
  }
}
