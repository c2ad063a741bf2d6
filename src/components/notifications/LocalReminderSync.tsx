import {useEffect} from 'react';
import {usePlatform} from '../../context/PlatformContext';
import {useLocalReminders} from '../../hooks/useLocalReminders';
import {navigationRef} from '../../navigation/navigationRef';

/** Must be mounted while signed in, after the navigator is ready. */
export function LocalReminderSync(): null {
  const {reminderScheduler} = usePlatform();
  useLocalReminders();
  useEffect(
    () =>
      reminderScheduler.subscribeToPresses(reservationId =>
        navigationRef.navigate('Reservation', {reservationId}),
      ),
    [reminderScheduler],
  );
  return null;
}
