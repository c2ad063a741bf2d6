import type {ServerModule} from '../../core/serverModule';

export const itemsModule: ServerModule = {};
