import type {ServerModule} from '../../core/serverModule';
import {cardRoutes} from './routes';

export const cardsModule: ServerModule = {routes: cardRoutes};
