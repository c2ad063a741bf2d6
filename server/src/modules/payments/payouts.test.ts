import {expect, it} from 'vitest';
import {completeOnboarding} from '../../../../dev/paymentPages';
import {createLendingFixture} from '../../../../test/support/lending';
import {formatOutcome, recordEvents} from '../../../../test/support/outcomes';
import {buildDays} from '../../../../test/support/periods';
import {useTestServer} from '../../../../test/support/useTestServer';

const server = useTestServer();

const getAccount = async ({admin, id}) =>
  (await admin.get(`/groups/${id}/payout-account`)).body;

it('refuses a priced item until onboarding is complete, and while the account is restricted', async () => {
  const {group, requestReservation} = await createLendingFixture(server, {
    price: 200,
  });
  expect(formatOutcome(await requestReservation(buildDays(2)))).toBe(
    '409 payout_account_not_ready',
  );
  await completeOnboarding(group);
  const readyEvent = server.processor.events.at(-1);
  expect((await requestReservation(buildDays(2))).status).toBe(201);

  await server.processor.setAccountReady(readyEvent.data.object.id, false);
  await server.processor.deliverEvent(readyEvent);

  expect((await getAccount(group)).status).toBe('restricted');
  expect(formatOutcome(await requestReservation(buildDays(4)))).toBe(
    '409 payout_account_not_ready',
  );
});

it('keeps the ready account until its replacement is ready, also when that webhook is lost', async () => {
  const group = await server.createGroup();
  await completeOnboarding(group);
  const events = recordEvents(server, 'payoutAccountReplaced');
  server.processor.behaviour.deliversWebhooks = false;
  await completeOnboarding(group);
  expect(await getAccount(group)).toMatchObject({
    status: 'ready',
    isOnboarding: true,
  });
  expect(events).toEqual([]);
  expect(
    (await group.admin.post(`/groups/${group.id}/payout-account/sync`)).body,
  ).toMatchObject({status: 'ready', isOnboarding: false});
  expect(events).toMatchObject([{groupId: group.id}]);
});

it('ignores an onboarding that a demoted admin completes', async () => {
  const group = await server.createGroup();
  const demoted = await group.addMember('Second admin', 'admin');
  const {onboardingUrl} = (
    await demoted.post(`/groups/${group.id}/payout-account`)
  ).body;
  await group.admin.patch(`/memberships/${demoted.membershipId}`, {
    role: 'member',
  });
  expect((await demoted.post(onboardingUrl)).status).toBe(303);
  expect(await getAccount(group)).toMatchObject({
    status: 'none',
    isOnboarding: false,
  });
});

it('returns a field error for a price below the minimum charge', async () => {
  const {admin, group, item} = await createLendingFixture(server);
  for (const {body} of [
    await admin.post('/items', {name: 'Van', groupIds: [group.id], price: 49}),
    await admin.patch(`/items/${item.id}`, {price: 49}),
  ]) {
    expect(body.error.fieldErrors.price.code).toBe('price_below_minimum');
  }
  expect(
    (await admin.get(`/groups/${group.id}/items`)).body.data,
  ).toMatchObject([{price: null}]);
});

it('lends free items, and reports paid lending as not configured, without a gateway', async ({
  onTestFinished,
}) => {
  const {admin, group, requestReservation} = await createLendingFixture(
    server,
    {price: 200},
  );
  await completeOnboarding(group);
  const {paymentGateway} = server.context;
  server.context.paymentGateway = null;
  onTestFinished(() => Object.assign(server.context, {paymentGateway}));

  expect((await getAccount(group)).status).toBe('notConfigured');
  expect(
    formatOutcome(await admin.post(`/groups/${group.id}/payout-account`)),
  ).toBe('409 payments_not_configured');
  expect((await requestReservation(buildDays(2))).status).toBe(409);
  const freeItem = await group.createItem();
  expect(
    (await requestReservation({...buildDays(2), itemId: freeItem.id})).body
      .status,
  ).toBe('reserved');
});
