import {expect, test} from 'vitest';
import {
  createFolder,
  createItemBatch,
  fetchHashtagCounts,
  listItemNames,
} from '../../../../test/support/items';
import {createLendingFixture} from '../../../../test/support/lending';
import {buildDays} from '../../../../test/support/periods';
import {fetchAllRows} from '../../../../test/support/pages';
import {useTestServer} from '../../../../test/support/useTestServer';

const server = useTestServer();

test('matches every keyword as a normalised substring of name, description, author or publisher', async () => {
  const group = await server.createGroup();
  await createItemBatch(server, group, [
    {name: 'カメラ', description: 'Mirrorless body', hashtags: ['Video']},
    {name: 'Emma', author: 'Jane Austen', publisher: 'Penguin'},
    {name: '100% wool_mat C:\\'},
  ]);
  const expectedNamesByQuery = {
    ｶﾒﾗ: ['カメラ'],
    メ: ['カメラ'],
    ＲＯＲＬ: ['カメラ'],
    'guin\u3000AUSTEN': ['Emma'],
    'emma body': [],
    emmajane: [],
    video: [],
    '%': ['100% wool_mat C:\\'],
    _: ['100% wool_mat C:\\'],
    '\\': ['100% wool_mat C:\\'],
    e_ma: [],
  };
  for (const [q, expectedNames] of Object.entries(expectedNamesByQuery)) {
    expect(await listItemNames(group, {q}), q).toEqual(expectedNames);
  }
  expect(await listItemNames(group, {tag: '#ＶＩＤＥＯ'})).toEqual(['カメラ']);
});

test('sorts by name without regard to case, accents or kana type', async () => {
  const group = await server.createGroup();
  const names = ['apple', 'Banana', 'Éclair', 'fig', 'アイロン', 'いす'];
  await createItemBatch(
    server,
    group,
    names.map(name => ({name})),
  );
  expect(await listItemNames(group, {sort: 'name'})).toEqual(names);
  expect(await listItemNames(group)).toEqual(names.toReversed());
});

test('sorts by likeCount, then by confirmed returns', async () => {
  const {admin, member, group, createLoan, requestAction} =
    await createLendingFixture(server, {name: 'Borrowed', userReturn: false});
  const liked = await group.createItem({name: 'Liked'});
  await group.createItem({name: 'Unused'});
  await member.put(`/items/${liked.id}/like`);
  const loan = await createLoan();
  await requestAction(loan, 'return');
  expect(await listItemNames(group, {sort: 'popular'})).toEqual([
    'Liked',
    'Unused',
    'Borrowed',
  ]);
  await requestAction(loan, 'confirm', admin);
  expect(await listItemNames(group, {sort: 'popular', limit: 1})).toEqual([
    'Liked',
    'Borrowed',
    'Unused',
  ]);
});

test('available=true omits items that are blocked or have no free unit', async () => {
  const {group, createLoan} = await createLendingFixture(server);
  const lamp = await group.createItem({name: 'Lamp', stock: 2});
  await group.createItem({name: 'Blocked', blockedRanges: [buildDays(1)]});
  await createLoan();
  await createLoan({itemId: lamp.id});
  expect(
    await fetchAllRows(group.admin, `/groups/${group.id}/items`, {
      available: true,
    }),
  ).toMatchObject([{name: 'Lamp', availableQty: 1}]);
  expect(await listItemNames(group, {available: false})).toHaveLength(3);
});

test.each(['newest', 'popular', 'name'])(
  'paging by %s through equal sort keys skips and repeats nothing',
  async sort => {
    const group = await server.createGroup();
    const items = await createItemBatch(
      server,
      group,
      Array(23).fill({name: 'Chair'}),
    );
    const rows = await fetchAllRows(group.admin, `/groups/${group.id}/items`, {
      sort,
      limit: 4,
    });
    expect(rows.map(({id}) => id).sort()).toEqual(items.map(({id}) => id));
  },
);

test('refuses an invalid query with 422 and a foreign folder with 404', async () => {
  const group = await server.createGroup();
  const getStatus = async query =>
    (await group.admin.get(`/groups/${group.id}/items?${query}`)).status;
  const encodeCursor = (...keys) =>
    Buffer.from(JSON.stringify([...keys, group.id])).toString('base64url');
  for (const query of [
    'sort=oldest',
    'limit=101',
    'q=%00',
    'tag=%00',
    'q=a&q=b',
    'folderId=1',
    'available=maybe',
    'cursor=x',
    `sort=name&cursor=${encodeCursor('newest', '2027-03-01T00:00:00Z')}`,
    `sort=name&cursor=${encodeCursor('name', '\0')}`,
    `sort=popular&cursor=${encodeCursor('popular', 2 ** 31, 0)}`,
  ]) {
    expect(await getStatus(query), query).toBe(422);
  }
  expect(
    await getStatus(
      `cursor=${encodeCursor('newest', '0000-01-01T00:00:00+23:59')}`,
    ),
  ).toBe(200);
  const foreignFolder = await createFolder(await server.createGroup(), 'Other');
  expect(await getStatus(`folderId=${foreignFolder.id}`)).toBe(404);
});

test('lists hashtags by item count and filters them by prefix', async () => {
  const group = await server.createGroup();
  await createItemBatch(
    server,
    group,
    [['Video', 'audio'], ['video', 'vintage'], ['ｶﾒﾗ']].map(hashtags => ({
      name: 'Kit',
      hashtags,
    })),
  );
  expect(await fetchHashtagCounts(group, {limit: 1})).toEqual([
    'video 2',
    'audio 1',
    'vintage 1',
    'カメラ 1',
  ]);
  expect(await fetchHashtagCounts(group, {q: '#VI'})).toEqual([
    'video 2',
    'vintage 1',
  ]);
  expect(await fetchHashtagCounts(group, {q: '%'})).toEqual([]);
});
