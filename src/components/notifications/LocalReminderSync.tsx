import {useEffect} from 'react';
import {usePlatform} from '../../context/PlatformContext';
import {useLocalReminders} from '../../hooks/useLocalReminders';
import {navigationRef} from '../../navigation/navigationRef';

/** The press that launches the app can arrive before the navigator has mounted. */
function openReservation(reservationId: string): void {
  if (navigationRef.isReady()) {
    navigationRef.navigate('Reservation', {reservationId});
    return;
  }
  const removeListener = navigationRef.addListener('ready', () => {
    removeListener();
    openReservation(reservationId);
  });
}

export function LocalReminderSync(): null {
  const {reminderScheduler} = usePlatform();
  useLocalReminders();
  useEffect(
    () => reminderScheduler.subscribeToPresses(openReservation),
    [reminderScheduler],
  );
  return null;
}
