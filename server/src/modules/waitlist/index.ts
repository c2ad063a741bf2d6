import type {ServerModule} from '../../core/serverModule';

export const waitlistModule: ServerModule = {};
