import {completeOnboarding} from '../../dev/paymentPages';
import {listItemNames} from '../support/items';
import {expect, openAs, test} from './fixtures';
import {getButton, getTextbox} from './controls';

const getPayoutCard = page => page.getByRole('group', {name: 'Payout account'});

test('a server without a payment gateway says so and offers no onboarding', async ({
  page,
  server,
}) => {
  const group = await server.createGroup();
  const {paymentGateway} = server.context;
  server.context.paymentGateway = null;
  try {
    await openAs(page, group.admin, `groups/${group.id}/settings`);
    await expect(getPayoutCard(page)).toContainText(
      'Paid lending is not set up on this server.',
    );
    await expect(getPayoutCard(page).getByRole('button')).toHaveText([
      /Payments/,
    ]);
  } finally {
    server.context.paymentGateway = paymentGateway;
  }
});

test('a restricted payout account asks for more details, and is ready after onboarding continues', async ({
  page,
  server,
}) => {
  const group = await server.createGroup();
  await completeOnboarding(group);
  const account = server.processor.events.at(-1).data.object;
  await server.processor.setAccountReady(account.id, false);
  const readyBadge = getPayoutCard(page).getByText('Ready', {exact: true});

  await openAs(page, group.admin, `groups/${group.id}/settings`);
  await expect(getPayoutCard(page)).toContainText(
    'The card processor needs more details.',
  );
  await expect(readyBadge).toBeHidden();

  await getButton(page, 'Continue').click();
  await getButton(page, 'Complete onboarding').click();
  await expect(readyBadge).toBeVisible();
});

test("the editor prompts for a payout account, and shows the server's 422 beside the price", async ({
  page,
  server,
}) => {
  const group = await server.createGroup();
  const priceField = getTextbox(page, 'Price per day (EUR)');
  await openAs(page, group.admin, `groups/${group.id}/item-editor`);
  await getTextbox(page, 'Name').fill('Van');
  await priceField.fill('0.49');
  await expect(
    page.getByText('until the group has a payout account'),
  ).toBeVisible();

  const response = page.waitForResponse('/items');
  await getButton(page, 'Save').click();

  expect((await response).status()).toBe(422);
  await expect(priceField).toHaveAccessibleDescription(/lowest price.*0\.50/);
  await expect(getTextbox(page, 'Name')).toHaveValue('Van');
  expect(await listItemNames(group)).toEqual([]);
});

test('a priced item cannot be reserved without a payout account, and leads its admin to onboarding', async ({
  page,
  server,
}) => {
  const group = await server.createGroup();
  const item = await group.createItem({price: 200});
  await openAs(page, await group.addMember(), `items/${item.id}`);
  await expect(page.getByText('Ask an admin to set up payouts.')).toBeVisible();
  await expect(getButton(page, 'Reserve')).toBeDisabled();

  await openAs(page, group.admin, `items/${item.id}`);
  await getButton(page, 'Set up payouts').click();
  await expect(page).toHaveURL(`/app/groups/${group.id}/settings`);
});
