import type {ServerModule} from '../../core/serverModule';
import {batchRoutes} from './batchRoutes';
import {calendarRoutes} from './calendarRoutes';
import {reservationEventHandlers} from './eventHandlers';
import {groupLoanRoutes} from './groupLoanRoutes';
import {cancelNoShowReservations, markOverdueLoans} from './jobs';
import {reservationRoutes} from './routes';
import {transitionRoutes} from './transitionRoutes';

export const reservationsModule: ServerModule = {
  routes: [
    ...reservationRoutes,
    ...transitionRoutes,
    ...calendarRoutes,
    ...groupLoanRoutes,
    ...batchRoutes,
  ],
  scheduledJobs: [markOverdueLoans, cancelNoShowReservations],
  eventHandlers: reservationEventHandlers,
};
