import type {ServerModule} from '../../core/serverModule';

export const foldersModule: ServerModule = {};
