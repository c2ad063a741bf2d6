import type {LocalPeriod, WaitlistEntry} from '@lendcrate/domain';
import type {DraftParams, RootStackParamList} from '../../navigation/types';
import {getItemReference} from './itemReferences';

/** qty can come from an edited URL. */
export function parseQtyParam({qty}: DraftParams): number {
  return Math.max(1, Math.trunc(Number(qty)) || 1);
}

export function buildPeriodParams({
  startDate,
  endDate,
  startTime,
  endTime,
}: LocalPeriod): DraftParams {
  return startTime && endTime
    ? {startDate, startTime, endTime}
    : {startDate, endDate};
}

export function getWaitlistReserveParams(
  entry: Omit<WaitlistEntry, 'id' | 'itemName'>,
): RootStackParamList['Reserve'] {
  return {
    ...getItemReference(entry),
    ...buildPeriodParams(entry),
    qty: entry.qty,
  };
}
