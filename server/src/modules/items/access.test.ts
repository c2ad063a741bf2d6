import {expect, test} from 'vitest';
import {createLendingFixture} from '../../../../test/support/lending';
import {buildDays} from '../../../../test/support/periods';
import {useTestServer} from '../../../../test/support/useTestServer';

const server = useTestServer();

test('refuses writes with 403 for members and cards, and 404 for non-members', async () => {
  const {group, member, item} = await createLendingFixture(server);
  for (const [client, expectedStatus] of [
    [member, 403],
    [await group.addCard(), 403],
    [await server.createUser(), 404],
  ]) {
    const responses = await Promise.all([
      client.post('/items', {name: 'Lamp', groupIds: [group.id]}),
      client.patch(`/items/${item.id}`, {name: 'Lamp'}),
      client.delete(`/items/${item.id}`),
      client.post(`/items/${item.id}/restore`),
      client.post(`/items/${item.id}/copies`),
      client.post(`/items/${item.id}/blocked-ranges`, buildDays(2)),
      client.delete(`/items/${item.id}/blocked-ranges/${item.id}`),
      client.put(`/items/${item.id}/groups/${group.id}`),
      client.delete(`/items/${item.id}/groups/${group.id}`),
      client.get(`/groups/${group.id}/archived-items`),
    ]);
    expect(responses.map(({status}) => status)).toEqual(
      responses.map(() => expectedStatus),
    );
  }
});

test('shows an item to a non-member account only with its qrCode and allowNonMembers', async () => {
  const {admin, group, item} = await createLendingFixture(server);
  const nonMember = await server.createUser();
  const foreignCard = await (await server.createGroup()).addCard();
  const codePath = `/items/by-code/${item.qrCode.slice(0, 5).toLowerCase()}-${item.qrCode.slice(5)}`;
  expect((await nonMember.get(codePath)).body).toEqual(
    (await nonMember.get('/items/by-code/0000000000')).body,
  );

  await admin.patch(`/items/${item.id}`, {allowNonMembers: true});
  expect((await nonMember.get(codePath)).body).toMatchObject({
    id: item.id,
    groupIds: [],
    groups: [],
    createdBy: null,
    canEdit: false,
  });
  expect(
    (await nonMember.get(`/items/${item.id}?qrCode=${item.qrCode}`)).status,
  ).toBe(200);
  expect((await nonMember.get(`/items/${item.id}`)).status).toBe(404);
  expect((await nonMember.get(`/groups/${group.id}/items`)).status).toBe(404);
  expect((await foreignCard.get(codePath)).status).toBe(404);

  await admin.delete(`/items/${item.id}`);
  expect((await nonMember.get(codePath)).status).toBe(404);
});
