import {
  createPageSchema,
  folderInputSchema,
  folderSchema,
  folderUpdateSchema,
  idParamsSchema,
} from '@lendcrate/domain';
import {defineRoute, type Route} from '../../http/defineRoute';
import {createFolder, deleteFolder, updateFolder} from './editingService';
import {listFolders} from './service';

export const folderRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/groups/:id/folders',
    summary: "List a group's whole folder tree, depth first, as one page",
    permission: 'viewGroup',
    params: idParamsSchema,
    response: createPageSchema(folderSchema),
    getGroupId: ({params}) => params.id,
    handle: async ({context, params}) => ({
      data: await listFolders(context, params.id),
      nextCursor: null,
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/groups/:id/folders',
    summary: 'Create a folder',
    permission: 'manageItems',
    params: idParamsSchema,
    body: folderInputSchema,
    response: folderSchema,
    status: 201,
    getGroupId: ({params}) => params.id,
    handle: ({context, params, body}) => createFolder(context, params.id, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/folders/:id',
    summary: 'Rename or move a folder',
    permission: 'manageItems',
    params: idParamsSchema,
    body: folderUpdateSchema,
    response: folderSchema,
    handle: ({context, caller, params, body}) =>
      updateFolder(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/folders/:id',
    summary: 'Delete a folder and move its contents to its parent',
    permission: 'manageItems',
    params: idParamsSchema,
    handle: ({context, caller, params}) =>
      deleteFolder(context, caller, params.id),
  }),
];
