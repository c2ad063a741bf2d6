import type {ServerModule} from '../../core/serverModule';

export const messagesModule: ServerModule = {};
