import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {useDaySchedule} from '../../hooks/useLending';
import type {ItemReference} from '../../services/lendingApi';
import {layoutStyles} from '../../theme';
import {QueryFallback} from '../common/QueryFallback';
import {SelectField} from '../common/SelectField';
import type {PeriodDraft} from './periodDraft';
import {useAvailabilityAnnotation} from './useAvailabilityAnnotation';

const DEFAULT_SLOT_COUNT = 2;
const INITIAL_SCROLL_TIME = '08:00';

type TimeRange = Pick<PeriodDraft, 'startTime' | 'endTime'>;

interface TimeRangeFieldsProps {
  item: ItemReference;
  date: string;
  /** Shows the units left beside each start time. */
  showsAvailability: boolean;
  value: TimeRange;
  onChange: (range: TimeRange) => void;
}

export function TimeRangeFields({
  item,
  date,
  showsAvailability,
  value,
  onChange,
}: TimeRangeFieldsProps): ReactElement {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const describeAvailability = useAvailabilityAnnotation();
  const query = useDaySchedule(item, date);
  if (!query.data) {
    return <QueryFallback query={query} compact />;
  }
  const {slots, isBlocked} = query.data;

  function listEndTimes(startTime = ''): string[] {
    return slots
      .map(slot => slot.endTime)
      .filter(endTime => endTime > startTime);
  }

  function changeStartTime(startTime: string): void {
    const endTimes = listEndTimes(startTime);
    const endTime =
      endTimes.find(time => time === value.endTime) ??
      endTimes.slice(0, DEFAULT_SLOT_COUNT).at(-1);
    onChange({startTime, endTime});
  }

  return (
    <View style={layoutStyles.row}>
      <SelectField
        label={t('loans.reserve.startTime')}
        searchable={false}
        options={slots.map(({startTime, availableQty}) => ({
          value: startTime,
          label: formatTime(startTime),
          description: showsAvailability
            ? describeAvailability([{availableQty, isBlocked}]).text
            : undefined,
        }))}
        value={value.startTime}
        initialScrollValue={INITIAL_SCROLL_TIME}
        onChange={changeStartTime}
        containerStyle={layoutStyles.fill}
      />
      <SelectField
        label={t('loans.reserve.endTime')}
        searchable={false}
        options={listEndTimes(value.startTime).map(endTime => ({
          value: endTime,
          label: formatTime(endTime),
        }))}
        value={value.endTime}
        initialScrollValue={INITIAL_SCROLL_TIME}
        onChange={endTime => onChange({startTime: value.startTime, endTime})}
        containerStyle={layoutStyles.fill}
      />
    </View>
  );
}
