import type {ServerModule} from '../../core/serverModule';

export const notificationsModule: ServerModule = {};
