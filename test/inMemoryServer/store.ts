import {
  createFieldError,
  DomainError,
  hasPermission,
  pageQuerySchema,
  parseInput,
  requireFound,
} from '@lendcrate/domain';
import {randomUUID} from 'node:crypto';

/** Rows by id, in insertion order. */
class Table extends Map {
  insert(fields) {
    const row = {id: randomUUID(), ...fields};
    this.set(row.id, row);
    return row;
  }

  findAll(fields = {}) {
    return [...this.values()].filter(row =>
      Object.entries(fields).every(([name, value]) => row[name] === value),
    );
  }

  findOne(fields) {
    return this.findAll(fields)[0];
  }
}

export function createStore(now: number) {
  return {
    now,
    publicUrl: '',
    users: new Table(),
    signInCodesByEmail: new Map(),
    sessions: new Table(),
    groups: new Table(),
    memberships: new Table(),
    invitations: new Table(),
    items: new Table(),
    reservations: new Table(),
    uploads: new Table(),
    supportTickets: new Table(),
  };
}

export function findMembership({store, caller}, groupId) {
  return store.memberships.findOne({groupId, actorId: caller.actorId});
}

export function requirePermission(context, groupId, action) {
  const membership = requireFound(
    findMembership(context, groupId),
    `groupId ${groupId}`,
  );
  if (!hasPermission(membership.role, action)) {
    throw new DomainError(
      'forbidden',
      `role ${membership.role} lacks permission ${action}`,
    );
  }
  return membership;
}

export function requireAccount({caller}) {
  if (!caller.userId) {
    throw new DomainError('forbidden', 'A card session has no userId');
  }
}

/** The cursor is an offset into rows. */
export function paginateRows(rows, query) {
  const {cursor = '0', limit} = parseInput(pageQuerySchema, query);
  if (!/^\d+$/.test(cursor)) {
    throw createFieldError(
      'cursor',
      'invalid',
      `cursor ${cursor} is not an offset`,
    );
  }
  const endIndex = Number(cursor) + limit;
  return {
    data: rows.slice(Number(cursor), endIndex),
    nextCursor: endIndex < rows.length ? String(endIndex) : null,
  };
}
