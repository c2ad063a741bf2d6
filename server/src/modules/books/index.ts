import type {ServerModule} from '../../core/serverModule';
import {bookRoutes} from './routes';

export const booksModule: ServerModule = {routes: bookRoutes};
