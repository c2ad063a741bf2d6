import type {ServerModule} from '../../core/serverModule';

export const likesModule: ServerModule = {};
