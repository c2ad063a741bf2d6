import {expect, test} from 'vitest';
import {requireSuccess} from '../../../../dev/apiClient';
import {fetchAllRows} from '../../../../test/support/pages';
import {useTestServer} from '../../../../test/support/useTestServer';

const server = useTestServer();
const postNotice = (group, fields) =>
  requireSuccess(group.admin.post(`/groups/${group.id}/notices`, fields));
const listNotices = (group, client = group.admin) =>
  fetchAllRows(client, `/groups/${group.id}/notices`, {limit: 2});

test('lists pinned notices first, then newest first, across pages', async () => {
  const group = await server.createGroup();
  await postNotice(await server.createGroup({admin: group.admin}), {
    title: 'Other group',
  });
  for (const [index, pinned] of [true, false, true, false, true].entries()) {
    server.clock.setTime(new Date(Date.UTC(2027, 2, 1, 10, index)));
    await postNotice(group, {title: String(index), pinned});
  }
  const notices = await listNotices(group, await group.addCard());
  expect(notices.map(({title}) => title)).toEqual(['4', '2', '0', '3', '1']);

  await server.queryRows(
    "update notices set created_at = '2027-03-01' where group_id = $1",
    [group.id],
  );
  expect((await listNotices(group)).map(({title}) => title).sort()).toEqual([
    '0',
    '1',
    '2',
    '3',
    '4',
  ]);
});

test('PATCH changes only the given fields, and DELETE removes the notice', async () => {
  const group = await server.createGroup();
  const notice = await postNotice(group, {
    title: ' Closed ',
    body: 'Until Monday',
    pinned: true,
  });
  const path = `/notices/${notice.id}`;
  expect(notice).toMatchObject({
    groupId: group.id,
    title: 'Closed',
    body: 'Until Monday',
    pinned: true,
  });

  expect((await group.admin.patch(path, {})).body).toEqual(notice);
  expect((await group.admin.patch(path, {title: 'Open'})).body).toEqual({
    ...notice,
    title: 'Open',
  });
  await requireSuccess(group.admin.patch(path, {pinned: false}));
  expect((await group.admin.get(path)).body).toEqual({
    ...notice,
    title: 'Open',
    pinned: false,
  });

  expect((await group.admin.delete(path)).status).toBe(204);
  expect((await group.admin.get(path)).status).toBe(404);
});

test('members and cards only read notices, and non-members get 404', async () => {
  const group = await server.createGroup();
  const notice = await postNotice(group, {title: 'Closed'});
  const requestStatuses = async client =>
    (
      await Promise.all([
        client.get(`/groups/${group.id}/notices`),
        client.get(`/notices/${notice.id}`),
        client.post(`/groups/${group.id}/notices`, {title: 'New'}),
        client.patch(`/notices/${notice.id}`, {title: 'New'}),
        client.delete(`/notices/${notice.id}`),
      ])
    ).map(({status}) => status);

  expect(await requestStatuses(await group.addMember())).toEqual([
    200, 200, 403, 403, 403,
  ]);
  expect(await requestStatuses(await group.addCard())).toEqual([
    200, 200, 403, 403, 403,
  ]);
  expect(await requestStatuses((await server.createGroup()).admin)).toEqual([
    404, 404, 404, 404, 404,
  ]);
  expect(await listNotices(group)).toEqual([notice]);
});

test('returns 422 for a blank title, an overlong body and a malformed cursor', async () => {
  const {id, admin} = await server.createGroup();
  const {body} = await admin.post(`/groups/${id}/notices`, {
    title: ' ',
    body: 'a'.repeat(5001),
  });
  expect(body.error.fieldErrors).toMatchObject({
    title: {code: 'required'},
    body: {code: 'too_long'},
  });
  expect((await admin.get(`/groups/${id}/notices?cursor=abc`)).status).toBe(
    422,
  );
});

test('deleting a group deletes its notices', async () => {
  const group = await server.createGroup();
  await postNotice(group, {title: 'Closed'});
  await requireSuccess(group.admin.delete(`/groups/${group.id}`));
  expect(
    await server.queryRows('select from notices where group_id = $1', [
      group.id,
    ]),
  ).toEqual([]);
});
