import {getInterval} from '@lendcrate/domain';
import {getTimestamp} from './periods';

/** A ReservationState from a period with optional qty, status and fee. */
export function buildState(
  {qty = 1, status = 'reserved', fee = 0, ...period},
  timeZone = 'UTC',
) {
  return {
    id: 'reservation-1',
    ...getInterval(period, timeZone),
    isHourly: 'date' in period,
    qty,
    status,
    fee,
  };
}

export function buildSchedule({
  reservations = [],
  blockedRanges = [],
  now = getTimestamp(1),
  ...settings
} = {}) {
  const item = {
    id: 'item-1',
    name: 'Tripod',
    timeZone: 'UTC',
    stock: 1,
    maxDays: 14,
    graceBefore: 0,
    graceAfter: 0,
    hourly: true,
    price: null,
    ...settings,
  };
  return {
    item,
    reservations: reservations.map(fields => buildState(fields, item.timeZone)),
    blockedRanges: blockedRanges.map(period =>
      getInterval(period, item.timeZone),
    ),
    now: new Date(now).getTime(),
  };
}
