import type {ItemLending} from '@lendcrate/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ItemReference} from '../../services/lendingApi';
import {Card} from '../common/Card';
import {MonthCalendar} from '../common/MonthCalendar';
import {QueryFallback} from '../common/QueryFallback';
import {DayScheduleCard} from './DayScheduleCard';
import {useAvailabilityCalendar} from './useAvailabilityCalendar';

interface ItemCalendarCardsProps {
  item: ItemReference;
  lending: ItemLending;
}

export function ItemCalendarCards({
  item,
  lending,
}: ItemCalendarCardsProps): ReactElement {
  const {t} = useTranslation();
  const {today, latestStartDate, timeZone} = lending;
  const [selectedDate, setSelectedDate] = useState(today);
  // today advances at midnight, and when a cached response is replaced.
  const date = selectedDate < today ? today : selectedDate;
  const {calendarProps, failedQuery} = useAvailabilityCalendar([item], date);

  return (
    <>
      <Card title={t('loans.calendar.title')}>
        <MonthCalendar
          {...calendarProps}
          today={today}
          minDate={today}
          maxDate={latestStartDate}
          selection={{startDate: date, endDate: date}}
          onSelectDate={setSelectedDate}
        />
        {failedQuery && <QueryFallback query={failedQuery} compact />}
      </Card>
      <DayScheduleCard item={item} date={date} timeZone={timeZone} />
    </>
  );
}
