import type {ServerModule} from '../../core/serverModule';
import {itemEventHandlers} from './eventHandlers';
import {itemReadRoutes} from './readRoutes';
import {itemWriteRoutes} from './writeRoutes';

export const itemsModule: ServerModule = {
  routes: [...itemReadRoutes, ...itemWriteRoutes],
  eventHandlers: itemEventHandlers,
};
