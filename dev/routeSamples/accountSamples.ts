import {randomUUID} from 'node:crypto';
import {createUnsubscribeToken} from '../../server/src/modules/notifications/settingsService';
import {requireSuccess} from '../apiClient';
import {waitForIdleQueue} from '../jobControl';
import {shareSample, type RouteSamples} from './sampleScope';

export const accountSamples: RouteSamples = {
  ...shareSample(
    [
      'GET /health',
      'GET /openapi.json',
      'GET /me',
      'GET /reminders',
      'GET /notifications',
      'GET /notifications/unread-count',
      'GET /email-settings',
      'GET /calendar-feed',
      'POST /calendar-feed',
      'DELETE /calendar-feed',
    ],
    () => ({}),
  ),
  ...shareSample(['POST /auth/signup', 'POST /auth/code'], () => ({
    body: {email: `${randomUUID()}@lendcrate.test`, displayName: 'New user'},
  })),
  async 'POST /auth/login'({server, admin, createUser}) {
    const {email} = await createUser();
    await requireSuccess(admin.post('/auth/code', {email}));
    await waitForIdleQueue(server.runtime);
    return {body: {email, code: server.mailbox.findSignInCode(email)}};
  },
  ...shareSample(
    ['POST /auth/refresh', 'POST /auth/logout'],
    async ({createUser}) => ({
      body: {refreshToken: (await createUser()).refreshToken},
    }),
  ),
  'PATCH /me': () => ({body: {locale: 'en'}}),
  'DELETE /me': async ({createUser}) => ({sender: await createUser()}),
  'POST /support': () => ({
    body: {subject: 'Labels', body: 'They print too small.'},
  }),
  'PATCH /email-settings': () => ({
    body: {category: 'messages', isEnabled: false},
  }),
  'POST /email-settings/unsubscribe': ({server, member}) => ({
    query: {
      token: createUnsubscribeToken(
        server.runtime.context,
        member.userId,
        'messages',
      ),
    },
  }),
  'POST /push-tokens': () => ({body: {token: 'device'}}),
  async 'POST /notifications/:id/read'({admin, member, createReservation}) {
    await requireSuccess(
      admin.post(`/reservations/${(await createReservation()).id}/cancel`),
    );
    const {data} = await requireSuccess(member.get('/notifications'));
    return {params: {id: data[0].id}, sender: member};
  },
  async 'GET /calendars/:token/loans.ics'({createUser}) {
    const {url} = await requireSuccess(
      (await createUser()).post('/calendar-feed'),
    );
    return {params: {token: url.split('/').at(-2)}};
  },
};
