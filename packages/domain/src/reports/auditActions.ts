export const AUDIT_CATEGORIES = [
  'item',
  'membership',
  'loan',
  'group',
] as const;
export type AuditCategory = (typeof AUDIT_CATEGORIES)[number];

/** Stored in the audit log, so a value is never renamed. */
export const AUDIT_ACTIONS = [
  'item.created',
  'item.imported',
  'item.updated',
  'item.archived',
  'item.restored',
  'item.shared',
  'item.unshared',
  'item.blocked',
  'item.unblocked',
  'membership.joined',
  'membership.card_issued',
  'membership.card_renamed',
  'membership.card_replaced',
  'membership.promoted',
  'membership.demoted',
  'membership.removed',
  'membership.left',
  'loan.created',
  'loan.started',
  'loan.paid',
  'loan.pickedUp',
  'loan.returned',
  'loan.confirmed',
  'loan.rejected',
  'loan.cancelled',
  'loan.extended',
  'loan.markedOverdue',
  'loan.conditionReported',
  'loan.refundRequested',
  'group.updated',
  'group.payoutAccountReplaced',
] as const satisfies readonly `${AuditCategory}.${string}`[];
export type AuditAction = (typeof AUDIT_ACTIONS)[number];
