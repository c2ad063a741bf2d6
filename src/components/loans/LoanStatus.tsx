import type {Reservation, ReservationStatus} from '@lendcrate/domain';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layoutStyles, spacing, type Tone} from '../../theme';
import {StatusBadge} from '../common/StatusBadge';
import {Text} from '../common/Text';
import {PaymentCountdown} from './PaymentCountdown';
import {useLoanText} from './useLoanText';

const tonesByStatus: Record<ReservationStatus, Tone> = {
  pending_payment: 'warning',
  reserved: 'primary',
  on_loan: 'success',
  overdue: 'error',
  returned_pending: 'warning',
  returned: 'neutral',
  cancelled: 'neutral',
};

/** Renders children after the status badge, on the same wrapping line. */
export function LoanStatus({
  reservation,
  children,
}: PropsWithChildren<{reservation: Reservation}>): ReactElement {
  const {t} = useTranslation();
  const {status} = reservation;
  const description = useLoanText().describeStatus(reservation);
  return (
    <View style={[layoutStyles.wrappingRow, styles.row]}>
      <StatusBadge
        title={t(`loans.statuses.${status}`)}
        tone={tonesByStatus[status]}
      />
      {children}
      {status === 'pending_payment' && (
        <PaymentCountdown reservationId={reservation.id} />
      )}
      {description ? (
        <Text color={status === 'overdue' ? 'error' : 'secondaryText'}>
          {description}
        </Text>
      ) : null}
      {reservation.conditionNote !== null && (
        <StatusBadge
          icon="build"
          tone="warning"
          title={t('loans.condition.reported')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({row: {rowGap: spacing.xs}});
