import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useReservation} from '../../hooks/useReservations';
import {Text} from '../common/Text';

/** Counts down from the time of the response, so the device's clock need not match the server's. */
export function PaymentCountdown({
  reservationId,
}: {
  reservationId: string;
}): ReactElement | null {
  const {t} = useTranslation();
  const {data, dataUpdatedAt} = useReservation(reservationId);
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const intervalId = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(intervalId);
  }, []);

  if (!data || data.paymentSecondsLeft === null) {
    return null;
  }
  const elapsedSeconds = Math.max(0, Math.floor((now - dataUpdatedAt) / 1000));
  const secondsLeft = data.paymentSecondsLeft - elapsedSeconds;
  const duration = `${Math.floor(secondsLeft / 60)}:${String(secondsLeft % 60).padStart(2, '0')}`;
  return (
    <Text role="timer" color="warning">
      {secondsLeft > 0
        ? t('loans.deadlines.timeLeftToPay', {duration})
        : t('loans.deadlines.paymentExpired')}
    </Text>
  );
}
