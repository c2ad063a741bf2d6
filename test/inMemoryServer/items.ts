import {
  DEFAULT_ITEM_SETTINGS,
  getAvailableQtyNow,
  getLocalDate,
  hasPermission,
  OPEN_STATUSES,
  requireFound,
} from '@lendcrate/domain';
import {generateCode} from '../../server/src/core/secrets';
import {findMembership, requirePermission} from './store';

export function insertItem({store, caller}, ownerGroupId, fields) {
  return store.items.insert({
    ...DEFAULT_ITEM_SETTINGS,
    photoUrl: null,
    folder: null,
    ...fields,
    ownerGroupId,
    timeZone: store.groups.get(ownerGroupId).timeZone,
    qrCode: generateCode(10),
    likingUserIds: new Set(),
    createdAt: new Date(store.now),
    createdBy: caller.userId,
  });
}

export function requireItem(context, itemId, action = 'viewGroup') {
  const item = requireFound(
    context.store.items.get(itemId),
    `itemId ${itemId}`,
  );
  requirePermission(context, item.ownerGroupId, action);
  return item;
}

export function buildSchedule(store, item, excludedReservationId = null) {
  const reservations = store.reservations
    .findAll({itemId: item.id})
    .filter(
      ({id, status}) =>
        id !== excludedReservationId && OPEN_STATUSES.includes(status),
    );
  return {item, reservations, blockedRanges: [], now: store.now};
}

export function convertToItem(context, item) {
  const {store, caller} = context;
  const {likingUserIds, ...fields} = item;
  const group = store.groups.get(item.ownerGroupId);
  return {
    ...fields,
    thumbnailUrl: item.photoUrl,
    availableQty: getAvailableQtyNow(buildSchedule(store, item)),
    currency: item.price && group.currency,
    likeCount: likingUserIds.size,
    isLiked: likingUserIds.has(caller.userId),
    effectiveUserReturn: item.userReturn ?? group.userReturnDefault,
    today: getLocalDate(store.now, item.timeZone),
    archivedAt: null,
    groupIds: [group.id],
    groups: [{id: group.id, name: group.name, folderId: null}],
    blockedRanges: [],
    canEdit: hasPermission(
      findMembership(context, group.id).role,
      'manageItems',
    ),
  };
}
