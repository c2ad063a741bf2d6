import {profileSchema, profileUpdateSchema} from '@lendcrate/domain';
import {defineRoute, type Route} from '../../http/defineRoute';
import {deleteAccount} from './deletionService';
import {getProfile, updateProfile} from './userService';

export const accountRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me',
    summary: "Get the caller's profile",
    permission: 'session',
    response: profileSchema,
    handle: async ({caller}) => getProfile(caller),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    summary: "Change the caller's name or language",
    permission: 'account',
    body: profileUpdateSchema,
    response: profileSchema,
    handle: ({context, caller, body}) => updateProfile(context, caller, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/me',
    summary: "Delete the caller's account",
    permission: 'account',
    handle: ({context, caller}) => deleteAccount(context, caller.userId),
  }),
];
