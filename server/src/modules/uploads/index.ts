import type {ServerModule} from '../../core/serverModule';

export const uploadsModule: ServerModule = {};
