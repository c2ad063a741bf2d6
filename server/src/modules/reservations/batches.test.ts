import {expect, it} from 'vitest';
import {createLendingFixture} from '../../../../test/support/lending';
import {formatOutcome} from '../../../../test/support/outcomes';
import {
  buildDays,
  getDate,
  getTimestamp,
} from '../../../../test/support/periods';
import {useTestServer} from '../../../../test/support/useTestServer';

const server = useTestServer();

async function createBatchFixture() {
  const fixture = await createLendingFixture(server);
  const {group, item} = fixture;
  const items = [
    item,
    await group.createItem({name: 'Camera'}),
    await group.createItem({name: 'Lamp'}),
  ].toSorted((left, right) => (left.id < right.id ? -1 : 1));
  const input = {
    groupId: group.id,
    items: items.map(({id}) => ({itemId: id})),
    ...buildDays(2, 3),
  };
  // Its refusal comes after the other items were written.
  return {...fixture, input, lastItem: items[2]};
}

const listStatuses = ({body}) => body.reservations.map(({status}) => status);

it('reserves no item when one conflicts, and names that item', async () => {
  const {admin, member, input, lastItem, createReservation} =
    await createBatchFixture();
  expect((await member.post('/reservation-batches/quote', input)).status).toBe(
    204,
  );
  await createReservation({...buildDays(3), itemId: lastItem.id}, admin);
  for (const path of ['/reservation-batches/quote', '/reservation-batches']) {
    expect((await member.post(path, input)).body.error).toMatchObject({
      code: 'not_available',
      details: {itemId: lastItem.id, itemName: lastItem.name},
    });
  }
  expect((await member.get('/reservations')).body.data).toEqual([]);
});

it('refuses a repeated, foreign or priced item', async () => {
  const {admin, member, input, lastItem} = await createBatchFixture();
  const foreign = await createLendingFixture(server);
  const requestWith = (...extraItems) =>
    member.post('/reservation-batches', {
      ...input,
      items: [...input.items, ...extraItems],
    });
  expect((await requestWith({itemId: lastItem.id.toUpperCase()})).status).toBe(
    422,
  );
  expect((await requestWith({itemId: foreign.item.id})).status).toBe(404);
  await admin.patch(`/items/${lastItem.id}`, {price: 200});
  expect(formatOutcome(await requestWith())).toBe('409 free_items_only');
  expect((await member.get('/reservations')).body.data).toEqual([]);
});

it('picks up all or none and returns together, skipping a cancelled reservation', async () => {
  const {group, admin, member, input, lastItem, createLoan, requestAction} =
    await createBatchFixture();
  const lateLoan = await createLoan(
    {itemId: lastItem.id, endDate: getDate(1)},
    admin,
  );
  const {body: batch} = await member.post('/reservation-batches', input);
  const path = `/reservation-batches/${batch.id}`;
  expect((await (await group.addMember()).post(`${path}/pickup`)).status).toBe(
    404,
  );
  expect(formatOutcome(await member.post(`${path}/return`))).toBe(
    '409 invalid_transition',
  );
  await requestAction(batch.reservations[0], 'cancel');
  await server.setClock(getTimestamp(2));

  expect((await member.post(`${path}/pickup`)).body.error).toMatchObject({
    code: 'units_checked_out',
    details: {itemId: lastItem.id},
  });
  expect(listStatuses(await member.get(path))).toEqual([
    'cancelled',
    'reserved',
    'reserved',
  ]);
  await requestAction(lateLoan, 'return', admin);
  expect(listStatuses(await member.post(`${path}/pickup`))).toEqual([
    'cancelled',
    'on_loan',
    'on_loan',
  ]);
  expect(listStatuses(await member.post(`${path}/return`))).toEqual([
    'cancelled',
    'returned',
    'returned',
  ]);
});
