import {getMonth, type Reservation} from '@lendcrate/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsOnline} from '../../hooks/useIsOnline';
import {
  useExtendReservation,
  useExtensionOptions,
} from '../../hooks/useReservations';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {MonthCalendar} from '../common/MonthCalendar';
import {QueryFallback} from '../common/QueryFallback';
import {SelectField} from '../common/SelectField';
import {Text} from '../common/Text';
import {useToast} from '../common/ToastProvider';
import {ExtensionRefusal} from './ExtensionRefusal';
import {buildLoanEnd, getEndValue, listEndValues} from './loanEnds';
import {LoanError} from './LoanError';
import {OfflineNote} from './OfflineNote';
import {useLoanText} from './useLoanText';

export function ExtendForm({
  reservation,
}: {
  reservation: Reservation;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const {formatTime} = useFormatters();
  const {formatEnd} = useLoanText();
  const query = useExtensionOptions(reservation.id);
  const mutation = useExtendReservation(reservation.id);
  const [selectedValue, setSelectedValue] = useState<string>();
  const [month, setMonth] = useState<string>();
  if (!query.data) {
    return <QueryFallback query={query} />;
  }

  const {longestPeriod} = query.data;
  const {today, startDate, endTime} = reservation;
  const endValues = (longestPeriod ? listEndValues(longestPeriod) : []).filter(
    value =>
      value > getEndValue(reservation) && (endTime !== null || value >= today),
  );
  const endValue =
    endValues.find(value => value === selectedValue) ?? endValues[0];
  if (!longestPeriod || !endValue) {
    return <ExtensionRefusal reservation={reservation} />;
  }
  const loanEnd = buildLoanEnd(reservation, endValue);

  function extendLoan(): void {
    mutation.mutate(loanEnd, {
      onSuccess(saved) {
        showToast(
          t('loans.results.extend', {
            itemName: saved.itemName,
            end: formatEnd(saved),
          }),
        );
        navigation.goBack();
      },
    });
  }

  return (
    <Card title={t('loans.extend.newEnd')}>
      <Text color="secondaryText">
        {t('loans.extend.limit', {end: formatEnd(longestPeriod)})}
      </Text>
      {endTime ? (
        <SelectField
          label={t('loans.reserve.endTime')}
          icon="schedule"
          searchable={false}
          options={endValues.map(value => ({value, label: formatTime(value)}))}
          value={endValue}
          onChange={setSelectedValue}
        />
      ) : (
        <MonthCalendar
          month={month ?? getMonth(endValue)}
          onMonthChange={setMonth}
          today={today}
          minDate={endValues[0]}
          maxDate={longestPeriod.endDate}
          selection={{startDate, endDate: endValue}}
          onSelectDate={setSelectedValue}
        />
      )}
      <OfflineNote />
      <LoanError error={mutation.error} onRetry={extendLoan} />
      <Button
        title={t('loans.extend.submit', {
          end: formatEnd({...reservation, ...loanEnd}),
        })}
        disabled={!isOnline}
        loading={mutation.isPending}
        onPress={extendLoan}
      />
    </Card>
  );
}
