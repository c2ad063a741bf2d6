import type {ServerModule} from '../../core/serverModule';

export const supportModule: ServerModule = {};
