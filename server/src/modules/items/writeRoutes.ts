import {
  blockedRangeInputSchema,
  blockedRangeSchema,
  idParamsSchema,
  idSchema,
  itemGroupInputSchema,
  itemInputSchema,
  itemSchema,
  itemUpdateSchema,
} from '@lendcrate/domain';
import {defineRoute, type Route} from '../../http/defineRoute';
import {lockEditableItem} from './access';
import {addBlockedRange, removeBlockedRange} from './blockedRangeService';
import {getItem} from './detailService';
import {
  addItemCopy,
  createItem,
  setItemArchived,
  updateItem,
} from './editingService';
import {shareItem, unshareItem} from './sharingService';

const itemGroupParamsSchema = idParamsSchema.extend({groupId: idSchema});

export const itemWriteRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/items',
    summary: 'Create an item that groupIds[0] owns',
    permission: 'manageItems',
    body: itemInputSchema,
    response: itemSchema,
    status: 201,
    getGroupId: ({body}) => body.groupIds[0]!,
    handle: ({context, caller, body}) => createItem(context, caller, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/items/:id',
    summary: "Change an item's settings",
    permission: 'manageItems',
    params: idParamsSchema,
    body: itemUpdateSchema,
    response: itemSchema,
    handle: ({context, caller, params, body}) =>
      updateItem(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/items/:id/copies',
    summary: "Raise an item's stock by one",
    permission: 'manageItems',
    params: idParamsSchema,
    response: itemSchema,
    handle: ({context, caller, params}) =>
      addItemCopy(context, caller, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/items/:id',
    summary: 'Archive an item',
    permission: 'manageItems',
    params: idParamsSchema,
    handle: ({context, caller, params}) =>
      setItemArchived(context, caller, params.id, true),
  }),
  defineRoute({
    method: 'post',
    path: '/items/:id/restore',
    summary: 'Restore an archived item',
    permission: 'manageItems',
    params: idParamsSchema,
    response: itemSchema,
    async handle({context, caller, params}) {
      await setItemArchived(context, caller, params.id, false);
      return getItem(context, caller, params.id);
    },
  }),
  defineRoute({
    method: 'put',
    path: '/items/:id/groups/:groupId',
    summary: 'Share an item with a group, or set its folder in that group',
    permission: 'manageItems',
    params: itemGroupParamsSchema,
    body: itemGroupInputSchema,
    getGroupId: ({params}) => params.groupId,
    handle: ({context, caller, params, body}) =>
      shareItem(context, caller, {
        itemId: params.id,
        groupId: params.groupId,
        ...body,
      }),
  }),
  defineRoute({
    method: 'delete',
    path: '/items/:id/groups/:groupId',
    summary: 'Stop sharing an item with a group',
    permission: 'manageItems',
    params: itemGroupParamsSchema,
    handle: ({context, caller, params}) =>
      unshareItem(context, caller, params.id, params.groupId),
  }),
  defineRoute({
    method: 'post',
    path: '/items/:id/blocked-ranges',
    summary: 'Block dates of an item',
    permission: 'manageItems',
    params: idParamsSchema,
    body: blockedRangeInputSchema,
    response: blockedRangeSchema,
    status: 201,
    async handle({context, caller, params, body}) {
      await lockEditableItem(context, caller, params.id);
      return addBlockedRange(context, params.id, body);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/items/:id/blocked-ranges/:rangeId',
    summary: 'Remove a blocked range',
    permission: 'manageItems',
    params: idParamsSchema.extend({rangeId: idSchema}),
    async handle({context, caller, params}) {
      const {item} = await lockEditableItem(context, caller, params.id);
      await removeBlockedRange(context, item, params.rangeId);
    },
  }),
];
