import type {ServerModule} from '../../core/serverModule';
import {accountRoutes} from './routes';

export const accountsModule: ServerModule = {routes: accountRoutes};
