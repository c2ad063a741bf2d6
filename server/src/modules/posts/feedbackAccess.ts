import type {Caller} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import {requireItemAccess, type ItemAccess} from '../items/access';

/** Members of groupId can read its comments and reviews of an item, also after the item is archived. */
export function requireFeedbackAccess(
  context: ServiceContext,
  caller: Caller,
  itemId: string,
  groupId: string,
): Promise<ItemAccess> {
  return requireItemAccess(context, caller, itemId, {
    groupId,
    includeArchived: true,
  });
}
