import {
  availabilityCalendarSchema,
  availabilityQuerySchema,
  dayScheduleQuerySchema,
  dayScheduleSchema,
  idParamsSchema,
  itemLendingSchema,
  lendingAccessSchema,
} from '@lendcrate/domain';
import {defineRoute} from '../../http/defineRoute';
import {selectFailureLimit} from './access';
import {
  getAvailabilityCalendar,
  getDaySchedule,
  getItemLending,
} from './calendarService';

export const calendarRoutes = [
  defineRoute({
    method: 'get',
    path: '/items/:id/availability',
    summary: 'List the units of an item that are free on each day',
    permission: 'session',
    params: idParamsSchema,
    query: availabilityQuerySchema,
    response: availabilityCalendarSchema,
    failureLimit: ({query}) => selectFailureLimit(query),
    handle: ({context, caller, params, query}) =>
      getAvailabilityCalendar(context, caller, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/items/:id/schedule',
    summary: "Get one day's reservations and 30-minute slots",
    permission: 'session',
    params: idParamsSchema,
    query: dayScheduleQuerySchema,
    response: dayScheduleSchema,
    failureLimit: ({query}) => selectFailureLimit(query),
    handle: ({context, caller, params, query}) =>
      getDaySchedule(context, caller, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/items/:id/lending',
    summary:
      "Get an item's local time, its Borrow now proposal and the caller's open reservations",
    permission: 'session',
    params: idParamsSchema,
    query: lendingAccessSchema,
    response: itemLendingSchema,
    failureLimit: ({query}) => selectFailureLimit(query),
    handle: ({context, caller, params, query}) =>
      getItemLending(context, caller, params.id, query),
  }),
];
