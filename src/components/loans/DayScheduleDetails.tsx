import type {
  DaySchedule,
  ScheduleEntry,
  SlotAvailability,
} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {layoutStyles} from '../../theme';
import {BorderedRow} from '../common/BorderedRow';
import {Callout} from '../common/Callout';
import {Icon} from '../common/Icon';
import {Text} from '../common/Text';
import {mergeSlots} from './slots';
import {useAvailabilityAnnotation} from './useAvailabilityAnnotation';
import {useLoanText} from './useLoanText';

export function DayScheduleDetails({
  schedule,
}: {
  schedule: DaySchedule;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatPeriod, formatTime} = useFormatters();
  const {formatNameWithQty, formatBorrowerName} = useLoanText();
  const describeAvailability = useAvailabilityAnnotation();
  const {isBlocked, availableQty, reservations, slots} = schedule;

  function getBorrowerText({isOwn, borrowerName}: ScheduleEntry): string {
    if (isOwn) {
      return t('loans.calendar.ownReservation');
    }
    return borrowerName === null
      ? t('loans.statuses.reserved')
      : formatBorrowerName(borrowerName);
  }

  function renderEntry(entry: ScheduleEntry, index: number): ReactElement {
    const reservationId = entry.id;
    return (
      <BorderedRow
        key={reservationId ?? index}
        icon="person"
        title={formatNameWithQty(getBorrowerText(entry), entry.qty)}
        subtitle={formatPeriod(entry)}
        onPress={
          reservationId
            ? () => navigation.navigate('Reservation', {reservationId})
            : undefined
        }
      />
    );
  }

  function renderSlot(slot: SlotAvailability): ReactElement {
    const {text, label = text, color} = describeAvailability([slot]);
    return (
      <View key={slot.startTime} style={layoutStyles.row}>
        <Icon name="schedule" size={18} color="secondaryText" />
        <Text
          style={
            layoutStyles.fill
          }>{`${formatTime(slot.startTime)} – ${formatTime(slot.endTime)}`}</Text>
        <Text bold color={color}>
          {label}
        </Text>
      </View>
    );
  }

  return (
    <>
      {isBlocked ? (
        <Callout
          tone="neutral"
          icon="block"
          message={t('loans.calendar.blockedDay')}
        />
      ) : (
        mergeSlots(slots).map(renderSlot)
      )}
      {reservations.map(renderEntry)}
      {reservations.length === 0 && !isBlocked && (
        <Text color="secondaryText">
          {availableQty > 0
            ? t('loans.calendar.noReservations')
            : t('loans.calendar.heldDay')}
        </Text>
      )}
    </>
  );
}
