import Papa from 'papaparse';
import {expect, it} from 'vitest';
import {createLendingFixture} from '../../../../test/support/lending';
import {buildDays} from '../../../../test/support/periods';
import {useTestServer} from '../../../../test/support/useTestServer';
import {exportLoanHistory} from './historyService';

const server = useTestServer();

const fetchReport = async ({admin, id}, query = '') =>
  (await admin.get(`/groups/${id}/report?${query}`)).body;

async function fetchHistory({admin, id}) {
  return Papa.parse((await admin.get(`/groups/${id}/loans/export`)).body, {
    header: true,
    skipEmptyLines: true,
  }).data;
}

it('counts picked-up loans by local month, by item and by punctuality', async () => {
  const {group, createLoan, createReservation, requestAction} =
    await createLendingFixture(server, {maxDays: 1}, {timeZone: 'Asia/Tokyo'});
  const camera = await group.createItem({name: 'Camera', maxDays: 1});
  const dolly = await group.createItem({name: 'Dolly'});
  await requestAction(
    await createReservation({...buildDays(5), itemId: dolly.id}),
    'cancel',
  );
  await requestAction(await createLoan(), 'return');
  const lateLoan = await createLoan();
  await server.setClock('2027-03-31T15:30:00Z');
  await requestAction(lateLoan, 'return');
  await createLoan({itemId: camera.id});

  const report = await fetchReport(group);

  expect(report.months).toHaveLength(12);
  expect(report.months.slice(-2)).toEqual([
    {month: '2027-03', loanCount: 2},
    {month: '2027-04', loanCount: 1},
  ]);
  expect(report).toMatchObject({
    mostBorrowed: [
      {name: 'Tripod', loanCount: 2},
      {name: 'Camera', loanCount: 1},
    ],
    neverBorrowed: [{name: 'Dolly'}],
    neverBorrowedCount: 1,
    itemCount: 3,
    onTimeCount: 1,
    lateCount: 1,
  });
  await server.setClock('2027-04-03T00:00:00Z');
  expect((await fetchReport(group)).lateCount).toBe(2);
  expect((await fetchReport(group, 'month=2027-03')).mostBorrowed).toHaveLength(
    1,
  );
});

it("exports a shared item's loans to the owner group, and only its own to the other", async () => {
  const {admin, group, item, createLoan, createReservation} =
    await createLendingFixture(server, {name: '=Tripod', maxDays: 3});
  const otherGroup = await server.createGroup({admin});
  await admin.patch(`/items/${item.id}`, {groupIds: [group.id, otherGroup.id]});
  await createLoan();
  await createReservation(
    {...buildDays(10, 12), groupId: otherGroup.id},
    admin,
  );

  const sharedRow = {
    item: "'=Tripod",
    borrower: 'Group admin',
    status: 'reserved',
    ...buildDays(10, 12),
  };
  expect(await fetchHistory(group)).toMatchObject([
    sharedRow,
    {borrower: 'Mina', status: 'on_loan', fee: '0.00'},
  ]);
  expect(await fetchHistory(otherGroup)).toMatchObject([sharedRow]);
  expect((await fetchReport(otherGroup)).mostBorrowed).toEqual([]);
});

it('exports each of 2,500 loans with equal sort times once, in local time', async () => {
  const {group, createLoan} = await createLendingFixture(
    server,
    {},
    {timeZone: 'Asia/Kathmandu'},
  );
  const loan = await createLoan();
  const copiedColumns = `item_id, group_id, owner_group_id, borrower_id, qty, start_at, end_at,
    grace_start_at, grace_end_at, is_hourly, time_zone, fee, currency, created_at`;
  const returnedAt = '2027-03-02T10:20:30.457Z';
  const copies = await server.queryRows(
    `insert into reservations (${copiedColumns}, status, returned_at, closed_at)
    select ${copiedColumns}, 'returned', $2, $2 from reservations, generate_series(1, 2500) where id = $1
    returning id`,
    [loan.id, returnedAt],
  );

  const [firstRow, ...returnedRows] = await fetchHistory(group);
  expect(firstRow.id).toBe(loan.id);
  expect(returnedRows.map(({id}) => id)).toEqual(
    copies.map(({id}) => id).sort(),
  );
  expect(returnedRows.at(-1)).toMatchObject({
    returnedAt: '2027-03-02 16:05',
    pickedUpAt: '',
  });
});

it('exports a loan whose return is rejected during the download', async () => {
  const {admin, group, createLoan, requestAction} = await createLendingFixture(
    server,
    {stock: 2, userReturn: false},
  );
  const [heldLoan, rejectedLoan] = [await createLoan(), await createLoan()];
  await requestAction(rejectedLoan, 'return');

  const exportedIds = [];
  for await (const rows of exportLoanHistory(server.context, group.id)
    .batches) {
    exportedIds.push(...rows.map(([id]) => id));
    if (rows.some(([id]) => id === heldLoan.id)) {
      expect(
        (await admin.post(`/reservations/${rejectedLoan.id}/reject`)).body
          .status,
      ).toBe('on_loan');
    }
  }
  expect(exportedIds).toEqual([heldLoan.id, rejectedLoan.id]);
});
