import type {ItemLending} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ItemReference} from '../../services/lendingApi';
import {DateRangePicker} from '../common/DateRangePicker';
import {MonthCalendar} from '../common/MonthCalendar';
import {QueryFallback} from '../common/QueryFallback';
import {SegmentedControl} from '../common/SegmentedControl';
import type {PeriodDraft} from './periodDraft';
import {TimeRangeFields} from './TimeRangeFields';
import {TimeZoneNote} from './TimeZoneNote';
import {useAvailabilityCalendar} from './useAvailabilityCalendar';

interface PeriodPickerProps {
  /** The calendar shows the fewest units left among items; the first one supplies the slots. */
  items: ItemReference[];
  lending: ItemLending;
  allowsHourly: boolean;
  value: PeriodDraft;
  onChange: (draft: PeriodDraft) => void;
}

export function PeriodPicker({
  items,
  lending,
  allowsHourly,
  value,
  onChange,
}: PeriodPickerProps): ReactElement {
  const {t} = useTranslation();
  const {today} = lending;
  const date = value.dates?.startDate;
  const [firstItem] = items;
  const {calendarProps, failedQuery} = useAvailabilityCalendar(
    items,
    date ?? today,
  );
  const sharedProps = {...calendarProps, today, minDate: today};

  function selectHourlyDate(startDate: string): void {
    onChange({
      ...value,
      isHourly: true,
      dates: {startDate, endDate: startDate},
    });
  }

  return (
    <>
      {(allowsHourly || value.isHourly) && (
        <SegmentedControl
          label={t('loans.reserve.mode')}
          options={[
            {value: false, label: t('loans.reserve.byDay')},
            {value: true, label: t('loans.reserve.byHour')},
          ]}
          value={value.isHourly}
          onChange={isHourly =>
            isHourly
              ? selectHourlyDate(date ?? today)
              : onChange({...value, isHourly})
          }
        />
      )}
      {value.isHourly ? (
        <MonthCalendar
          {...sharedProps}
          selection={value.dates}
          onSelectDate={selectHourlyDate}
        />
      ) : (
        <DateRangePicker
          {...sharedProps}
          value={value.dates}
          onChange={dates => onChange({...value, dates})}
        />
      )}
      {failedQuery && <QueryFallback query={failedQuery} compact />}
      {value.isHourly && date && firstItem ? (
        <>
          <TimeRangeFields
            item={firstItem}
            date={date}
            showsAvailability={items.length === 1}
            value={value}
            onChange={times => onChange({...value, ...times})}
          />
          <TimeZoneNote timeZone={lending.timeZone} />
        </>
      ) : null}
    </>
  );
}
