import type {Reservation} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useBatchTransition} from '../../hooks/useReservationBatches';
import type {BatchTransition} from '../../services/reservationBatchesApi';
import {layoutStyles} from '../../theme';
import {Button} from '../common/Button';
import {Icon} from '../common/Icon';
import {Text} from '../common/Text';
import {useToast} from '../common/ToastProvider';
import {LoanError} from './LoanError';

const BATCH_TRANSITIONS: BatchTransition[] = ['pickup', 'return'];

interface BatchActionsProps {
  batchId: string;
  reservations: Reservation[];
}

/** Offers each transition that applies to at least two of reservations. */
export function BatchActions({
  batchId,
  reservations,
}: BatchActionsProps): ReactElement | null {
  const {t} = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const mutation = useBatchTransition(batchId);
  const transitions = BATCH_TRANSITIONS.filter(
    transition =>
      reservations.filter(({actions}) => actions.includes(transition)).length >
      1,
  );
  const hasStarted = reservations.some(
    ({startDate, today}) => startDate <= today,
  );
  if (transitions.length === 0) {
    return null;
  }

  function sendTransition(transition: BatchTransition): void {
    mutation.mutate(transition, {
      onSuccess: () => showToast(t(`loans.batch.results.${transition}`)),
    });
  }

  return (
    <>
      <View style={layoutStyles.wrappingRow}>
        <Icon name="layers" size={20} color="secondaryText" />
        <Text color="secondaryText" style={layoutStyles.fill}>
          {t('loans.batch.together', {itemCount: reservations.length})}
        </Text>
        {transitions.map(transition => (
          <Button
            key={transition}
            compact
            variant={hasStarted ? 'filled' : 'outlined'}
            title={t(`loans.batch.actions.${transition}`)}
            disabled={!isOnline}
            loading={mutation.isPending}
            onPress={() => sendTransition(transition)}
          />
        ))}
      </View>
      {mutation.isError && (
        <LoanError
          error={mutation.error}
          namesItem
          onRetry={() => sendTransition(mutation.variables)}
        />
      )}
    </>
  );
}
