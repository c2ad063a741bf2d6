import type {ServerModule} from '../../core/serverModule';
import {importRoutes} from './routes';

export const importsModule: ServerModule = {routes: importRoutes};
