import type {DayAvailability} from '@lendcrate/domain';
import {useTranslation} from 'react-i18next';
import type {DayAnnotation} from '../common/calendarContext';

/** The widest figure that fits under a day number. */
const MAX_DISPLAYED_QTY = 99;

type Availability = Pick<DayAvailability, 'availableQty'> & {
  isBlocked?: boolean;
};

/**
 * Returns a function that describes the most restrictive of one or more availabilities.
 * With isHourlyDay, availableQty is the minimum over a day's slots, so 0 can leave other slots free.
 */
export function useAvailabilityAnnotation({
  isHourlyDay = false,
}: {isHourlyDay?: boolean} = {}): (
  availabilities: Availability[],
) => DayAnnotation {
  const {t} = useTranslation();
  return availabilities => {
    if (availabilities.some(({isBlocked}) => isBlocked)) {
      return {text: t('loans.calendar.blocked'), color: 'secondaryText'};
    }
    const qty = Math.min(
      ...availabilities.map(({availableQty}) => availableQty),
    );
    if (qty === 0 && isHourlyDay) {
      return {
        text: t('loans.calendar.busy'),
        label: t('loans.calendar.busyLabel'),
        color: 'warning',
      };
    }
    if (qty === 0) {
      return {text: t('loans.calendar.booked'), color: 'error'};
    }
    const label = t('loans.calendar.unitsLeft', {qty});
    return {
      text: qty > MAX_DISPLAYED_QTY ? `${MAX_DISPLAYED_QTY}+` : label,
      label,
      color: 'success',
    };
  };
}
