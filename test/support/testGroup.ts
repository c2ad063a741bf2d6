// Imports no server code, so that it also works on the in-memory server and in Jest.
import {requireSuccess} from '../../dev/apiClient';

/**
 * Returns a new group with `admin`, a client, and functions that populate it.
 * createUser(displayName) and createCardClient(card) resolve to signed-in clients.
 */
export async function createTestGroup(
  {createUser, createCardClient},
  {admin: existingAdmin = undefined, ...fields} = {},
) {
  const admin = existingAdmin ?? (await createUser('Group admin'));
  const group = await requireSuccess(
    admin.post('/groups', {
      name: 'Film club',
      timeZone: 'UTC',
      currency: 'EUR',
      ...fields,
    }),
  );
  const issueCard = (cardLabel = 'Desk 1') =>
    requireSuccess(admin.post(`/groups/${group.id}/cards`, {cardLabel}));

  return {
    ...group,
    admin,
    issueCard,
    createItem: (itemFields = {}) =>
      requireSuccess(
        admin.post('/items', {
          name: 'Tripod',
          groupIds: [group.id],
          ...itemFields,
        }),
      ),

    /** Resolves to the response, whatever its status. */
    reserveItem: (borrower, item, reservationFields) =>
      borrower.post('/reservations', {
        itemId: item.id,
        groupId: group.id,
        ...reservationFields,
      }),

    /** userOrName is a client, or the name of a new account. */
    async addMember(userOrName = 'Group member', role = 'member') {
      const user =
        typeof userOrName === 'string'
          ? await createUser(userOrName)
          : userOrName;
      const {token} = await requireSuccess(
        admin.post(`/groups/${group.id}/invitations`),
      );
      const {membershipId} = await requireSuccess(
        user.post('/groups/join', {token}),
      );
      if (role !== 'member') {
        await requireSuccess(
          admin.patch(`/memberships/${membershipId}`, {role}),
        );
      }
      return {...user, membershipId};
    },

    /** Returns a client that is signed in as a new card. */
    async addCard(cardLabel = 'Desk 1') {
      const card = await issueCard(cardLabel);
      return {
        ...(await createCardClient(card)),
        membershipId: card.id,
        cardToken: card.cardToken,
        cardLabel,
      };
    },
  };
}
