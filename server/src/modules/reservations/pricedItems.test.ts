import {expect, it} from 'vitest';
import {formatOutcome} from '../../../../test/support/outcomes';
import {buildDays, getDate} from '../../../../test/support/periods';
import {
  createPaidFixture,
  createUnpaidFixture,
} from '../../../../test/support/payments';
import {useTestServer} from '../../../../test/support/useTestServer';

const server = useTestServer();

it('quotes price × qty × days', async () => {
  const {admin, member, item, buildInput} = await createUnpaidFixture(server);
  await admin.patch(`/items/${item.id}`, {stock: 3});
  const {body} = await member.post(
    '/reservations/quote',
    buildInput({...buildDays(2, 3), qty: 3}),
  );
  expect(body).toEqual({
    fee: 1200,
    currency: 'EUR',
    price: 200,
    qty: 3,
    dayCount: 2,
  });
});

it('allows only payment and cancellation before payment', async () => {
  const {reservation, requestAction} = await createUnpaidFixture(server);
  expect(reservation).toMatchObject({
    status: 'pending_payment',
    paymentSecondsLeft: expect.any(Number),
    actions: ['pay', 'cancel'],
  });
  expect(formatOutcome(await requestAction(reservation, 'pickup'))).toBe(
    '409 invalid_transition',
  );
});

it('keeps the fee after a price change, and offers a follow-on in place of an extension', async () => {
  const {admin, member, item, reservation, fetchReservation, requestAction} =
    await createPaidFixture(server);
  await admin.patch(`/items/${item.id}`, {price: null});
  expect(await fetchReservation(reservation, member)).toMatchObject({
    status: 'reserved',
    fee: 400,
    paymentSecondsLeft: null,
    actions: ['cancel', 'reserveFollowOn'],
  });
  expect(
    formatOutcome(
      await requestAction(reservation, 'extend', member, {
        endDate: getDate(12),
      }),
    ),
  ).toBe('409 free_items_only');
});
