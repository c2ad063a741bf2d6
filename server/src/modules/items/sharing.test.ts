import {expect, test} from 'vitest';
import {
  createFolder,
  fetchHashtagCounts,
  listItemNames,
} from '../../../../test/support/items';
import {formatOutcome} from '../../../../test/support/outcomes';
import {buildDays} from '../../../../test/support/periods';
import {useTestServer} from '../../../../test/support/useTestServer';

const server = useTestServer();

/** owner.admin administers both groups; target.admin administers only target. */
async function createSharedItem() {
  const owner = await server.createGroup();
  const target = await server.createGroup();
  await target.addMember(owner.admin, 'admin');
  const item = await owner.createItem({
    groupIds: [owner.id, target.id],
    hashtags: ['video'],
  });
  return {
    owner,
    target,
    item,
    itemPath: `/items/${item.id}`,
    sharePath: `/items/${item.id}/groups/${target.id}`,
  };
}

test('sharing needs the admin role in both groups', async () => {
  const {owner, target, itemPath} = await createSharedItem();
  const third = await server.createGroup({admin: target.admin});
  const groupIds = [owner.id, third.id];
  expect((await owner.admin.patch(itemPath, {groupIds})).status).toBe(404);
  await third.addMember(owner.admin);
  expect(
    (await owner.admin.post('/items', {name: 'Lamp', groupIds})).status,
  ).toBe(403);
  expect(
    (await target.admin.put(`${itemPath}/groups/${third.id}`)).status,
  ).toBe(403);
  expect(
    await Promise.all(
      [owner, target, third].map(group => listItemNames(group)),
    ),
  ).toEqual([['Tripod'], ['Tripod'], []]);
});

test('only the owner group edits, and each group keeps its own folder', async () => {
  const {owner, target, itemPath, sharePath} = await createSharedItem();
  const ownerFolder = await createFolder(owner, 'Stands');
  const targetFolder = await createFolder(target, 'Borrowed');
  expect((await target.admin.patch(itemPath, {name: 'Monopod'})).status).toBe(
    403,
  );
  expect(
    (await target.admin.put(sharePath, {folderId: ownerFolder.id})).status,
  ).toBe(422);

  await target.admin.put(sharePath, {folderId: targetFolder.id});
  await owner.admin.patch(itemPath, {
    name: 'Monopod',
    folderId: ownerFolder.id,
  });
  expect(await listItemNames(owner, {folderId: ownerFolder.id})).toEqual([
    'Monopod',
  ]);
  expect(
    await listItemNames(target, {q: 'mono', folderId: targetFolder.id}),
  ).toEqual(['Monopod']);
  expect((await target.admin.get(itemPath)).body).toMatchObject({
    groupIds: [target.id],
    canEdit: false,
  });
});

test('the owner group cannot be removed or replaced', async () => {
  const {owner, target, itemPath} = await createSharedItem();
  expect(
    (await owner.admin.patch(itemPath, {groupIds: [target.id]})).status,
  ).toBe(422);
  expect(
    (await owner.admin.delete(`${itemPath}/groups/${owner.id}`)).status,
  ).toBe(422);
  expect(
    (await owner.admin.patch(itemPath, {groupIds: [target.id, owner.id]})).body
      .ownerGroupId,
  ).toBe(owner.id);
});

test("either group's admin unshares once the target group's reservations are closed", async () => {
  const {owner, target, item, itemPath, sharePath} = await createSharedItem();
  const {body: reservation} = await target.admin.post('/reservations', {
    itemId: item.id,
    groupId: target.id,
    ...buildDays(3),
  });
  expect(formatOutcome(await target.admin.delete(sharePath))).toBe(
    '409 open_reservations',
  );
  await target.admin.post(`/reservations/${reservation.id}/cancel`);
  expect((await target.admin.delete(sharePath)).status).toBe(204);
  expect((await target.admin.get(itemPath)).status).toBe(404);

  await owner.admin.put(sharePath);
  expect(await fetchHashtagCounts(target)).toEqual(['video 1']);
  await owner.admin.patch(itemPath, {groupIds: [owner.id]});
  expect(await fetchHashtagCounts(target)).toEqual([]);
});

test('deleting the owner group archives and unshares its items', async () => {
  const {owner, target, item} = await createSharedItem();
  expect((await owner.admin.delete(`/groups/${owner.id}`)).status).toBe(204);
  expect(await listItemNames(target)).toEqual([]);
  expect(await fetchHashtagCounts(target)).toEqual([]);
  expect(
    await server.queryRows('select archived_at from items where id = $1', [
      item.id,
    ]),
  ).toEqual([{archived_at: expect.any(Date)}]);
});

test('deleting a target group leaves the item with its owner', async () => {
  const {owner, target, itemPath} = await createSharedItem();
  await target.admin.delete(`/groups/${target.id}`);
  expect((await owner.admin.get(itemPath)).body).toMatchObject({
    groupIds: [owner.id],
    archivedAt: null,
  });
});
