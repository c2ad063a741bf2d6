import type {DayAvailability} from '@lendcrate/domain';
import {useTranslation} from 'react-i18next';
import type {DayAnnotation} from '../common/calendarContext';

/** The widest figure that fits under a day number. */
const MAX_DISPLAYED_QTY = 99;

type Availability = Pick<DayAvailability, 'availableQty' | 'hasFreeSlot'> & {
  isBlocked?: boolean;
};

/** Returns a function that describes the most restrictive of one or more availabilities. */
export function useAvailabilityAnnotation(): (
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
    if (
      qty === 0 &&
      availabilities.every(day => day.availableQty > 0 || day.hasFreeSlot)
    ) {
      return {
        text: t('loans.calendar.partlyBooked'),
        label: t('loans.calendar.partlyBookedLabel'),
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
