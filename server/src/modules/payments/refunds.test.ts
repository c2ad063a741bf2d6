import {expect, it} from 'vitest';
import {submitCheckout} from '../../../../dev/paymentPages';
import {formatOutcome} from '../../../../test/support/outcomes';
import {buildDays, getTimestamp} from '../../../../test/support/periods';
import {
  createPaidFixture,
  getProcessorAmounts,
} from '../../../../test/support/payments';
import {countStatuses, raceBehindRowLock} from '../../../../test/support/races';
import {useTestServer} from '../../../../test/support/useTestServer';
import {processPendingRefunds} from './jobs';

const server = useTestServer();

async function createCancelledFixture(behaviour) {
  const fixture = await createPaidFixture(server);
  Object.assign(server.processor.behaviour, behaviour);
  await fixture.requestAction(fixture.reservation, 'cancel');
  await server.setClock(getTimestamp(1, '09:05'));
  const [{payment_intent}] = await server.processor.listObjects('session', {
    client_reference_id: fixture.reservation.id,
  });
  const [refund] = await server.processor.listObjects('refund', {
    payment_intent,
  });
  return {...fixture, refund};
}

async function expectOneRefund({reservation, getState}) {
  await server.setClock(new Date(server.clock.now().getTime() + 2 * 3_600_000));
  expect(await getState()).toBe('cancelled, refund succeeded');
  expect(await getProcessorAmounts(server, reservation)).toEqual({
    captured: [400],
    refunded: [400],
  });
}

it('refunds once for three concurrent cancels and concurrent jobs', async () => {
  const fixture = await createPaidFixture(server);
  const {admin, member, item, reservation, requestAction} = fixture;
  const responses = await raceBehindRowLock(
    server,
    'items',
    item.id,
    [member, member, admin].map(
      client => () => requestAction(reservation, 'cancel', client),
    ),
  );
  expect(countStatuses(responses)).toEqual({200: 3});
  await Promise.all([
    processPendingRefunds(server.context),
    processPendingRefunds(server.context),
  ]);
  await expectOneRefund(fixture);
});

it('keeps the refund pending, and refuses deletions, while the processor is down', async () => {
  const fixture = await createCancelledFixture({isAvailable: false});
  expect(await fixture.getState()).toBe('cancelled, refund pending');
  expect(formatOutcome(await fixture.member.delete('/me'))).toBe(
    '409 unsettled_refunds',
  );
  expect(
    formatOutcome(await fixture.admin.delete(`/groups/${fixture.group.id}`)),
  ).toBe('409 unsettled_refunds');
  server.processor.behaviour.isAvailable = true;
  await expectOneRefund(fixture);
  expect((await fixture.member.delete('/me')).status).toBe(204);
});

it('adopts a refund that was created before a crash could record it', async () => {
  const fixture = await createCancelledFixture({});
  await server.queryRows(
    "update refunds set status = 'pending', refund_ref = null where refund_ref = $1",
    [fixture.refund.id],
  );
  await expectOneRefund(fixture);
});

it('polls a pending refund whose webhook is lost', async () => {
  const fixture = await createCancelledFixture({
    refundStatus: 'pending',
    deliversWebhooks: false,
  });
  await server.processor.setRefundStatus(fixture.refund.id, 'succeeded');
  expect(await fixture.getState()).toBe('cancelled, refund pending');
  await expectOneRefund(fixture);
});

it('shows a refund as failed despite reordered webhooks, and lets an admin retry it', async () => {
  const fixture = await createCancelledFixture({deliversWebhooks: false});
  await server.processor.setRefundStatus(fixture.refund.id, 'succeeded');
  await server.processor.setRefundStatus(fixture.refund.id, 'failed');
  for (const event of server.processor.events.slice(-2).reverse()) {
    await server.processor.deliverEvent(event);
  }
  expect(await fixture.getState()).toBe('cancelled, refund failed');
  expect(
    (await fixture.requestAction(fixture.reservation, 'refund')).status,
  ).toBe(403);
  await fixture.requestAction(fixture.reservation, 'refund', fixture.admin);
  await expectOneRefund(fixture);
});

it.each([
  ['a no-show', () => server.setClock(getTimestamp(12))],
  [
    "the borrower's cancellation after start",
    ({reservation, requestAction}) => requestAction(reservation, 'cancel'),
  ],
  [
    'leaving the group after start',
    ({member}) => member.delete(`/memberships/${member.membershipId}`),
  ],
])(
  'leaves the refund of %s to an admin',
  async (_description, cancelReservation) => {
    const fixture = await createPaidFixture(server);
    const {admin, member, reservation, requestAction, getState} = fixture;
    await server.setClock(getTimestamp(10));
    const responses = await Promise.all(
      [member, admin].map(client =>
        client.get(`/reservations/${reservation.id}/payment`),
      ),
    );
    expect(responses.map(({body}) => body.cancellationRefund)).toEqual([
      'adminDecides',
      'automatic',
    ]);
    expect(
      formatOutcome(await requestAction(reservation, 'refund', admin)),
    ).toBe('409 not_refundable');

    await cancelReservation(fixture);
    await server.setClock(getTimestamp(13));
    expect(await getState()).toBe('cancelled');

    await requestAction(reservation, 'refund', admin);
    await expectOneRefund(fixture);
    await requestAction(reservation, 'refund', admin);
    await expectOneRefund(fixture);
  },
);

it('refunds a reservation whose pickup was refused, in the run that cancels it', async () => {
  const {reservation, createReservation, requestAction, getState} =
    await createPaidFixture(server);
  const earlierReservation = await createReservation(buildDays(1));
  await submitCheckout(earlierReservation.checkoutUrl);
  await requestAction(earlierReservation, 'pickup');
  await server.setClock(getTimestamp(10));
  await requestAction(reservation, 'pickup');
  await server.setClock(getTimestamp(12));
  expect(await getState()).toBe('cancelled, refund succeeded');
});

it('refunds the reservation of a member who is removed after start', async () => {
  const fixture = await createPaidFixture(server);
  await server.setClock(getTimestamp(10));
  await fixture.admin.delete(`/memberships/${fixture.member.membershipId}`);
  await expectOneRefund(fixture);
});
