import {getMonth, countDays} from '@lendcrate/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {layoutStyles} from '../../theme';
import type {DateRange} from './calendarContext';
import {MonthCalendar, type MonthCalendarProps} from './MonthCalendar';
import {Text} from './Text';

interface DateRangePickerProps extends Partial<
  Omit<MonthCalendarProps, 'selection' | 'onSelectDate'>
> {
  today: string;
  value: DateRange | null;
  onChange: (range: DateRange) => void;
}

/** The first press selects one day; a second press on a later day extends the range to it. */
export function DateRangePicker({
  value,
  onChange,
  ...calendarProps
}: DateRangePickerProps): ReactElement {
  const {t} = useTranslation();
  const {formatPeriod} = useFormatters();
  const [month, setMonth] = useState(
    getMonth(value?.startDate ?? calendarProps.today),
  );
  const [anchorDate, setAnchorDate] = useState(value?.startDate ?? null);
  const isChoosingEnd =
    anchorDate !== null &&
    value?.startDate === anchorDate &&
    value.endDate === anchorDate;

  function handleSelectDate(date: string): void {
    const completesRange = isChoosingEnd && date >= anchorDate;
    setAnchorDate(completesRange ? null : date);
    onChange({startDate: completesRange ? anchorDate : date, endDate: date});
  }

  function getCaption(): string {
    if (!value) {
      return t('common.calendar.chooseFirstDay');
    }
    const count = countDays(value.startDate, value.endDate);
    return isChoosingEnd
      ? t('common.calendar.chooseLastDay')
      : `${formatPeriod(value)} · ${t('common.calendar.dayCount', {count})}`;
  }

  return (
    <View style={layoutStyles.compactColumn}>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        {...calendarProps}
        selection={value}
        onSelectDate={handleSelectDate}
      />
      <Text color="secondaryText" centered aria-live="polite">
        {getCaption()}
      </Text>
    </View>
  );
}
