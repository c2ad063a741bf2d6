import type {ServerModule} from '../../core/serverModule';

export const calendarFeedModule: ServerModule = {};
