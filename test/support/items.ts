import {DEFAULT_ITEM_SETTINGS} from '@lendcrate/domain';
import {requireSuccess} from '../../dev/apiClient';
import {createItems} from '../../server/src/modules/items/batchService';
import {fetchAllRows} from './pages';

/** Creates the items in one batch, so they share one createdAt. */
export async function createItemBatch(server, group, itemFields) {
  const {userId} = await requireSuccess(group.admin.get('/me'));
  return createItems(
    {...server.context, actorId: userId},
    group,
    itemFields.map(fields => ({...DEFAULT_ITEM_SETTINGS, ...fields})),
    {source: 'import'},
  );
}

/** Follows every page. */
export async function listItemNames(group, query = {}) {
  const rows = await fetchAllRows(
    group.admin,
    `/groups/${group.id}/items`,
    query,
  );
  return rows.map(({name}) => name);
}

export function createFolder(group, name, parent = undefined) {
  return requireSuccess(
    group.admin.post(`/groups/${group.id}/folders`, {
      name,
      parentId: parent?.id,
    }),
  );
}

export async function fetchHashtagCounts(group, query = {}) {
  const rows = await fetchAllRows(
    group.admin,
    `/groups/${group.id}/hashtags`,
    query,
  );
  return rows.map(({hashtag, itemCount}) => `${hashtag} ${itemCount}`);
}
