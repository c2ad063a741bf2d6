import type {ItemRow} from './tables';

export type ItemAction =
  | 'created'
  | 'updated'
  | 'archived'
  | 'restored'
  | 'shared'
  | 'unshared'
  | 'blocked'
  | 'unblocked';

export interface ItemChange {
  action: ItemAction;
  /** The item after the change. */
  item: Pick<ItemRow, 'id' | 'name' | 'price' | 'currency'>;
  /** For `updated`: the changed fields with their values. */
  changedFields?: Record<string, {from: unknown; to: unknown}>;
  /** For `shared` and `unshared`: the group that gained or lost the item. */
  targetGroupId?: string;
  /** For `blocked` and `unblocked`: inclusive local dates. */
  dateRange?: {startDate: string; endDate: string};
}

export interface ItemEvents {
  /** Published once per batch, never per row of an import. A handler refuses the write by throwing. */
  itemsChanged: {
    ownerGroupId: string;
    changes: ItemChange[];
  };
}
