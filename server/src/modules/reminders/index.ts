import type {ServerModule} from '../../core/serverModule';

export const remindersModule: ServerModule = {};
