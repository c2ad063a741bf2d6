import type {ServerModule} from '../../core/serverModule';

export const printingModule: ServerModule = {};
