import type {ServerModule} from '../../core/serverModule';
import {uploadRoutes} from './routes';
import {deleteUnreferencedUploads} from './service';

export const uploadsModule: ServerModule = {
  routes: uploadRoutes,
  scheduledJobs: [deleteUnreferencedUploads],
};
