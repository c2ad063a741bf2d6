import {
  buildTimeline,
  convertToLocalPeriod,
  findNextAvailablePeriod,
  getAvailability,
  getDayInterval,
  getLatestStartDate,
  getLocalDate,
  getSlotTime,
  listDayAvailability,
  listSlotAvailability,
  proposeLoanPeriod,
  type AvailabilityCalendar,
  type AvailabilityQuery,
  type DaySchedule,
  type DayScheduleQuery,
  type ItemLending,
  type LendingAccess,
} from '@lendcrate/domain';
import type {Caller} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import {convertToReservation, convertToScheduleEntry} from './converters';
import {listBorrowerItemDetails, listDayDetails} from './queries';
import {
  getPeriodWindow,
  getReservableWindow,
  isPayoutMissing,
  loadVisibleSchedule,
} from './scheduleService';

export async function getAvailabilityCalendar(
  context: ServiceContext,
  caller: Caller,
  itemId: string,
  query: AvailabilityQuery,
): Promise<AvailabilityCalendar> {
  const schedule = await loadVisibleSchedule(
    context,
    caller,
    {...query, itemId},
    getPeriodWindow(query),
  );
  return {data: listDayAvailability(schedule, query)};
}

export async function getDaySchedule(
  context: ServiceContext,
  caller: Caller,
  itemId: string,
  {date, ...access}: DayScheduleQuery,
): Promise<DaySchedule> {
  const period = {startDate: date, endDate: date};
  const schedule = await loadVisibleSchedule(
    context,
    caller,
    {...access, itemId},
    getPeriodWindow(period),
  );
  const day = getDayInterval(period, schedule.item.timeZone);
  const dayDetails = await listDayDetails(
    context.db,
    itemId,
    day,
    schedule.now,
  );
  return {
    date,
    ...getAvailability(buildTimeline(schedule), day),
    slots: schedule.item.hourly ? listSlotAvailability(schedule, date) : [],
    reservations: dayDetails.map(details =>
      convertToScheduleEntry(caller, details),
    ),
  };
}

export async function getItemLending(
  context: ServiceContext,
  caller: Caller,
  itemId: string,
  access: LendingAccess,
): Promise<ItemLending> {
  const schedule = await loadVisibleSchedule(
    context,
    caller,
    {...access, itemId},
    getReservableWindow(context),
  );
  const ownDetails = await listBorrowerItemDetails(
    context.db,
    caller.actorId,
    itemId,
  );
  const {item, now} = schedule;
  const today = getLocalDate(now, item.timeZone);
  const proposal =
    item.price || item.archivedAt ? null : proposeLoanPeriod(schedule, 1);
  const nextAvailable = findNextAvailablePeriod(schedule, {
    period: {startDate: today, endDate: today},
    qty: 1,
  });
  const started = ownDetails.find(
    ({reservation: {status, startAt, endAt}}) =>
      status === 'reserved' &&
      startAt.getTime() <= now &&
      now < endAt.getTime(),
  );
  return {
    timeZone: item.timeZone,
    today,
    currentSlot: getSlotTime(now, item.timeZone),
    latestStartDate: getLatestStartDate(now, item.timeZone),
    borrowNow: proposal && convertToLocalPeriod(proposal),
    nextAvailableDate:
      nextAvailable && convertToLocalPeriod(nextAvailable).startDate,
    isPayoutMissing: isPayoutMissing(context, item),
    reservations: ownDetails.map(details =>
      convertToReservation(context, caller, details),
    ),
    startedReservationId: started?.reservation.id ?? null,
  };
}
