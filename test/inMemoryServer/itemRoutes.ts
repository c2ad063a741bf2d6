import {
  itemInputSchema,
  itemListQuerySchema,
  normalizeCode,
  normalizeHashtag,
  normalizeSearchText,
  parseInput,
} from '@lendcrate/domain';
import {convertToItem, insertItem, requireItem} from './items';
import {paginateRows, requirePermission} from './store';
import {requireOwnUpload} from './uploadRoutes';

function matchesFilters(item, {q = '', tag = [], available}) {
  const searchText = normalizeSearchText(
    [item.name, item.description, item.author, item.publisher].join('\n'),
  );
  const hashtags = item.hashtags.map(normalizeHashtag);
  return (
    normalizeSearchText(q)
      .split(/\s+/)
      .every(keyword => searchText.includes(keyword)) &&
    [tag]
      .flat()
      .every(hashtag => hashtags.includes(normalizeHashtag(hashtag))) &&
    (!available || item.availableQty > 0)
  );
}

function sortItems(store, items, sort) {
  const countLoans = item =>
    store.reservations.findAll({itemId: item.id, status: 'returned'}).length;
  const comparatorsBySort = {
    newest: () => 0,
    name: (left, right) => left.name.localeCompare(right.name),
    popular: (left, right) =>
      right.likeCount - left.likeCount || countLoans(right) - countLoans(left),
  };
  return items.toReversed().sort(comparatorsBySort[sort]);
}

export const itemRoutes = {
  'GET /groups/:id/items': context => {
    const {store, params, query} = context;
    requirePermission(context, params.id, 'viewGroup');
    const filters = parseInput(itemListQuerySchema, query);
    const items = store.items
      .findAll({ownerGroupId: params.id})
      .map(item => convertToItem(context, item))
      .filter(item => matchesFilters(item, filters));
    return paginateRows(sortItems(store, items, filters.sort), query);
  },

  'POST /items': context => {
    const {groupIds, ...fields} = parseInput(itemInputSchema, context.body);
    const {groupId} = requirePermission(context, groupIds[0], 'manageItems');
    requireOwnUpload(context, 'photoUrl', fields.photoUrl, 'item');
    context.response.status(201);
    return convertToItem(context, insertItem(context, groupId, fields));
  },

  'GET /items/by-code/:qrCode': context => {
    const qrCode = normalizeCode(context.params.qrCode);
    return convertToItem(
      context,
      requireItem(context, context.store.items.findOne({qrCode})?.id),
    );
  },

  'GET /items/:id': context =>
    convertToItem(context, requireItem(context, context.params.id)),

  'PUT /items/:id/like': context => {
    requireItem(context, context.params.id, 'like').likingUserIds.add(
      context.caller.userId,
    );
    context.response.status(204);
  },
};
