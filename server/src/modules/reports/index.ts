import type {ServerModule} from '../../core/serverModule';

export const reportsModule: ServerModule = {};
