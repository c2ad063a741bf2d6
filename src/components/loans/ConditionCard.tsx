import {DEFAULT_REPAIR_DAYS, type Reservation} from '@lendcrate/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useBlockForRepair} from '../../hooks/useReservations';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {SettingsRow} from '../common/SettingsRow';
import {Text} from '../common/Text';
import {useToast} from '../common/ToastProvider';
import {LoanError} from './LoanError';
import {useConflictConfirmation} from './useConflictConfirmation';

export function ConditionCard({
  reservation,
}: {
  reservation: Reservation;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const {id: reservationId, itemName, conditionNote, actions} = reservation;
  const mutation = useBlockForRepair(reservationId);
  const sendWithConfirmation = useConflictConfirmation();
  const [error, setError] = useState<unknown>(null);

  async function blockItem(): Promise<void> {
    setError(null);
    const saved = await sendWithConfirmation(
      confirmConflicts => mutation.mutateAsync({confirmConflicts}),
      t('loans.condition.blockAnyway'),
    ).catch(setError);
    if (saved) {
      showToast(
        t('loans.condition.blocked', {itemName, dayCount: DEFAULT_REPAIR_DAYS}),
      );
    }
  }

  return (
    <Card title={t('loans.condition.title')}>
      {conditionNote ? <Text selectable>{conditionNote}</Text> : null}
      <SettingsRow
        icon="photo-library"
        title={t('loans.condition.viewPhotos')}
        onPress={() => navigation.navigate('Messages', {reservationId})}
      />
      {actions.includes('blockForRepair') && (
        <>
          <LoanError error={error} onRetry={blockItem} />
          <Button
            icon="build"
            title={t('loans.actions.blockForRepair')}
            disabled={!isOnline}
            loading={mutation.isPending}
            onPress={blockItem}
          />
          <Text variant="caption">
            {t('loans.condition.repairHint', {dayCount: DEFAULT_REPAIR_DAYS})}
          </Text>
        </>
      )}
    </Card>
  );
}
