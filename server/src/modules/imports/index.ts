import type {ServerModule} from '../../core/serverModule';

export const importsModule: ServerModule = {};
