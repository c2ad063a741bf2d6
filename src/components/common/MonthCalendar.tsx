import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Calendar} from 'react-native-calendars';
import {usePlatform} from '../../context/PlatformContext';
import {spacing} from '../../theme';
import {getFirstWeekday} from '../../utils/firstWeekday';
import {CalendarContext, type CalendarDayOptions} from './calendarContext';
import {CalendarDay} from './CalendarDay';
import {CalendarHeader, type CalendarHeaderProps} from './CalendarHeader';
import {useDayFocus} from './useDayFocus';

export type MonthCalendarProps = Omit<CalendarHeaderProps, 'firstWeekday'> &
  CalendarDayOptions;

const calendarTheme = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 1,
};

function renderEmptyHeader(): null {
  return null;
}

/** Imports react-native-calendars, so only lazily loaded screens should import this file. */
export function MonthCalendar({
  month,
  onMonthChange,
  ...dayOptions
}: MonthCalendarProps): ReactElement {
  const firstWeekday = getFirstWeekday(
    usePlatform().getDeviceLocale().languageTag,
  );
  const dayFocus = useDayFocus(month, onMonthChange, dayOptions);
  return (
    <View style={styles.container}>
      {/* Outside Calendar, so the month buttons keep the focus when key remounts it. */}
      <CalendarHeader
        month={month}
        firstWeekday={firstWeekday}
        onMonthChange={onMonthChange}
        minDate={dayOptions.minDate}
        maxDate={dayOptions.maxDate}
      />
      <CalendarContext value={{...dayOptions, ...dayFocus}}>
        <Calendar
          key={month}
          current={`${month}-01`}
          firstDay={firstWeekday}
          hideExtraDays
          customHeader={renderEmptyHeader}
          dayComponent={CalendarDay}
          theme={calendarTheme}
          style={styles.calendar}
        />
      </CalendarContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {marginHorizontal: -spacing.sm},
  calendar: {paddingLeft: 0, paddingRight: 0},
});
