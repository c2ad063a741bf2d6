import type {ServerModule} from '../../core/serverModule';

export const cardsModule: ServerModule = {};
