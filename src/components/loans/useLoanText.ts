import {countDays, type LocalPeriod, type Reservation} from '@lendcrate/domain';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';

interface LoanText {
  /** The last day, or the end time of an hourly period. */
  formatEnd: (period: LocalPeriod) => string;
  /** Omits a qty of 1. */
  formatNameWithQty: (name: string, qty: number) => string;
  /** The server sends an empty name for a deleted account. */
  formatBorrowerName: (borrowerName: string) => string;
  /** The next deadline, or the reason for a cancellation. */
  describeStatus: (reservation: Reservation) => string | null;
}

export function useLoanText(): LoanText {
  const {t} = useTranslation();
  const {formatDate, formatTime} = useFormatters();

  function describeStart({today, startDate, startTime}: Reservation): string {
    const dayCount = countDays(today, startDate) - 1;
    if (dayCount <= 0) {
      return startTime
        ? t('loans.deadlines.startsAt', {time: formatTime(startTime)})
        : t('loans.deadlines.readyForPickup');
    }
    return dayCount === 1
      ? t('loans.deadlines.startsTomorrow')
      : t('loans.deadlines.startsInDays', {dayCount});
  }

  function describeEnd({today, endDate, endTime}: Reservation): string {
    const dayCount = countDays(today, endDate) - 1;
    if (dayCount < 0) {
      return t('loans.deadlines.late', {count: -dayCount});
    }
    if (dayCount === 0) {
      return endTime
        ? t('loans.deadlines.dueAt', {time: formatTime(endTime)})
        : t('loans.deadlines.dueToday');
    }
    return dayCount === 1
      ? t('loans.deadlines.dueTomorrow')
      : t('loans.deadlines.dueInDays', {dayCount});
  }

  function describeStatus(reservation: Reservation): string | null {
    switch (reservation.status) {
      case 'reserved':
        return describeStart(reservation);
      case 'on_loan':
      case 'overdue':
        return describeEnd(reservation);
      default:
        return (
          reservation.cancelReason &&
          t(`loans.cancelReasons.${reservation.cancelReason}`)
        );
    }
  }

  return {
    formatEnd: ({endDate, endTime}) =>
      endTime ? formatTime(endTime) : formatDate(endDate),
    formatNameWithQty: (name, qty) =>
      qty > 1 ? t('loans.nameWithQty', {name, qty}) : name,
    formatBorrowerName: borrowerName =>
      borrowerName || t('loans.deletedBorrower'),
    describeStatus,
  };
}
