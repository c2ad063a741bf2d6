import {expect, test} from 'vitest';
import {requireSuccess} from '../../../../dev/apiClient';
import {createLendingFixture} from '../../../../test/support/lending';
import {getTimestamp} from '../../../../test/support/periods';
import {fetchAllRows} from '../../../../test/support/pages';
import {useTestServer} from '../../../../test/support/useTestServer';

const server = useTestServer();

async function createCommentFixture() {
  const fixture = await createLendingFixture(server);
  const path = `/items/${fixture.item.id}/comments`;
  const requestComment = (client, text, groupId = fixture.group.id) =>
    client.post(path, {groupId, text});
  return {
    ...fixture,
    path,
    requestComment,
    postComment: (...parameters) =>
      requireSuccess(requestComment(...parameters)),
    listComments: (client, groupId = fixture.group.id) =>
      fetchAllRows(client, path, {groupId, limit: 2}),
  };
}

test('lists the comments of members and cards newest first', async () => {
  const {group, admin, member, postComment, listComments} =
    await createCommentFixture();
  for (const [index, client] of [
    member,
    await group.addCard('Desk 1'),
    admin,
  ].entries()) {
    await server.setClock(getTimestamp(index + 1));
    await postComment(client, `Comment ${index}`);
  }
  expect(await listComments(member)).toMatchObject([
    {
      text: 'Comment 2',
      authorName: 'Group admin',
      isOwn: false,
      isRemoved: false,
    },
    {text: 'Comment 1', authorName: 'Desk 1', isOwn: false, isRemoved: false},
    {text: 'Comment 0', authorName: 'Mina', isOwn: true, isRemoved: false},
  ]);
});

test('pages through equal createdAt values without a skip or a repeat', async () => {
  const {item, member, postComment, listComments} =
    await createCommentFixture();
  const texts = ['a', 'b', 'c', 'd', 'e'];
  await Promise.all(texts.map(text => postComment(member, text)));
  await server.queryRows(
    "update comments set created_at = '2027-03-01' where item_id = $1",
    [item.id],
  );
  expect((await listComments(member)).map(({text}) => text).sort()).toEqual(
    texts,
  );
});

test('a comment that an admin deletes stays listed without its text, even after its author deletes it', async () => {
  const {admin, member, postComment, listComments} =
    await createCommentFixture();
  const {id} = await postComment(member, 'Rude text');
  for (const client of [admin, admin, member]) {
    expect((await client.delete(`/comments/${id}`)).status).toBe(204);
    expect(await listComments(client)).toMatchObject([
      {id, text: null, isRemoved: true},
    ]);
  }
});

test('only an admin or the author can delete a comment', async () => {
  const {group, member, postComment, listComments} =
    await createCommentFixture();
  const {id} = await postComment(member, 'Typo');
  const cases = [
    [await group.addMember(), 403],
    [await group.addCard(), 403],
    [await server.createUser(), 404],
    [member, 204],
  ];
  for (const [client, expectedStatus] of cases) {
    expect((await client.delete(`/comments/${id}`)).status).toBe(
      expectedStatus,
    );
  }
  expect(await listComments(member)).toEqual([]);
});

test('each group of a shared item has its own comments', async () => {
  const {
    group,
    admin,
    member,
    item,
    path,
    requestComment,
    postComment,
    listComments,
  } = await createCommentFixture();
  const otherGroup = await server.createGroup({admin});
  const otherAdmin = await otherGroup.addMember('Other admin', 'admin');
  expect(
    (await requestComment(admin, 'Not shared yet', otherGroup.id)).status,
  ).toBe(404);
  await requireSuccess(
    admin.patch(`/items/${item.id}`, {groupIds: [group.id, otherGroup.id]}),
  );

  const {id} = await postComment(member, 'First group');
  await postComment(otherAdmin, 'Second group', otherGroup.id);

  expect(await listComments(admin)).toMatchObject([{text: 'First group'}]);
  expect(await listComments(admin, otherGroup.id)).toMatchObject([
    {text: 'Second group'},
  ]);
  expect((await otherAdmin.get(`${path}?groupId=${group.id}`)).status).toBe(
    404,
  );
  expect((await requestComment(otherAdmin, 'Wrong group')).status).toBe(404);
  expect((await otherAdmin.delete(`/comments/${id}`)).status).toBe(404);
});

test.each([
  ['required', ' '],
  ['too_long', 'a'.repeat(2001)],
  ['invalid_characters', 'a\0b'],
])('returns 422 with field code %s', async (code, text) => {
  const {member, requestComment} = await createCommentFixture();
  expect(await requestComment(member, text)).toMatchObject({
    status: 422,
    body: {error: {fieldErrors: {text: {code}}}},
  });
});

test('deleting an account or a group deletes its comments', async () => {
  const {group, admin, member, postComment, listComments} =
    await createCommentFixture();
  await postComment(member, 'By the member');
  await postComment(admin, 'By the admin');

  await requireSuccess(member.delete('/me'));
  expect(await listComments(admin)).toMatchObject([{text: 'By the admin'}]);
  await requireSuccess(admin.delete(`/groups/${group.id}`));
  expect(
    await server.queryRows('select from comments where group_id = $1', [
      group.id,
    ]),
  ).toEqual([]);
});
