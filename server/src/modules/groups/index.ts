import type {ServerModule} from '../../core/serverModule';
import {groupRoutes} from './groupRoutes';
import {invitationRoutes} from './invitationRoutes';
import {deleteExpiredInvitations} from './invitationService';
import {membershipRoutes} from './membershipRoutes';

export const groupsModule: ServerModule = {
  routes: [...groupRoutes, ...membershipRoutes, ...invitationRoutes],
  scheduledJobs: [deleteExpiredInvitations],
};
