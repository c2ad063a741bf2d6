import {expect, it} from 'vitest';
import {submitCheckout} from '../../../../dev/paymentPages';
import {formatOutcome} from '../../../../test/support/outcomes';
import {
  buildDays,
  buildHours,
  getTimestamp,
} from '../../../../test/support/periods';
import {
  createPaidFixture,
  createUnpaidFixture,
  getProcessorAmounts,
} from '../../../../test/support/payments';
import {raceBehindRowLock} from '../../../../test/support/races';
import {startServerProcess} from '../../../../test/support/serverProcess';
import {useTestServer} from '../../../../test/support/useTestServer';

const server = useTestServer();
const CAPTURED = {captured: [400], refunded: []};
const REFUNDED = {captured: [400], refunded: [400]};

const setTime = time => server.setClock(`2027-03-01T${time}Z`);

/** Pays at the processor and returns the webhook event, undelivered. */
async function payWithoutWebhook({checkoutUrl}) {
  server.processor.behaviour.deliversWebhooks = false;
  expect(await submitCheckout(checkoutUrl)).toBe(303);
  return server.processor.events.at(-1);
}

it('confirms a paid reservation and sends the fee less 10% to the payout account', async () => {
  const {admin, group, reservation, getState} = await createPaidFixture(server);
  expect(await getState()).toBe('reserved');
  const [{payout_account_ref: destination}] = await server.queryRows(
    'select payout_account_ref from groups where id = $1',
    [group.id],
  );
  expect(
    await server.processor.listObjects('session', {
      client_reference_id: reservation.id,
    }),
  ).toMatchObject([
    {
      amount_total: 400,
      currency: 'eur',
      metadata: {applicationFee: 40, destination},
    },
  ]);
  expect(
    (await admin.get(`/groups/${group.id}/payments`)).body.data,
  ).toMatchObject([
    {
      itemName: 'Tripod',
      amount: 400,
      settlementFee: 40,
      refundStatus: null,
      canRefund: false,
    },
  ]);
});

it.each(['cancelled', 'declined'])(
  'keeps a %s checkout pending until the original deadline',
  async result => {
    const {reservation, getState, requestAction} =
      await createUnpaidFixture(server);
    await submitCheckout(reservation.checkoutUrl, result);
    await setTime('09:14:30');
    expect(
      (await requestAction(reservation, 'checkout')).body.checkoutUrl,
    ).toBe(reservation.checkoutUrl);
    expect(
      (await requestAction(reservation, 'payment/sync')).body.payment,
    ).toBeNull();
    expect(await getState()).toBe('pending_payment');
    await setTime('09:15:30');
    expect(await getState()).toBe('cancelled');
    expect(await submitCheckout(reservation.checkoutUrl)).toBe(400);
    expect(formatOutcome(await requestAction(reservation, 'checkout'))).toBe(
      '409 payment_not_due',
    );
  },
);

it('records a repeated webhook once, and ignores an earlier failure that arrives later', async () => {
  const {item, reservation, getState} = await createUnpaidFixture(server);
  await submitCheckout(reservation.checkoutUrl, 'declined');
  const failureEvent = server.processor.events.at(-1);
  const event = await payWithoutWebhook(reservation);
  const statuses = await raceBehindRowLock(
    server,
    'items',
    item.id,
    Array(3).fill(() => server.processor.deliverEvent(event)),
  );
  expect([
    ...statuses,
    await server.processor.deliverEvent(failureEvent),
  ]).toEqual([204, 204, 204, 204]);
  await setTime('09:20:00');
  expect(await getState()).toBe('reserved');
  expect(await getProcessorAmounts(server, reservation)).toEqual(CAPTURED);
});

it('refuses a wrongly signed, stale or unsigned webhook', async () => {
  const {reservation, getState} = await createUnpaidFixture(server);
  const event = await payWithoutWebhook(reservation);
  expect(await server.processor.deliverEvent(event, {secret: 'wrong'})).toBe(
    401,
  );
  expect(
    await server.processor.deliverEvent(event, {
      timestamp: Date.parse(getTimestamp(1, '08:50')) / 1000,
    }),
  ).toBe(401);
  expect((await server.anonymous.post('/payments/webhook', event)).status).toBe(
    401,
  );
  expect(await getState()).toBe('pending_payment');
  await setTime('09:16:00');
  expect(await getState()).toBe('reserved');
});

it('confirms a payment whose webhook is lost when the borrower returns', async () => {
  const {reservation, getState, requestAction} =
    await createUnpaidFixture(server);
  await payWithoutWebhook(reservation);
  await requestAction(reservation, 'payment/sync');
  expect(await getState()).toBe('reserved');
});

it.each([
  ['before', true],
  ['after', false],
])(
  'confirms a payment at 14:58 with its webhook at 15:20, when the job runs %s the webhook',
  async (_order, runsJobFirst) => {
    const {reservation, getState} = await createUnpaidFixture(server);
    const getInstant = seconds =>
      new Date(Date.parse(reservation.createdAt) + seconds * 1000);
    server.clock.setTime(getInstant(14 * 60 + 58));
    const event = await payWithoutWebhook(reservation);
    await (runsJobFirst ? server.setClock : server.clock.setTime)(
      getInstant(15 * 60 + 20),
    );
    expect(await server.processor.deliverEvent(event)).toBe(204);
    await setTime('09:20:00');
    expect(await getState()).toBe('reserved');
    expect(await getProcessorAmounts(server, reservation)).toEqual(CAPTURED);
  },
);

it('refunds a payment that arrives after cancellation, when the unit is reserved again', async () => {
  const {
    admin,
    reservation,
    getState,
    requestAction,
    createReservation,
    fetchReservation,
  } = await createUnpaidFixture(server);
  const event = await payWithoutWebhook(reservation);
  await requestAction(reservation, 'cancel');
  const secondReservation = await createReservation(buildDays(10, 11), admin);
  await server.processor.deliverEvent(
    await payWithoutWebhook(secondReservation),
  );
  await server.processor.deliverEvent(event);
  await setTime('09:05:00');
  expect(await getState()).toBe('cancelled, refund succeeded');
  expect((await fetchReservation(secondReservation)).status).toBe('reserved');
  expect(await getProcessorAmounts(server, reservation)).toEqual(REFUNDED);
});

it.each([{amount_total: 399}, {currency: 'usd'}])(
  'refunds and does not confirm a capture with %o',
  async mismatch => {
    const {reservation, getState} = await createUnpaidFixture(server);
    const event = await payWithoutWebhook(reservation);
    await server.processor.deliverEvent({
      ...event,
      data: {object: {...event.data.object, ...mismatch}},
    });
    await setTime('09:05:00');
    expect(await getState()).toBe('cancelled, refund succeeded');
  },
);

it('refunds a payment that arrives after the reserved period has ended', async () => {
  const {admin, item, createReservation} = await createUnpaidFixture(server);
  await admin.patch(`/items/${item.id}`, {hourly: true, price: 400});
  await setTime('09:25:00');
  const reservation = await createReservation(buildHours(1, '09:00', '09:30'));
  await setTime('09:33:00');
  await submitCheckout(reservation.checkoutUrl);
  await setTime('09:34:00');
  expect(await getProcessorAmounts(server, reservation)).toEqual(REFUNDED);
});

it('holds the unit while the processor is down at checkout, then gives concurrent retries one checkout', async () => {
  const {item, createReservation, requestAction, fetchReservation} =
    await createUnpaidFixture(server);
  server.processor.behaviour.isAvailable = false;
  const reservation = await createReservation(buildDays(20, 21));
  expect(reservation).toMatchObject({
    status: 'pending_payment',
    checkoutUrl: null,
  });
  expect(formatOutcome(await requestAction(reservation, 'checkout'))).toBe(
    '503 processor_unavailable',
  );

  server.processor.behaviour.isAvailable = true;
  const responses = await raceBehindRowLock(
    server,
    'items',
    item.id,
    Array(2).fill(() => requestAction(reservation, 'checkout')),
  );
  const statuses = await Promise.all(
    responses.map(({body}) => submitCheckout(body.checkoutUrl)),
  );

  expect(statuses.sort()).toEqual([303, 400]);
  expect((await fetchReservation(reservation)).status).toBe('reserved');
  expect(await getProcessorAmounts(server, reservation)).toEqual(CAPTURED);
});

it('cancels while the processor is down at expiry, and refunds the capture that it finds later', async () => {
  const {reservation, getState} = await createUnpaidFixture(server);
  await payWithoutWebhook(reservation);
  server.processor.behaviour.isAvailable = false;
  await setTime('09:16:00');
  expect(await getState()).toBe('cancelled');
  server.processor.behaviour.isAvailable = true;
  await setTime('12:00:00');
  expect(await getState()).toBe('cancelled, refund succeeded');
  expect(await getProcessorAmounts(server, reservation)).toEqual(REFUNDED);
});

it('confirms a payment after the server is killed between capture and confirmation', async () => {
  const secondProcess = await startServerProcess(server);
  const {item, reservation, getState} = await createUnpaidFixture(server);
  const payAtSecondProcess = () =>
    submitCheckout(
      reservation.checkoutUrl.replace(server.url, secondProcess.url),
    ).catch(() => 'connection lost');

  expect(
    await raceBehindRowLock(
      server,
      'items',
      item.id,
      [payAtSecondProcess],
      secondProcess.kill,
    ),
  ).toEqual(['connection lost']);

  expect(await getState()).toBe('pending_payment');
  await setTime('09:17:00');
  expect(await getState()).toBe('reserved');
  expect(await getProcessorAmounts(server, reservation)).toEqual(CAPTURED);
});
