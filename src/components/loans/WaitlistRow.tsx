import type {WaitlistEntry} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useDeleteWaitlistEntry} from '../../hooks/useWaitlist';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {BorderedRow} from '../common/BorderedRow';
import {IconButton} from '../common/IconButton';
import {useToast} from '../common/ToastProvider';
import {LoanError} from './LoanError';
import {getWaitlistReserveParams} from './reserveParams';
import {useLoanText} from './useLoanText';

export function WaitlistRow({entry}: {entry: WaitlistEntry}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const {formatPeriod} = useFormatters();
  const {formatNameWithQty} = useLoanText();
  const deletion = useDeleteWaitlistEntry();
  const {itemName, qty} = entry;

  function deleteEntry(): void {
    deletion.mutate(entry.id, {
      onSuccess: () => showToast(t('loans.waitlist.removed', {itemName})),
    });
  }

  return (
    <BorderedRow
      icon="notifications-active"
      title={formatNameWithQty(itemName, qty)}
      subtitle={formatPeriod(entry)}
      onPress={() =>
        navigation.navigate('Reserve', getWaitlistReserveParams(entry))
      }
      trailing={
        <IconButton
          icon="delete"
          color="error"
          label={t('loans.waitlist.remove', {itemName})}
          disabled={!isOnline || deletion.isPending}
          onPress={deleteEntry}
        />
      }>
      {deletion.error && (
        <LoanError error={deletion.error} onRetry={deleteEntry} />
      )}
    </BorderedRow>
  );
}
