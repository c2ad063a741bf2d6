import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePayoutAccount} from '../../hooks/usePayoutAccount';
import {Callout} from '../common/Callout';

/** It has no link: onboarding leaves the page, which would discard the form around it. */
export function PayoutPrompt({
  groupId,
}: {
  groupId: string;
}): ReactElement | null {
  const {t} = useTranslation();
  const status = usePayoutAccount(groupId).data?.status;
  if (!status || status === 'ready') {
    return null;
  }
  const isActionable = status === 'none' || status === 'restricted';
  return (
    <Callout
      tone="warning"
      message={
        isActionable
          ? t('payments.payout.prompt')
          : t(`payments.payout.explanations.${status}`)
      }
    />
  );
}
