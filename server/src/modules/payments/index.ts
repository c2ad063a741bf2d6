import type {ServerModule} from '../../core/serverModule';
import {paymentEventHandlers} from './eventHandlers';
import {
  cancelUnpaidReservations,
  closeCancelledCheckouts,
  processPendingRefunds,
} from './jobs';
import {paymentRoutes} from './routes';

export const paymentsModule: ServerModule = {
  routes: paymentRoutes,
  scheduledJobs: [
    cancelUnpaidReservations,
    closeCancelledCheckouts,
    processPendingRefunds,
  ],
  eventHandlers: paymentEventHandlers,
};
