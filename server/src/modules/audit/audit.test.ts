import {expect, it} from 'vitest';
import {buildFileForm} from '../../../../dev/apiClient';
import {createLendingFixture} from '../../../../test/support/lending';
import {buildDays, getTimestamp} from '../../../../test/support/periods';
import {useTestServer} from '../../../../test/support/useTestServer';

const server = useTestServer();

const fetchLog = async ({admin, id}, query = '') =>
  (await admin.get(`/groups/${id}/audit-log?${query}`)).body;

it('records who changed which item, membership and loan, in order', async () => {
  const {admin, member, group, item, createLoan, requestAction} =
    await createLendingFixture(server, {maxDays: 1});
  await admin.patch(`/items/${item.id}`, {stock: 3});
  const loan = await createLoan();
  await server.setClock(getTimestamp(2));
  await requestAction(loan, 'return', admin);
  await admin.patch(`/memberships/${member.membershipId}`, {role: 'admin'});

  const {data} = await fetchLog(group);

  expect(
    data
      .reverse()
      .map(({action, actorName, subjectName}) => [
        action,
        actorName,
        subjectName,
      ]),
  ).toEqual([
    ['membership.joined', 'Group admin', 'Group admin'],
    ['membership.joined', 'Mina', 'Mina'],
    ['item.created', 'Group admin', null],
    ['item.updated', 'Group admin', null],
    ['loan.started', 'Mina', 'Mina'],
    ['loan.markedOverdue', null, 'Mina'],
    ['loan.returned', 'Group admin', 'Mina'],
    ['membership.promoted', 'Group admin', 'Mina'],
  ]);
  const firstPage = await fetchLog(group, 'category=item&limit=1');
  expect(firstPage.data).toMatchObject([
    {itemName: 'Tripod', changedFields: {stock: {from: 1, to: 3}}},
  ]);
  expect(
    await fetchLog(group, `category=item&cursor=${firstPage.nextCursor}`),
  ).toMatchObject({data: [{action: 'item.created'}], nextCursor: null});
});

it('records nothing for a refused or repeated request', async () => {
  const {admin, member, group, item, buildInput} = await createLendingFixture(
    server,
    {stock: 2},
  );
  const sendReservation = () =>
    member.post('/reservations', buildInput(buildDays(5)), {
      'Idempotency-Key': 'once',
    });
  await sendReservation();
  const expectedLog = await fetchLog(group);
  await sendReservation();
  await admin.patch(`/items/${item.id}`, {price: 1});
  expect(await fetchLog(group)).toEqual(expectedLog);
});

it('records the items that an import creates as one entry', async () => {
  const group = await server.createGroup();
  await group.admin.post(
    `/items/import?groupId=${group.id}`,
    buildFileForm('items.csv', 'name\nA\nB\nC'),
  );
  expect((await fetchLog(group, 'category=item')).data).toMatchObject([
    {action: 'item.imported', itemCount: 3},
  ]);
});

it('no longer names a deleted account', async () => {
  const {member, group} = await createLendingFixture(server);
  await member.delete('/me');
  expect(JSON.stringify(await fetchLog(group))).not.toContain('Mina');
});
