// Test data through the HTTP API alone, so that it works on both servers and in Jest.
import {randomUUID} from 'node:crypto';
import {createApiClient, requireSuccess} from '../../dev/apiClient';

export async function signUpUser(server, displayName = 'Ada Okafor') {
  const email = `${randomUUID()}@example.org`;
  await requireSuccess(
    server.anonymous.post('/auth/signup', {email, displayName}),
  );
  const code = await server.readSignInCode(email);
  const tokens = await requireSuccess(
    server.anonymous.post('/auth/login', {email, code}),
  );
  return {...createApiClient(server.url, tokens.accessToken), email, tokens};
}

export async function signInCard(server, {cardToken}) {
  const tokens = await requireSuccess(
    server.anonymous.post('/auth/card', {cardToken}),
  );
  return {...createApiClient(server.url, tokens.accessToken), tokens};
}

export async function setUpGroup(server, fields = {}) {
  const admin = await signUpUser(server);
  const group = await requireSuccess(
    admin.post('/groups', {
      name: 'Film club',
      timeZone: 'UTC',
      currency: 'EUR',
      ...fields,
    }),
  );
  return {
    ...group,
    admin,
    createItem: (itemFields = {}) =>
      requireSuccess(
        admin.post('/items', {
          name: 'Tripod',
          groupIds: [group.id],
          ...itemFields,
        }),
      ),
    issueCard: (cardLabel = 'Desk 1') =>
      requireSuccess(admin.post(`/groups/${group.id}/cards`, {cardLabel})),
    /** Resolves to the response, whatever its status. */
    reserveItem: (borrower, item, reservationFields) =>
      borrower.post('/reservations', {
        itemId: item.id,
        groupId: group.id,
        ...reservationFields,
      }),
    async addMember(displayName = 'Ben Ito') {
      const member = await signUpUser(server, displayName);
      const {token} = await requireSuccess(
        admin.post(`/groups/${group.id}/invitations`),
      );
      await requireSuccess(member.post('/groups/join', {token}));
      return member;
    },
  };
}
