import type {ServerModule} from '../../core/serverModule';
import {folderRoutes} from './routes';

export const foldersModule: ServerModule = {routes: folderRoutes};
