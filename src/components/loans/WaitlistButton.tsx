import type {QuoteInput} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCreateWaitlistEntry} from '../../hooks/useWaitlist';
import {Button} from '../common/Button';
import {Callout} from '../common/Callout';
import {LoanError} from './LoanError';

/** Shows the outcome for the input that it was pressed with; change key to reset it. */
export function WaitlistButton({input}: {input: QuoteInput}): ReactElement {
  const {t} = useTranslation();
  const creation = useCreateWaitlistEntry();
  if (creation.isSuccess) {
    return (
      <Callout
        tone="success"
        icon="notifications-active"
        message={t('loans.waitlist.joined')}
      />
    );
  }
  return (
    <>
      <Button
        variant="text"
        compact
        icon="notifications-active"
        title={t('loans.waitlist.join')}
        loading={creation.isPending}
        onPress={() => creation.mutate(input)}
      />
      <LoanError error={creation.error} />
    </>
  );
}
