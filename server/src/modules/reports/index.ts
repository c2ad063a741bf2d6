import type {ServerModule} from '../../core/serverModule';
import {reportRoutes} from './routes';

export const reportsModule: ServerModule = {routes: reportRoutes};
