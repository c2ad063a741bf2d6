import {pino} from 'pino';
import {expect, it} from 'vitest';
import {createStripeGateway} from '../../../server/src/gateways/stripeGateway';
import {useTestServer} from '../../../test/support/useTestServer';

const server = useTestServer();

it('enforces idempotency, the minimum charge and the expiry range', async () => {
  const now = server.clock.now();
  const createGateway = offsetMs =>
    createStripeGateway(
      server.processor.stripeSettings,
      {now: () => new Date(now.getTime() + offsetMs)},
      pino({level: 'silent'}),
    );
  const gateway = createGateway(0);
  const payoutAccountRef = await gateway.createAccount('group');
  await server.processor.setAccountReady(payoutAccountRef, true);
  const request = {
    idempotencyKey: 'first',
    reservationId: 'reservation',
    description: 'Van',
    amount: 50,
    currency: 'EUR',
    settlementFee: 5,
    payoutAccountRef,
    successUrl: server.url,
    cancelUrl: server.url,
  };

  expect(await gateway.createCheckout(request)).toEqual(
    await gateway.createCheckout(request),
  );

  for (const [offsetMs, changes] of [
    [0, {amount: 60}],
    [0, {idempotencyKey: 'small', amount: 49}],
    [-600_000, {idempotencyKey: 'early'}],
    [86_400_000, {idempotencyKey: 'late'}],
  ]) {
    await expect(
      createGateway(offsetMs).createCheckout({...request, ...changes}),
    ).rejects.toMatchObject({code: 'processor_unavailable'});
  }
});
