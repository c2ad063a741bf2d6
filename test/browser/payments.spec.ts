import {MINUTE_MS} from '@lendcrate/domain';
import {completeOnboarding} from '../../dev/paymentPages';
import {createLendingFixture} from '../support/lending';
import {getTimestamp} from '../support/periods';
import {
  createPaidFixture,
  createUnpaidFixture,
  getProcessorAmounts,
} from '../support/payments';
import {expect, openAs, test} from './fixtures';
import {listReservations} from './loanSteps';
import {getButton} from './controls';

async function openCheckout(page, {group, item, member}) {
  await openAs(
    page,
    member,
    `items/${item.id}/reserve?groupId=${group.id}&startDate=2027-03-10&endDate=2027-03-11`,
  );
  await expect(page.getByText(/€2\.00 ×.*2 days/)).toBeVisible();
  await page.getByRole('button', {name: /pay/i}).click();
  await expect(page.getByText('Tripod: 4.00 EUR')).toBeVisible();
}

test('acceptance check 8: a cancelled checkout stays pending, and is cancelled after 15 minutes', async ({
  page,
  server,
}) => {
  const fixture = await createLendingFixture(server, {price: 200});
  await completeOnboarding(fixture.group);
  await openCheckout(page, fixture);

  await getButton(page, 'Cancel').click();
  await expect(
    page.getByRole('heading', {name: 'Waiting for payment'}),
  ).toBeVisible();
  await expect(
    page.getByText(/held for you for 1[45] more minutes/),
  ).toBeVisible();
  await page.goto(page.url().replace('cancelled', 'completed'));
  await expect(
    page.getByRole('heading', {name: 'Waiting for payment'}),
  ).toBeVisible();

  const [{createdAt}] = await listReservations(fixture.member);
  for (const [elapsedMinutes, status] of [
    [14, 'pending_payment'],
    [15, 'cancelled'],
  ]) {
    await server.setClock(
      new Date(Date.parse(createdAt) + elapsedMinutes * MINUTE_MS),
    );
    expect(await listReservations(fixture.member)).toMatchObject([{status}]);
  }
  await page.reload();
  await expect(
    page.getByRole('heading', {name: 'Reservation cancelled'}),
  ).toBeVisible();
});

test('onboards a payout account, then pays, cancels and is refunded', async ({
  page,
  server,
}) => {
  const fixture = await createLendingFixture(server, {price: 200});
  await openAs(page, fixture.admin, `groups/${fixture.group.id}/settings`);
  await getButton(page, 'Set up payouts').click();
  await getButton(page, 'Complete onboarding').click();
  await expect(page.getByRole('group', {name: 'Payout account'})).toContainText(
    'Ready',
  );

  await openCheckout(page, fixture);
  await getButton(page, 'Decline the card').click();
  await expect(page.getByText('Your card was declined.')).toBeVisible();
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Pay now').click();
  await getButton(page, 'Pay').click();
  await expect(
    page.getByRole('heading', {name: 'Payment confirmed'}),
  ).toBeVisible();

  await getButton(page, 'View reservation').click();
  await page.getByRole('button', {name: /^Cancel/}).click();
  await expect(page.getByText('€4.00 will be refunded in full.')).toBeVisible();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: /^Cancel/})
    .click();
  await expect(page.getByText('Refund on its way')).toBeVisible();
  await server.setClock(server.clock.now());
  await expect(page.getByText('Refunded', {exact: true})).toBeVisible();
  const [reservation] = await listReservations(fixture.member);
  expect(await getProcessorAmounts(server, reservation)).toEqual({
    captured: [400],
    refunded: [400],
  });
});

test('disables Pay now offline, in My loans and after a cancelled checkout', async ({
  page,
  context,
  server,
}) => {
  const {member, reservation} = await createUnpaidFixture(server);
  const payButton = getButton(page, 'Pay now');
  async function expectDisabledWhileOffline() {
    await expect(payButton).toBeEnabled();
    await context.setOffline(true);
    await expect(payButton).toBeDisabled();
    await context.setOffline(false);
    await expect(payButton).toBeEnabled();
  }

  await openAs(page, member, 'loans');
  await expectDisabledWhileOffline();
  await page.goto(`/app/reservations/${reservation.id}/pay?checkout=cancelled`);
  await expectDisabledWhileOffline();
});

test('the cancel dialog of a started reservation says that an admin decides on the refund', async ({
  page,
  server,
}) => {
  const {member, reservation, getState} = await createPaidFixture(server);
  await server.setClock(getTimestamp(10));
  await openAs(page, member, `reservations/${reservation.id}`);

  await getButton(page, 'Cancel').click();
  await expect(page.getByRole('dialog')).toContainText(
    'an admin decides whether €4.00 is refunded',
  );
  await getButton(page, 'Cancel reservation').click();

  await expect.poll(getState).toBe('cancelled');
});

test('an admin refunds a no-show and retries the failed refund', async ({
  page,
  server,
}) => {
  const {admin, group} = await createPaidFixture(server);
  await server.setClock(getTimestamp(12));
  await openAs(page, admin, `groups/${group.id}/settings`);
  await page.getByRole('button', {name: 'Payments'}).click();
  await expect(
    page.getByText('Settlement fee €0.40 · The group receives €3.60'),
  ).toBeVisible();

  for (const [buttonName, refundStatus, expectedText] of [
    ['Refund', 'failed', 'Refund failed'],
    ['Retry refund', 'succeeded', 'Refunded'],
  ]) {
    server.processor.behaviour.refundStatus = refundStatus;
    await getButton(page, buttonName).click();
    await getButton(page.getByRole('dialog'), 'Refund').click();
    await expect(page.getByText('Refund on its way')).toBeVisible();
    await server.setClock(server.clock.now());
    await page.reload();
    await expect(page.getByText(expectedText, {exact: true})).toBeVisible();
  }
});

test('a card session outlasts its idle timeout during checkout', async ({
  page,
  server,
}) => {
  const fixture = await createLendingFixture(server, {price: 200});
  await completeOnboarding(fixture.group);
  await openCheckout(page, {...fixture, member: await fixture.group.addCard()});
  await page.clock.setFixedTime(Date.now() + 5 * MINUTE_MS);
  await getButton(page, 'Pay').click();
  await expect(
    page.getByRole('heading', {name: 'Payment confirmed'}),
  ).toBeVisible();
});
