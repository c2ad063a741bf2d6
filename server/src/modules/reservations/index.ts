import type {ServerModule} from '../../core/serverModule';

export const reservationsModule: ServerModule = {};
