import {completeOnboarding, submitCheckout} from '../../dev/paymentPages';
import {createLendingFixture} from './lending';
import {buildDays} from './periods';

/** A pending_payment reservation of days 10 and 11 at price 200. */
export async function createUnpaidFixture(server) {
  const fixture = await createLendingFixture(server, {price: 200});
  await completeOnboarding(fixture.group);
  const reservation = await fixture.createReservation(buildDays(10, 11));
  return {
    ...fixture,
    reservation,
    /** Returns the reservation's status, followed by its refund's if it has one. */
    async getState() {
      const {payment} = (
        await fixture.admin.get(`/reservations/${reservation.id}/payment`)
      ).body;
      return [
        (await fixture.fetchReservation(reservation)).status,
        payment?.refundStatus,
      ]
        .filter(Boolean)
        .join(', refund ');
    },
  };
}

export async function createPaidFixture(server) {
  const fixture = await createUnpaidFixture(server);
  await submitCheckout(fixture.reservation.checkoutUrl);
  return fixture;
}

/** What the processor itself has captured and refunded for a reservation. */
export async function getProcessorAmounts({processor}, {id}) {
  const sessions = await processor.listObjects('session', {
    client_reference_id: id,
    payment_status: 'paid',
  });
  const refunds = await Promise.all(
    sessions.map(({payment_intent}) =>
      processor.listObjects('refund', {payment_intent, status: 'succeeded'}),
    ),
  );
  return {
    captured: sessions.map(session => session.amount_total),
    refunded: refunds.flat().map(refund => refund.amount),
  };
}
