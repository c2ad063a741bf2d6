import {randomUUID} from 'node:crypto';
import {requireSuccess} from '../apiClient';
import {
  createImage,
  PRIVATE_TEXT,
  shareSample,
  targetResource,
  type RouteSamples,
  type SampleScope,
} from './sampleScope';

const isbn = '9780141439518';

function createFolder({createResource}: SampleScope): Promise<{id: string}> {
  return createResource('folders', {name: `${PRIVATE_TEXT} ${randomUUID()}`});
}

/** Creates an item that is shared with a second group of the admin. */
async function createSharedItem({
  admin,
  groupId,
  createItem,
}: SampleScope): Promise<{id: string; groupId: string}> {
  const otherGroup = await requireSuccess(
    admin.post('/groups', {
      name: PRIVATE_TEXT,
      timeZone: 'UTC',
      currency: 'EUR',
    }),
  );
  return {
    id: (await createItem({groupIds: [groupId, otherGroup.id]})).id,
    groupId: otherGroup.id,
  };
}

async function buildItemBody(
  scope: SampleScope,
): Promise<Record<string, unknown>> {
  return {
    name: 'Tripod',
    groupIds: [scope.groupId],
    folderId: (await createFolder(scope)).id,
    photoUrl: await scope.createUpload(scope.admin, 'item'),
    blockedRanges: [{...scope.days}],
  };
}

async function createPost(
  {groupId, member, createReservation}: SampleScope,
  path: 'reviews' | 'comments',
): Promise<{id: string}> {
  const {itemId} = await createReservation(['pickup']);
  return requireSuccess(
    member.post(`/items/${itemId}/${path}`, {
      groupId,
      rating: 4,
      text: PRIVATE_TEXT,
    }),
  );
}

export const itemSamples: RouteSamples = {
  ...shareSample(
    [
      'GET /groups/:id/items',
      'GET /groups/:id/archived-items',
      'GET /groups/:id/hashtags',
      'GET /groups/:id/folders',
      'GET /me/favourites',
      'GET /items/import/template',
    ],
    () => ({}),
  ),
  ...shareSample(
    [
      'GET /items/:id',
      'DELETE /items/:id',
      'POST /items/:id/copies',
      'PUT /items/:id/like',
      'DELETE /items/:id/like',
    ],
    ({createItem}) => targetResource(createItem()),
  ),
  'GET /items/by-code/:qrCode': async ({createItem}) => ({
    params: {qrCode: (await createItem()).qrCode},
  }),
  'GET /books/:isbn': () => ({params: {isbn}}),
  async 'GET /groups/:id/items/by-isbn/:isbn'({createItem}) {
    await createItem({isbn});
    return {params: {isbn}};
  },
  'POST /items': async scope => ({body: await buildItemBody(scope)}),
  'PATCH /items/:id': async scope =>
    targetResource(scope.createItem(), {body: await buildItemBody(scope)}),
  async 'POST /items/:id/restore'({admin, createItem}) {
    const {id} = await createItem();
    await requireSuccess(admin.delete(`/items/${id}`));
    return {params: {id}};
  },
  'PUT /items/:id/groups/:groupId': async scope =>
    targetResource(scope.createItem(), {
      params: {groupId: scope.groupId},
      body: {folderId: (await createFolder(scope)).id},
    }),
  'DELETE /items/:id/groups/:groupId': async scope => ({
    params: await createSharedItem(scope),
  }),
  'POST /items/:id/blocked-ranges': ({createItem, days}) =>
    targetResource(createItem(), {body: {...days}}),
  async 'DELETE /items/:id/blocked-ranges/:rangeId'({admin, createItem, days}) {
    const {id} = await createItem();
    return {
      params: {
        id,
        rangeId: (
          await requireSuccess(admin.post(`/items/${id}/blocked-ranges`, days))
        ).id,
      },
    };
  },

  'POST /groups/:id/folders': async scope => ({
    body: {name: 'Lenses', parentId: (await createFolder(scope)).id},
  }),
  'PATCH /folders/:id': async scope =>
    targetResource(createFolder(scope), {
      body: {parentId: (await createFolder(scope)).id},
    }),
  'DELETE /folders/:id': scope => targetResource(createFolder(scope)),

  'POST /uploads': async () => ({
    body: {purpose: 'message'},
    file: {name: 'photo.jpg', content: await createImage()},
  }),
  ...shareSample(
    ['GET /uploads/:token', 'GET /uploads/:token/thumbnail'],
    async ({admin, createUpload}) => ({
      params: {token: (await createUpload(admin, 'item')).split('/').at(-1)!},
    }),
  ),

  ...shareSample(
    [
      'GET /items/:id/reviews',
      'GET /items/:id/reviews/summary',
      'GET /items/:id/comments',
    ],
    ({createItem, groupId}) => targetResource(createItem(), {query: {groupId}}),
  ),
  'POST /items/:id/reviews': async ({groupId, member, createReservation}) => ({
    params: {id: (await createReservation(['pickup'])).itemId},
    body: {groupId, rating: 4},
    sender: member,
  }),
  'POST /items/:id/comments': ({createItem, groupId}) =>
    targetResource(createItem(), {body: {groupId, text: 'Sturdy'}}),
  'DELETE /reviews/:id': scope => targetResource(createPost(scope, 'reviews')),
  'DELETE /comments/:id': scope =>
    targetResource(createPost(scope, 'comments')),

  'POST /groups/:id/label-sheets': async ({createItem}) => ({
    body: {itemIds: [(await createItem()).id]},
  }),
  'GET /items/export': ({groupId}) => ({query: {groupId}}),
  'POST /items/import': ({groupId}) => ({
    query: {groupId},
    file: {name: 'items.csv', content: 'name,stock\nTripod,2'},
  }),
  'POST /items/import/isbns': ({groupId}) => ({
    query: {groupId},
    body: {entries: [{isbn}]},
  }),
};
