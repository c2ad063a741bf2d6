import type {ServerModule} from '../../core/serverModule';

export const commentsModule: ServerModule = {};
