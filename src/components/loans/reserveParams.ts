import type {LocalPeriod, WaitlistEntry} from '@lendcrate/domain';
import type {RootStackParamList} from '../../navigation/types';
import {getItemReference} from './itemReferences';

type ReserveParams = RootStackParamList['Reserve'];

export function buildPeriodParams({
  startDate,
  endDate,
  startTime,
  endTime,
}: LocalPeriod): Pick<ReserveParams, keyof LocalPeriod> {
  return startTime && endTime
    ? {startDate, startTime, endTime}
    : {startDate, endDate};
}

export function getWaitlistReserveParams(
  entry: Omit<WaitlistEntry, 'id' | 'itemName'>,
): ReserveParams {
  return {
    ...getItemReference(entry),
    ...buildPeriodParams(entry),
    qty: entry.qty,
  };
}
