import type {ServerModule} from '../../core/serverModule';

export const paymentsModule: ServerModule = {};
