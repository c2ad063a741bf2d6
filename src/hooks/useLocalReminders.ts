import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../context/PlatformContext';
import {useSession} from '../context/SessionContext';
import {reconcileLocalReminders} from '../services/localReminders';
import {fetchReminderAlerts} from '../services/notificationsApi';
import {useFormatters} from './useFormatters';
import {
  LOAN_REFETCH_INTERVAL_MS,
  uncachedQueryOptions,
} from './useReservations';

/** Reconciles the device's alerts with the server's after every fetch. A shared device schedules none for a card. */
export function useLocalReminders(): void {
  const {t} = useTranslation();
  const {formatPeriod} = useFormatters();
  const {reminderScheduler: scheduler} = usePlatform();
  const {isCardSession} = useSession();
  const {data: page, dataUpdatedAt} = useQuery({
    queryKey: ['reservations', 'reminders'],
    queryFn: ({signal}) => fetchReminderAlerts(signal),
    enabled: scheduler.maxPendingCount > 0 && !isCardSession,
    refetchInterval: LOAN_REFETCH_INTERVAL_MS,
    ...uncachedQueryOptions,
  });

  useEffect(() => {
    if (!page) {
      return;
    }
    const controller = new AbortController();
    reconcileLocalReminders({
      scheduler,
      channelName: t('notifications.categories.reminders'),
      signal: controller.signal,
      reminders: page.data.map(
        ({kind, reservationId, itemName, period, alertAt}) => ({
          id: `${reservationId}:${kind}`,
          reservationId,
          title: t(`notifications.kinds.${kind}`, {itemName}),
          body: formatPeriod(period),
          alertAtMs: Date.parse(alertAt),
        }),
      ),
    }).catch((error: unknown) =>
      console.warn(
        'Local reminders were not reconciled; the next fetch retries',
        error,
      ),
    );
    return () => controller.abort();
  }, [page, dataUpdatedAt, scheduler, t, formatPeriod]);
}
