export const ROLES = ['admin', 'member', 'card'] as const;
export type Role = (typeof ROLES)[number];

const rolePermissions = {
  viewGroup: {admin: true, member: true, card: true},
  borrow: {admin: true, member: true, card: true},
  comment: {admin: true, member: true, card: true},
  like: {admin: true, member: true, card: false},
  review: {admin: true, member: true, card: false},
  leaveGroup: {admin: true, member: true, card: false},
  manageGroup: {admin: true, member: false, card: false},
  manageMembers: {admin: true, member: false, card: false},
  manageItems: {admin: true, member: false, card: false},
  manageLoans: {admin: true, member: false, card: false},
  manageNotices: {admin: true, member: false, card: false},
  managePayments: {admin: true, member: false, card: false},
  moderate: {admin: true, member: false, card: false},
  viewReports: {admin: true, member: false, card: false},
} satisfies Record<string, Record<Role, boolean>>;

export type GroupAction = keyof typeof rolePermissions;

export function hasPermission(
  role: Role | null | undefined,
  action: GroupAction,
): boolean {
  return role ? rolePermissions[action][role] : false;
}
