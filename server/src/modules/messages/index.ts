import type {ServerModule} from '../../core/serverModule';
import {messageRoutes} from './routes';
import {storeConditionMessage, storeRequestMessage} from './service';

/** Messages are part of the loan record, so they outlive their author's account and their group. */
export const messagesModule: ServerModule = {
  routes: messageRoutes,
  eventHandlers: {
    reservationChanged: storeRequestMessage,
    conditionReported: storeConditionMessage,
  },
};
