import {
  convertToIsbn13,
  getEffectiveUserReturn,
  getLocalDate,
  requireFound,
  type Item,
} from '@lendcrate/domain';
import {
  findMembership,
  hasGroupPermission,
  type Caller,
} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import {findItemAccess, requireItemAccess, type ItemWithGroups} from './access';
import {listBlockedRanges} from './blockedRangeService';
import * as queries from './itemQueries';
import {convertItemSummary} from './summaries';

async function buildItem(
  context: ServiceContext,
  caller: Caller,
  item: ItemWithGroups,
): Promise<Item> {
  const now = context.clock.now();
  const [state] = await queries.selectItemState(context.db, {
    itemId: item.id,
    userId: caller.userId,
    now,
  });
  const {availableQty, isLiked} = requireFound(state, `itemId ${item.id}`);
  const canEdit = hasGroupPermission(caller, item.ownerGroupId, 'manageItems');
  const groups = item.groups.filter(
    ({id}) => canEdit || findMembership(caller, id),
  );
  return {
    ...convertItemSummary(context.config, {
      ...item,
      availableQty: item.archivedAt ? 0 : availableQty,
    }),
    description: item.description,
    hashtags: item.hashtags,
    isbn: item.isbn,
    publisher: item.publisher,
    maxDays: item.maxDays,
    graceBefore: item.graceBefore,
    graceAfter: item.graceAfter,
    hourly: item.hourly,
    allowNonMembers: item.allowNonMembers,
    userReturn: item.userReturn,
    effectiveUserReturn: getEffectiveUserReturn(item),
    timeZone: item.timeZone,
    today: getLocalDate(now.getTime(), item.timeZone),
    qrCode: item.qrCode,
    createdAt: item.createdAt.toISOString(),
    createdBy: findMembership(caller, item.ownerGroupId)
      ? item.createdBy
      : null,
    archivedAt: item.archivedAt?.toISOString() ?? null,
    groupIds: groups.map(({id}) => id),
    groups,
    blockedRanges: await listBlockedRanges(context, item),
    isLiked,
    canEdit,
  };
}

/** Members can read an archived item, because their loan history links to it. */
export async function getItem(
  context: ServiceContext,
  caller: Caller,
  itemId: string,
  qrCode?: string,
): Promise<Item> {
  const {item} = await requireItemAccess(context, caller, itemId, {
    qrCode,
    includeArchived: true,
  });
  return buildItem(context, caller, item);
}

/** An unknown code and an item that the caller cannot see give the same 404. */
export async function getItemByCode(
  context: ServiceContext,
  caller: Caller,
  qrCode: string,
): Promise<Item> {
  const itemId = await queries.selectItemIdByCode(context.db, qrCode);
  const item = itemId
    ? await queries.selectItem(context.db, itemId)
    : undefined;
  const access =
    item && findItemAccess(caller, item, {qrCode, includeArchived: true});
  return buildItem(context, caller, requireFound(access, 'qrCode').item);
}

export async function getItemByIsbn(
  context: ServiceContext,
  caller: Caller,
  groupId: string,
  isbn: string,
): Promise<Item> {
  const itemId = await queries.selectItemIdByIsbn(
    context.db,
    groupId,
    convertToIsbn13(isbn),
  );
  return getItem(
    context,
    caller,
    requireFound(itemId, `isbn ${isbn} in groupId ${groupId}`),
  );
}
