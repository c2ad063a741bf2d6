import {
  codeRequestSchema,
  loginSchema,
  refreshSchema,
  signUpSchema,
  tokenPairSchema,
} from '@lendcrate/domain';
import {defineRoute, type Route} from '../../http/defineRoute';
import {refreshSession, revokeSession} from './sessionService';
import {requestSignInCode, signInWithCode} from './signInService';

export const authRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/auth/signup',
    summary: 'Mail a code that creates the account when it is verified',
    permission: 'public',
    rateLimit: 'signUps',
    body: signUpSchema,
    status: 202,
    handle: ({context, body}) => requestSignInCode(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/code',
    summary: 'Mail a sign-in code',
    permission: 'public',
    rateLimit: 'codeRequests',
    body: codeRequestSchema,
    status: 202,
    handle: ({context, body}) => requestSignInCode(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/login',
    summary: 'Exchange a mailed code for tokens',
    permission: 'public',
    failureLimit: 'signInFailures',
    body: loginSchema,
    response: tokenPairSchema,
    transactional: false,
    handle: ({context, body}) => signInWithCode(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    permission: 'public',
    body: refreshSchema,
    response: tokenPairSchema,
    handle: ({context, body}) => refreshSession(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    summary: 'Revoke the session of a refresh token',
    permission: 'public',
    body: refreshSchema,
    handle: ({context, body}) => revokeSession(context, body.refreshToken),
  }),
];
