import {requireSuccess} from '../apiClient';
import {
  PRIVATE_TEXT,
  shareSample,
  targetResource,
  type RouteSamples,
  type SampleScope,
} from './sampleScope';

const card = {cardLabel: PRIVATE_TEXT};
const notice = {title: PRIVATE_TEXT};

async function createMembership({
  createUser,
  createResource,
}: SampleScope): Promise<{id: string}> {
  const {membershipId} = await requireSuccess(
    (await createUser()).post(
      '/groups/join',
      await createResource('invitations'),
    ),
  );
  return {id: membershipId};
}

export const groupSamples: RouteSamples = {
  ...shareSample(
    [
      'GET /groups',
      'GET /groups/:id',
      'GET /groups/:id/today',
      'GET /groups/:id/members',
      'GET /groups/:id/invitations',
      'POST /groups/:id/invitations',
      'GET /groups/:id/notices',
      'GET /groups/:id/report',
      'GET /groups/:id/audit-log',
      'GET /groups/:id/loans/export',
      'GET /cards/import/template',
      'DELETE /groups/:id',
    ],
    () => ({}),
  ),
  'POST /groups': async ({createUser}) => ({
    body: {name: 'Choir', timeZone: 'UTC', currency: 'EUR'},
    sender: await createUser(),
  }),
  'PATCH /groups/:id': () => ({body: {name: `${PRIVATE_TEXT} group`}}),
  'PATCH /memberships/:id': scope =>
    targetResource(createMembership(scope), {body: {role: 'member'}}),
  'DELETE /memberships/:id': scope => targetResource(createMembership(scope)),
  'DELETE /invitations/:id': ({createResource}) =>
    targetResource(createResource('invitations')),
  ...shareSample(
    ['POST /invitations/preview', 'POST /groups/join'],
    async ({createResource, createUser}) => ({
      body: {token: (await createResource('invitations')).token},
      sender: await createUser(),
    }),
  ),

  'POST /auth/card': async ({createResource}) => ({
    body: {cardToken: (await createResource('cards', card)).cardToken},
  }),
  'POST /groups/:id/cards': () => ({body: card}),
  ...shareSample(
    ['GET /cards/:id', 'POST /cards/:id/replace'],
    ({createResource}) => targetResource(createResource('cards', card)),
  ),
  'PATCH /cards/:id': ({createResource}) =>
    targetResource(createResource('cards', card), {
      body: {cardLabel: 'Renamed'},
    }),
  'POST /groups/:id/card-sheets': async ({createResource}) => ({
    body: {membershipIds: [(await createResource('cards', card)).id]},
  }),
  'POST /groups/:id/cards/import': () => ({
    file: {name: 'cards.csv', content: 'cardLabel\nDesk 1'},
  }),

  'POST /groups/:id/notices': () => ({body: notice}),
  ...shareSample(
    ['GET /notices/:id', 'DELETE /notices/:id'],
    ({createResource}) => targetResource(createResource('notices', notice)),
  ),
  'PATCH /notices/:id': ({createResource}) =>
    targetResource(createResource('notices', notice), {body: {pinned: true}}),
};
