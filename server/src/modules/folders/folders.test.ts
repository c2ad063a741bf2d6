import {FOLDER_LIMITS} from '@lendcrate/domain';
import {expect, test} from 'vitest';
import {createFolder, listItemNames} from '../../../../test/support/items';
import {fetchAllRows} from '../../../../test/support/pages';
import {countStatuses, raceBehindRowLock} from '../../../../test/support/races';
import {useTestServer} from '../../../../test/support/useTestServer';
import {ensureFolderPaths} from './service';

const server = useTestServer();

async function listPaths(group) {
  const folders = await fetchAllRows(
    group.admin,
    `/groups/${group.id}/folders`,
  );
  return folders.map(({path}) => path);
}

test('renames and moves a folder with its subfolders', async () => {
  const group = await server.createGroup();
  const folderIds = await ensureFolderPaths(server.context, group.id, [
    'Shelf 10',
    'Shelf 2',
    'Cameras',
    'CAMERAS / Lenses',
  ]);
  expect(await listPaths(group)).toEqual([
    'Cameras',
    'Cameras/Lenses',
    'Shelf 2',
    'Shelf 10',
  ]);
  await group.admin.patch(`/folders/${folderIds.get('Cameras')}`, {
    name: 'Video',
    parentId: folderIds.get('Shelf 2'),
  });
  expect(await listPaths(group)).toEqual([
    'Shelf 2',
    'Shelf 2/Video',
    'Shelf 2/Video/Lenses',
    'Shelf 10',
  ]);
});

test('returns a field error for a slash, duplicate, cycle, foreign parent or excess depth', async () => {
  const group = await server.createGroup();
  const folder = await createFolder(group, 'Cameras');
  const child = await createFolder(group, 'Lenses', folder);
  const foreignFolder = await createFolder(await server.createGroup(), 'Other');
  const [[, deepFolderId]] = await ensureFolderPaths(server.context, group.id, [
    'a/'.repeat(FOLDER_LIMITS.depth - 1),
  ]);
  for (const [field, value, expectedCode] of [
    ['name', 'A/V', 'folder_name_has_slash'],
    ['name', 'Ａ', 'folder_name_taken'],
    ['parentId', folder.id, 'folder_cycle'],
    ['parentId', child.id, 'folder_cycle'],
    ['parentId', foreignFolder.id, 'unknown_folder'],
    ['parentId', deepFolderId, 'folder_too_deep'],
  ]) {
    const {body} = await group.admin.patch(`/folders/${folder.id}`, {
      [field]: value,
    });
    expect(body.error.fieldErrors[field].code).toBe(expectedCode);
  }
});

test('concurrent moves cannot form a cycle', async () => {
  const group = await server.createGroup();
  const first = await createFolder(group, 'First');
  const second = await createFolder(group, 'Second');
  const responses = await raceBehindRowLock(server, 'groups', group.id, [
    () => group.admin.patch(`/folders/${first.id}`, {parentId: second.id}),
    () => group.admin.patch(`/folders/${second.id}`, {parentId: first.id}),
  ]);
  expect(countStatuses(responses)).toEqual({200: 1, 422: 1});
});

test('deletion moves items and subfolders to the parent and merges equal names', async () => {
  const group = await server.createGroup();
  const paths = [
    'Room',
    'Room/Box',
    'Room/Box/Box',
    'Room/Box/Cables',
    'Room/Box/Cables/USB',
    'Room/Cables',
  ];
  const folderIds = await ensureFolderPaths(server.context, group.id, paths);
  await group.createItem({
    name: 'Adapter',
    folderId: folderIds.get('Room/Box/Cables'),
  });
  const archived = await group.createItem({
    folderId: folderIds.get('Room/Box'),
  });
  await group.admin.delete(`/items/${archived.id}`);

  expect(
    (await group.admin.delete(`/folders/${folderIds.get('Room/Box')}`)).status,
  ).toBe(204);
  expect(await listPaths(group)).toEqual([
    'Room',
    'Room/Box',
    'Room/Cables',
    'Room/Cables/USB',
  ]);
  expect(
    await listItemNames(group, {folderId: folderIds.get('Room/Cables')}),
  ).toEqual(['Adapter']);
  expect(
    (await group.admin.post(`/items/${archived.id}/restore`)).body.groups[0]
      .folderId,
  ).toBe(folderIds.get('Room'));
});

test('returns 409 past FOLDER_LIMITS.countPerGroup', async () => {
  const group = await server.createGroup();
  await ensureFolderPaths(
    server.context,
    group.id,
    Array.from(
      {length: FOLDER_LIMITS.countPerGroup},
      (_, index) => `Shelf ${index}`,
    ),
  );
  const {body} = await group.admin.post(`/groups/${group.id}/folders`, {
    name: 'Extra',
  });
  expect(body.error.code).toBe('folder_limit_reached');
});

test('members only read folders, and non-members get 404', async () => {
  const group = await server.createGroup();
  const {id} = await createFolder(group, 'Cameras');
  const listStatuses = async client =>
    (
      await Promise.all([
        client.get(`/groups/${group.id}/folders`),
        client.post(`/groups/${group.id}/folders`, {name: 'New'}),
        client.patch(`/folders/${id}`, {name: 'New'}),
        client.delete(`/folders/${id}`),
      ])
    ).map(({status}) => status);
  expect(await listStatuses(await group.addMember())).toEqual([
    200, 403, 403, 403,
  ]);
  expect(await listStatuses(await server.createUser())).toEqual([
    404, 404, 404, 404,
  ]);
});
