import type {ServerModule} from '../../core/serverModule';

export const booksModule: ServerModule = {};
