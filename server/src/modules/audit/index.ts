import type {ServerModule} from '../../core/serverModule';
import {auditEventHandlers} from './eventHandlers';
import {auditRoutes} from './routes';

export const auditModule: ServerModule = {
  routes: auditRoutes,
  eventHandlers: auditEventHandlers,
};
