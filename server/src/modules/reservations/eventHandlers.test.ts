import {expect, it} from 'vitest';
import {createLendingFixture} from '../../../../test/support/lending';
import {formatOutcome, recordEvents} from '../../../../test/support/outcomes';
import {buildDays} from '../../../../test/support/periods';
import {useTestServer} from '../../../../test/support/useTestServer';

const server = useTestServer();

it("cancels a removed member's upcoming reservations in that group and keeps their loans", async () => {
  const {
    admin,
    member,
    createLoan,
    createReservation,
    fetchReservation,
    requestAction,
  } = await createLendingFixture(server);
  const other = await createLendingFixture(server);
  const otherReservation = await other.createReservation(
    buildDays(2),
    await other.group.addMember(member),
  );
  const loan = await createLoan();
  const reservation = await createReservation(buildDays(20));
  await admin.delete(`/memberships/${member.membershipId}`);
  expect(await fetchReservation(reservation)).toMatchObject({
    status: 'cancelled',
    cancelReason: 'membership_ended',
  });
  expect((await other.fetchReservation(otherReservation)).status).toBe(
    'reserved',
  );
  expect(await fetchReservation(loan)).toMatchObject({
    status: 'on_loan',
    borrowerName: 'Mina',
  });
  expect((await fetchReservation(loan, member)).actions).toEqual(['return']);
  expect(
    (await requestAction(loan, 'extend', member, {endDate: loan.endDate}))
      .status,
  ).toBe(403);
  expect((await requestAction(loan, 'return', admin)).body.status).toBe(
    'returned',
  );
});

it('refuses a time zone change and account and group deletion until reservations are closed', async () => {
  const {
    group,
    admin,
    member,
    createReservation,
    fetchReservation,
    requestAction,
  } = await createLendingFixture(server);
  const reservation = await createReservation(buildDays(2, 3));
  const changeTimeZone = () =>
    admin.patch(`/groups/${group.id}`, {timeZone: 'Pacific/Honolulu'});
  expect(formatOutcome(await changeTimeZone())).toBe('409 time_zone_locked');
  expect(formatOutcome(await member.delete('/me'))).toBe(
    '409 open_reservations',
  );
  expect(formatOutcome(await admin.delete(`/groups/${group.id}`))).toBe(
    '409 open_reservations',
  );

  await requestAction(reservation, 'cancel');
  expect((await changeTimeZone()).status).toBe(200);
  expect((await member.delete('/me')).status).toBe(204);
  expect(await fetchReservation(reservation)).toMatchObject({
    ...buildDays(2, 3),
    borrowerName: '',
  });
  expect((await admin.delete(`/groups/${group.id}`)).status).toBe(204);
});

it('applies changed grace days to the availableQty of the item list', async () => {
  const {group, admin, item, createReservation} =
    await createLendingFixture(server);
  await createReservation(buildDays(3));
  for (const [graceBefore, expectedQty] of [
    [2, 0],
    [0, 1],
  ]) {
    await admin.patch(`/items/${item.id}`, {graceBefore});
    expect(
      (await admin.get(`/groups/${group.id}/items`)).body.data[0].availableQty,
    ).toBe(expectedQty);
  }
});

it('requires confirmConflicts to lower stock below the reserved qty, and cancels nothing', async () => {
  const {admin, item, createReservation, fetchReservation} =
    await createLendingFixture(server, {stock: 3});
  const events = recordEvents(server, 'reservationsConflicted');
  const reservation = await createReservation({...buildDays(2), qty: 2});
  await createReservation(buildDays(5));
  expect((await admin.patch(`/items/${item.id}`, {stock: 2})).status).toBe(200);
  expect(
    (await admin.patch(`/items/${item.id}`, {stock: 1})).body.error,
  ).toMatchObject({
    code: 'unconfirmed_conflicts',
    details: {
      conflictCount: 1,
      conflicts: [
        {reservationId: reservation.id, borrowerName: 'Mina', ...buildDays(2)},
      ],
    },
  });
  expect(
    (await admin.patch(`/items/${item.id}`, {stock: 1, confirmConflicts: true}))
      .status,
  ).toBe(200);
  expect(events).toMatchObject([
    {conflicts: [{reservation: {id: reservation.id}}]},
  ]);
  expect((await fetchReservation(reservation)).status).toBe('reserved');
});
