import {expect, it} from 'vitest';
import {createLendingFixture} from '../../../../test/support/lending';
import {
  buildDays,
  getDate,
  getTimestamp,
} from '../../../../test/support/periods';
import {useTestServer} from '../../../../test/support/useTestServer';

const server = useTestServer();

async function listAllIds(client, path, query = {}) {
  const {body} = await client.get(
    `${path}?${new URLSearchParams({limit: '2', ...query})}`,
  );
  const laterIds = body.nextCursor
    ? await listAllIds(client, path, {...query, cursor: body.nextCursor})
    : [];
  return [...body.data.map(({id}) => id), ...laterIds];
}

it('filters, sorts and counts own reservations and group loans by view', async () => {
  const {group, admin, member, createLoan, createReservation, requestAction} =
    await createLendingFixture(server, {stock: 9, userReturn: false});
  const active = await createLoan({endDate: getDate(9)});
  const due = await createLoan({endDate: getDate(3)});
  const overdue = await createLoan({endDate: getDate(1)});
  const unconfirmed = await createLoan({endDate: getDate(2)});
  const returned = await createLoan();
  const cancelled = await createReservation(buildDays(8));
  const upcoming = await createReservation(buildDays(6));
  await requestAction(unconfirmed, 'return');
  await requestAction(cancelled, 'cancel');
  await server.setClock(getTimestamp(3));
  await requestAction(returned, 'return', admin);

  for (const [client, path] of [
    [member, '/reservations'],
    [admin, `/groups/${group.id}/loans`],
  ]) {
    for (const [view, expectedRows] of Object.entries({
      open: [overdue, unconfirmed, due, upcoming, active],
      upcoming: [upcoming],
      active: [overdue, unconfirmed, due, active],
      overdue: [overdue],
      toConfirm: [unconfirmed],
      history: [returned, cancelled],
    })) {
      expect(await listAllIds(client, path, {view}), view).toEqual(
        expectedRows.map(({id}) => id),
      );
    }
    expect((await client.get(`${path}/summary`)).body).toEqual({
      dueCount: 2,
      overdueCount: 1,
      toConfirmCount: 1,
    });
    expect((await client.get(`${path}?cursor=x`)).status).toBe(422);
  }
  expect(await listAllIds(member, '/reservations')).toEqual(
    [upcoming, cancelled, returned, unconfirmed, overdue, due, active].map(
      ({id}) => id,
    ),
  );
  expect(await listAllIds(admin, '/reservations')).toEqual([]);
  expect((await member.get(`/groups/${group.id}/loans`)).status).toBe(403);
});

it("pages through equal sort keys, including other groups' reservations of an owned item", async () => {
  const {group, admin, item, createReservation} = await createLendingFixture(
    server,
    {stock: 9},
  );
  const otherGroup = await server.createGroup({admin});
  await admin.patch(`/items/${item.id}`, {groupIds: [group.id, otherGroup.id]});
  await createReservation({
    ...buildDays(2),
    itemId: (await group.createItem()).id,
  });
  const created = await Promise.all(
    [group, group, group, otherGroup, otherGroup].map(({id}) =>
      createReservation({...buildDays(2), groupId: id}, admin),
    ),
  );
  const ids = created.map(({id}) => id);
  expect(
    await listAllIds(admin, `/groups/${group.id}/loans`, {itemId: item.id}),
  ).toEqual(ids.toSorted());
  expect(await listAllIds(admin, `/groups/${otherGroup.id}/loans`)).toEqual(
    ids.slice(3).toSorted(),
  );
});
