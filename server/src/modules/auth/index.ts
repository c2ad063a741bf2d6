import type {ServerModule} from '../../core/serverModule';
import {authRoutes} from './routes';
import {deleteExpiredSessions} from './sessionService';
import {deleteExpiredSignInCodes} from './signInService';

export const authModule: ServerModule = {
  routes: authRoutes,
  scheduledJobs: [deleteExpiredSessions, deleteExpiredSignInCodes],
};
