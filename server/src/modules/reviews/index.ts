import type {ServerModule} from '../../core/serverModule';

export const reviewsModule: ServerModule = {};
