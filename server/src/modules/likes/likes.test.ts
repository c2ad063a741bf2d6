import {expect, test} from 'vitest';
import {createLendingFixture} from '../../../../test/support/lending';
import {fetchAllRows} from '../../../../test/support/pages';
import {countStatuses, raceBehindRowLock} from '../../../../test/support/races';
import {useTestServer} from '../../../../test/support/useTestServer';

const server = useTestServer();

test('counts one like per user, also under concurrent repeats', async () => {
  const {admin, member, item} = await createLendingFixture(server);
  const path = `/items/${item.id}/like`;
  const responses = await raceBehindRowLock(
    server,
    'items',
    item.id,
    [member, member, admin].map(client => () => client.put(path)),
  );
  expect(countStatuses(responses)).toEqual({204: 3});
  expect((await member.get(`/items/${item.id}`)).body).toMatchObject({
    likeCount: 2,
    isLiked: true,
  });

  await Promise.all([member.delete(path), member.delete(path)]);
  expect((await member.get(`/items/${item.id}`)).body).toMatchObject({
    likeCount: 1,
    isLiked: false,
  });
});

test('returns 403 for a card and 404 for a non-member', async () => {
  const {group, item} = await createLendingFixture(server, {
    allowNonMembers: true,
  });
  const path = `/items/${item.id}/like`;
  expect((await (await group.addCard()).put(path)).status).toBe(403);
  expect((await (await server.createUser()).put(path)).status).toBe(404);
});

test('favourites are the visible liked items, most recently liked first', async () => {
  const {admin, member, group, item} = await createLendingFixture(server);
  const lamp = await group.createItem({name: 'Lamp'});
  const listFavourites = () =>
    fetchAllRows(member, '/me/favourites', {limit: 1});
  await member.put(`/items/${lamp.id}/like`);
  await member.put(`/items/${item.id}/like`);
  expect(await listFavourites()).toMatchObject([
    {name: 'Tripod', groupId: group.id, availableQty: 1},
    {name: 'Lamp'},
  ]);

  await admin.delete(`/items/${item.id}`);
  expect(await listFavourites()).toMatchObject([{name: 'Lamp'}]);
  await member.delete(`/memberships/${member.membershipId}`);
  expect(await listFavourites()).toEqual([]);
});

test('deleting an account removes its likes', async () => {
  const {admin, member, item} = await createLendingFixture(server);
  await member.put(`/items/${item.id}/like`);
  expect((await member.delete('/me')).status).toBe(204);
  expect((await admin.get(`/items/${item.id}`)).body.likeCount).toBe(0);
});
