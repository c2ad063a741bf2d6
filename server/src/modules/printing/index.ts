import type {ServerModule} from '../../core/serverModule';
import {printingRoutes} from './routes';

export const printingModule: ServerModule = {routes: printingRoutes};
