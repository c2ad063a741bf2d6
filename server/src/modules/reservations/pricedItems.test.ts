import {expect, it} from 'vitest';
import {
  buildDays,
  createLendingFixture,
  formatOutcome,
  getDate,
  getTimestamp,
  setItemPrice,
} from '../../../../test/support/lending';
import {useTestServer} from '../../../../test/support/useTestServer';
import {runTransaction} from '../../database/transaction';
import {
  cancelUnpaidReservation,
  listUnpaidReservationIds,
  lockReservation,
  markReservationPaid,
} from './service';

const server = useTestServer();
const PAYMENT = {paymentId: 'payment-1', paidAt: new Date(getTimestamp(1))};

async function createUnpaidFixture() {
  const fixture = await createLendingFixture(server);
  await setItemPrice(server, fixture.item, 200);
  const reservation = await fixture.createReservation(buildDays(1, 2));
  const applyChange = (change, ...args) =>
    runTransaction(server.context, async context =>
      change(context, await lockReservation(context, reservation.id), ...args),
    );
  return {...fixture, reservation, applyChange};
}

it('quotes price × qty × days only when the payout account is ready', async () => {
  const {member, item, buildInput} = await createLendingFixture(server, {
    stock: 3,
  });
  const input = buildInput({...buildDays(10, 11), qty: 3});
  await setItemPrice(server, item, 200, false);
  expect(formatOutcome(await member.post('/reservations', input))).toBe(
    '409 payout_account_not_ready',
  );
  await setItemPrice(server, item, 200);
  expect((await member.post('/reservations/quote', input)).body).toEqual({
    fee: 1200,
    currency: 'EUR',
    price: 200,
    qty: 3,
    dayCount: 2,
  });
});

it('holds the unit as pending_payment with a 15-minute deadline', async () => {
  const {reservation, requestAction, requestReservation} =
    await createUnpaidFixture();
  expect(reservation).toMatchObject({
    status: 'pending_payment',
    fee: 400,
    actions: ['pay', 'cancel'],
  });
  expect((await requestReservation(buildDays(2))).status).toBe(409);
  expect(formatOutcome(await requestAction(reservation, 'pickup'))).toBe(
    '409 invalid_transition',
  );
  const listIdsAfter = elapsedMs =>
    listUnpaidReservationIds({
      ...server.context,
      clock: {
        now: () => new Date(Date.parse(reservation.createdAt) + elapsedMs),
      },
    });
  expect(await listIdsAfter(15 * 60_000 - 1)).not.toContain(reservation.id);
  expect(await listIdsAfter(15 * 60_000)).toContain(reservation.id);
});

it('keeps a paid reservation and its fee, and offers a follow-on in place of an extension', async () => {
  const {
    member,
    item,
    reservation,
    applyChange,
    fetchReservation,
    requestAction,
  } = await createUnpaidFixture();
  await applyChange(markReservationPaid, PAYMENT);
  await applyChange(cancelUnpaidReservation);
  await setItemPrice(server, item, 900);
  expect(await fetchReservation(reservation, member)).toMatchObject({
    status: 'reserved',
    fee: 400,
    paymentSecondsLeft: null,
    actions: ['pickup', 'cancel', 'reserveFollowOn'],
  });
  expect(
    formatOutcome(
      await requestAction(reservation, 'extend', member, {endDate: getDate(3)}),
    ),
  ).toBe('409 free_items_only');
});

it('does not mark a cancelled reservation as paid', async () => {
  const {reservation, applyChange, fetchReservation} =
    await createUnpaidFixture();
  await applyChange(cancelUnpaidReservation);
  await expect(applyChange(markReservationPaid, PAYMENT)).rejects.toMatchObject(
    {code: 'invalid_transition'},
  );
  expect(await fetchReservation(reservation)).toMatchObject({
    status: 'cancelled',
    cancelReason: 'unpaid',
  });
});
