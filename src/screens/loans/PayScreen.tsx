import type {Reservation} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {PageContainer} from '../../components/common/PageContainer';
import {PageFallback} from '../../components/common/PageFallback';
import {CheckoutStep} from '../../components/payments/CheckoutStep';
import {FinalResult} from '../../components/payments/FinalResult';
import {UnpaidResult} from '../../components/payments/UnpaidResult';
import {useReservation} from '../../hooks/useReservations';
import type {ScreenProps} from '../../navigation/types';

/** params.checkout only says that the checkout was left. The result comes from the reservation's status. */
export default function PayScreen({
  route,
  navigation,
}: ScreenProps<'Pay'>): ReactElement {
  const {reservationId, checkout} = route.params;
  const query = useReservation(reservationId);

  function openReservation(): void {
    navigation.popTo('Reservation', {reservationId});
  }

  function renderStep(reservation: Reservation): ReactElement {
    const isPending = reservation.status === 'pending_payment';
    if (isPending && !checkout) {
      return (
        <CheckoutStep
          reservationId={reservationId}
          onReturn={result => navigation.setParams({checkout: result})}
        />
      );
    }
    return (
      <PageContainer centered>
        {isPending ? (
          <UnpaidResult
            reservation={reservation}
            onPay={() => navigation.setParams({checkout: undefined})}
            onOpenReservation={openReservation}
          />
        ) : (
          <FinalResult
            reservation={reservation}
            onOpenReservation={openReservation}
          />
        )}
      </PageContainer>
    );
  }

  return query.data ? renderStep(query.data) : <PageFallback query={query} />;
}
