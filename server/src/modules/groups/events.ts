import type {GroupUpdate} from '@lendcrate/domain';
import type {GroupRow, MembershipRow} from './tables';

export type MembershipAction =
  | 'joined'
  | 'card_issued'
  | 'card_renamed'
  | 'card_replaced'
  | 'role_changed'
  | 'removed'
  | 'left';

/** groupUpdating and groupDeleting are published before the write, with the group row locked FOR UPDATE. */
export interface GroupEvents {
  /** changes has only the fields whose value differs from group's. */
  groupUpdating: {group: GroupRow; changes: GroupUpdate};
  groupDeleting: {group: GroupRow};
  /** membership is the row after the change. */
  membershipChanged: {action: MembershipAction; membership: MembershipRow};
}
