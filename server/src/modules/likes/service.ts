import type {FavouriteItem, Page, PageQuery} from '@lendcrate/domain';
import {requireGroupPermission, type Caller} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import {buildPage} from '../../database/pagination';
import {lockActiveUser} from '../accounts/userService';
import {requireItemAccess} from '../items/access';
import {adjustLikeCounts} from '../items/itemGroupService';
import {convertItemSummary} from '../items/summaries';
import * as queries from './queries';

/** Removes the user's like of itemId, or all their likes. */
export async function removeLikes(
  context: ServiceContext,
  userId: string,
  itemId?: string,
): Promise<void> {
  const itemIds = await queries.deleteLikes(context.db, userId, itemId);
  if (itemIds.length > 0) {
    await adjustLikeCounts(context, itemIds, -1);
  }
}

/** Repeating a like or its removal has no effect. */
export async function setItemLiked(
  context: ServiceContext,
  caller: Caller,
  itemId: string,
  isLiked: boolean,
): Promise<void> {
  const {groupId} = await requireItemAccess(context, caller, itemId, {
    includeArchived: !isLiked,
  });
  requireGroupPermission(caller, groupId, 'like');
  const userId = caller.actorId;
  await lockActiveUser(context, userId);
  if (!isLiked) {
    await removeLikes(context, userId, itemId);
  } else if (
    await queries.insertLike(context.db, {
      userId,
      itemId,
      createdAt: context.clock.now(),
    })
  ) {
    await adjustLikeCounts(context, [itemId], 1);
  }
}

export async function listFavourites(
  {db, config, clock}: ServiceContext,
  caller: Caller,
  page: PageQuery,
): Promise<Page<FavouriteItem>> {
  const rows = await queries.selectFavourites(db, {
    ...page,
    userId: caller.actorId,
    groupIds: caller.memberships.map(({groupId}) => groupId),
    now: clock.now(),
  });
  return buildPage(
    rows,
    page.limit,
    row => [row.likedAt, row.id],
    row => ({...convertItemSummary(config, row), groupId: row.groupId}),
  );
}
