import {createLendingFixture} from '../support/lending';
import {buildDays, getTimestamp} from '../support/periods';
import {expect, openAs, test} from './fixtures';

test('a reminder is counted as unread, opens its reservation, and can be unsubscribed from', async ({
  page,
  server,
  createPage,
}) => {
  const {member, createReservation} = await createLendingFixture(server);
  const {id} = await createReservation(buildDays(10, 12));
  await server.setClock(getTimestamp(9));

  await openAs(page, member);
  await page.getByRole('button', {name: 'Notifications, 1 unread'}).click();
  await page.getByRole('button', {name: /^Remember to pick up Tripod/}).click();
  await expect(page).toHaveURL(`/app/reservations/${id}`);
  await page.goto('/app/');
  await expect(
    page.getByRole('button', {name: 'Notifications', exact: true}),
  ).toBeVisible();

  const [{text}] = await server.listMails(member.email);
  const signedOutPage = await createPage();
  await signedOutPage.goto(/\S+unsubscribe\S+/.exec(text)[0]);
  await signedOutPage.getByRole('button', {name: 'Unsubscribe'}).click();
  await expect(
    signedOutPage.getByText(/“Pickup and return reminders” are off/),
  ).toBeVisible();

  await page.getByRole('button', {name: 'Account'}).click();
  const reminderSwitch = page.getByRole('switch', {
    name: 'Pickup and return reminders',
  });
  await expect(reminderSwitch).not.toBeChecked();
  await reminderSwitch.click();
  await expect
    .poll(async () => (await member.get('/email-settings')).body.reminders)
    .toBe(true);
});
