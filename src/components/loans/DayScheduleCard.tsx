import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useDaySchedule} from '../../hooks/useLending';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import type {ItemReference} from '../../services/lendingApi';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {QueryState} from '../common/QueryState';
import {DayScheduleDetails} from './DayScheduleDetails';
import {TimeZoneNote} from './TimeZoneNote';

interface DayScheduleCardProps {
  item: ItemReference;
  date: string;
  timeZone: string;
}

export function DayScheduleCard({
  item,
  date,
  timeZone,
}: DayScheduleCardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const {formatDate} = useFormatters();
  const query = useDaySchedule(item, date);
  const hasFreeUnits =
    query.data !== undefined &&
    [query.data, ...query.data.slots].some(
      ({availableQty}) => availableQty > 0,
    );

  return (
    <Card
      title={formatDate(date)}
      action={
        hasFreeUnits && (
          <Button
            variant="text"
            compact
            title={t('loans.calendar.chooseDay')}
            disabled={!isOnline}
            onPress={() =>
              navigation.navigate('Reserve', {...item, startDate: date})
            }
          />
        )
      }>
      <QueryState query={query} compact>
        {schedule => (
          <>
            <DayScheduleDetails schedule={schedule} />
            {schedule.slots.length > 0 && <TimeZoneNote timeZone={timeZone} />}
          </>
        )}
      </QueryState>
    </Card>
  );
}
