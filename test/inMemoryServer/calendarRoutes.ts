import {
  availabilityQuerySchema,
  convertToLocalPeriod,
  dayScheduleQuerySchema,
  findNextAvailablePeriod,
  getLatestStartDate,
  getLocalDate,
  getSlotTime,
  listDayAvailability,
  listSlotAvailability,
  parseInput,
  proposeLoanPeriod,
} from '@lendcrate/domain';
import {buildSchedule, requireItem} from './items';
import {convertToReservation, listOwnReservations} from './reservations';

const loadSchedule = context =>
  buildSchedule(context.store, requireItem(context, context.params.id));

export const calendarRoutes = {
  'GET /items/:id/availability': context => ({
    data: listDayAvailability(
      loadSchedule(context),
      parseInput(availabilityQuerySchema, context.query),
    ),
  }),

  'GET /items/:id/schedule': context => {
    const {date} = parseInput(dayScheduleQuerySchema, context.query);
    const schedule = loadSchedule(context);
    return {
      ...listDayAvailability(schedule, {startDate: date, endDate: date})[0],
      slots: schedule.item.hourly ? listSlotAvailability(schedule, date) : [],
      reservations: schedule.reservations
        .map(reservation => convertToReservation(context, reservation))
        .filter(({startDate, endDate}) => startDate <= date && date <= endDate),
    };
  },

  'GET /items/:id/lending': context => {
    const schedule = loadSchedule(context);
    const {item, now} = schedule;
    const today = getLocalDate(now, item.timeZone);
    const proposal = item.price ? null : proposeLoanPeriod(schedule, 1);
    const nextAvailable = findNextAvailablePeriod(schedule, {
      period: {startDate: today, endDate: today},
      qty: 1,
    });
    const reservations = listOwnReservations(context, {
      view: 'open',
      itemId: item.id,
    });
    const startedReservation = reservations.find(
      ({status, start, end}) =>
        status === 'reserved' && start <= now && now < end,
    );
    return {
      timeZone: item.timeZone,
      today,
      currentSlot: getSlotTime(now, item.timeZone),
      latestStartDate: getLatestStartDate(now, item.timeZone),
      borrowNow: proposal && convertToLocalPeriod(proposal),
      nextAvailableDate: nextAvailable?.startDate ?? null,
      isPayoutMissing: false,
      reservations: reservations.map(reservation =>
        convertToReservation(context, reservation),
      ),
      startedReservationId: startedReservation?.id ?? null,
    };
  },
};
