import {
  buildCardUrl,
  buildInvitationUrl,
  cardInputSchema,
  DAY_MS,
  DomainError,
  groupInputSchema,
  invitationTokenSchema,
  parseInput,
  requireFound,
} from '@lendcrate/domain';
import {randomUUID} from 'node:crypto';
import {generateCode} from '../../server/src/core/secrets';
import {
  findMembership,
  paginateRows,
  requireAccount,
  requirePermission,
} from './store';

const MEMBER_LIMIT = 25;

function addMembership(store, fields) {
  if (
    store.memberships.findAll({groupId: fields.groupId}).length >= MEMBER_LIMIT
  ) {
    throw new DomainError('member_limit_reached', 'Member limit reached');
  }
  return store.memberships.insert(fields);
}

function convertToGroup(store, {id, groupId, role}) {
  return {
    ...store.groups.get(groupId),
    role,
    membershipId: id,
    memberCount: store.memberships.findAll({groupId}).length,
    memberLimit: MEMBER_LIMIT,
  };
}

export const groupRoutes = {
  'GET /groups': ({store, caller: {actorId}, query}) =>
    paginateRows(
      store.memberships
        .findAll({actorId})
        .map(membership => convertToGroup(store, membership)),
      query,
    ),

  'POST /groups': context => {
    const {store, caller, body, response} = context;
    requireAccount(context);
    const group = store.groups.insert({
      userReturnDefault: true,
      ...parseInput(groupInputSchema, body),
    });
    response.status(201);
    return convertToGroup(
      store,
      addMembership(store, {
        groupId: group.id,
        actorId: caller.actorId,
        role: 'admin',
      }),
    );
  },

  'POST /groups/:id/invitations': context => {
    const {store, params, response} = context;
    const {groupId} = requirePermission(context, params.id, 'manageMembers');
    const token = generateCode(16);
    response.status(201);
    return store.invitations.insert({
      groupId,
      token,
      url: buildInvitationUrl(store.publicUrl, token),
      expiresAt: new Date(store.now + 14 * DAY_MS),
    });
  },

  'POST /groups/join': context => {
    const {store, caller, body} = context;
    requireAccount(context);
    const groupId = store.invitations.findOne(
      parseInput(invitationTokenSchema, body),
    )?.groupId;
    if (!groupId) {
      throw new DomainError(
        'invalid_invitation',
        'token matches no invitation',
      );
    }
    return convertToGroup(
      store,
      findMembership(context, groupId) ??
        addMembership(store, {
          groupId,
          actorId: caller.actorId,
          role: 'member',
        }),
    );
  },

  'POST /groups/:id/cards': context => {
    const {store, params, body, response} = context;
    const {groupId} = requirePermission(context, params.id, 'manageMembers');
    const {cardLabel} = parseInput(cardInputSchema, body);
    const id = randomUUID();
    const cardToken = generateCode(16);
    addMembership(store, {
      id,
      groupId,
      actorId: id,
      role: 'card',
      displayName: cardLabel,
      cardToken,
    });
    response.status(201);
    return {
      id,
      cardLabel,
      cardToken,
      url: buildCardUrl(store.publicUrl, cardToken),
    };
  },

  'DELETE /memberships/:id': context => {
    const {store, caller, params, response} = context;
    const {groupId, actorId, role} = requireFound(
      store.memberships.get(params.id),
      `membershipId ${params.id}`,
    );
    requirePermission(
      context,
      groupId,
      actorId === caller.actorId ? 'leaveGroup' : 'manageMembers',
    );
    if (
      role === 'admin' &&
      store.memberships.findAll({groupId, role}).length === 1
    ) {
      throw new DomainError(
        'last_admin',
        `groupId ${groupId} has no other admin`,
      );
    }
    store.memberships.delete(params.id);
    for (const reservation of store.reservations.findAll({
      borrowerMembershipId: params.id,
      status: 'reserved',
    })) {
      Object.assign(reservation, {
        status: 'cancelled',
        cancelReason: 'membership_ended',
      });
    }
    response.status(204);
  },
};
