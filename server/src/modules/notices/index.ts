import type {ServerModule} from '../../core/serverModule';

export const noticesModule: ServerModule = {};
