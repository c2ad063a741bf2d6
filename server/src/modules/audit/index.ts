import type {ServerModule} from '../../core/serverModule';

export const auditModule: ServerModule = {};
