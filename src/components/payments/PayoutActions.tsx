import type {PayoutAccount} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../hooks/useIsOnline';
import {
  useStartOnboarding,
  useSyncPayoutAccount,
} from '../../hooks/usePayoutAccount';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {useConfirm} from '../common/ConfirmProvider';
import {InlineError} from '../common/InlineError';

interface PayoutActionsProps {
  groupId: string;
  account: PayoutAccount;
}

export function PayoutActions({
  groupId,
  account: {status, isOnboarding},
}: PayoutActionsProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirm();
  const onboardingMutation = useStartOnboarding(groupId);
  const replacementMutation = useStartOnboarding(groupId);
  const syncMutation = useSyncPayoutAccount(groupId);
  const isUnfinished = isOnboarding || status === 'restricted';

  function handleReplace(): void {
    requestConfirmation({
      title: t('payments.payout.replaceTitle'),
      message: t('payments.payout.replaceMessage'),
      confirmLabel: t('payments.payout.continue'),
      onConfirm: () => replacementMutation.mutateAsync({startOver: true}),
    });
  }

  const onboardingButton = (
    <Button
      title={t(
        isUnfinished ? 'payments.payout.continue' : 'payments.payout.setUp',
      )}
      loading={onboardingMutation.isPending}
      disabled={!isOnline}
      onPress={() => onboardingMutation.mutate({})}
    />
  );

  return (
    <>
      <InlineError error={onboardingMutation.error ?? syncMutation.error} />
      {isUnfinished && (
        <ButtonRow>
          <Button
            title={t('payments.payout.checkStatus')}
            variant="outlined"
            loading={syncMutation.isPending}
            disabled={!isOnline}
            onPress={() => syncMutation.mutate()}
          />
          {onboardingButton}
        </ButtonRow>
      )}
      {status === 'none' && !isOnboarding ? (
        onboardingButton
      ) : (
        <Button
          title={t('payments.payout.replace')}
          variant="text"
          disabled={!isOnline}
          onPress={handleReplace}
        />
      )}
    </>
  );
}
