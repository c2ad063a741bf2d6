import {addMonths, getMonth, listDates} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {layoutStyles, spacing} from '../../theme';
import {IconButton} from './IconButton';
import {Text} from './Text';

/** Two weeks from a Sunday, from which the weekday names are formatted. */
const REFERENCE_DATES = listDates('2023-01-01', '2023-01-14');

export interface CalendarHeaderProps {
  /** YYYY-MM */
  month: string;
  /** 0 is Sunday. */
  firstWeekday: number;
  onMonthChange: (month: string) => void;
  minDate?: string;
  maxDate?: string;
}

export function CalendarHeader({
  month,
  firstWeekday,
  onMonthChange,
  minDate,
  maxDate,
}: CalendarHeaderProps): ReactElement {
  const {t} = useTranslation();
  const {formatMonth, formatWeekday} = useFormatters();
  return (
    <View>
      <View style={layoutStyles.row}>
        <IconButton
          icon="chevron-left"
          label={t('common.calendar.previousMonth')}
          disabled={minDate !== undefined && month <= getMonth(minDate)}
          onPress={() => onMonthChange(addMonths(month, -1))}
        />
        <Text
          variant="label"
          color="primary"
          centered
          aria-live="polite"
          style={layoutStyles.fill}>
          {formatMonth(month)}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('common.calendar.nextMonth')}
          disabled={maxDate !== undefined && month >= getMonth(maxDate)}
          onPress={() => onMonthChange(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {REFERENCE_DATES.slice(firstWeekday, firstWeekday + 7).map(date => (
          <Text
            key={date}
            variant="caption"
            centered
            numberOfLines={1}
            style={layoutStyles.fill}>
            {formatWeekday(date)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: {flexDirection: 'row', paddingVertical: spacing.xs},
});
