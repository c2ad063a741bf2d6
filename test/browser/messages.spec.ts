import {requireSuccess} from '../../dev/apiClient';
import {createLendingFixture} from '../support/lending';
import {buildDays} from '../support/periods';
import {getButton} from './controls';
import {expect, expectNoAxeViolations, openAs, test} from './fixtures';
import {buildImageFile, expectImageWidth, pickImages} from './images';

const getMessages = page =>
  page.getByRole('list', {name: 'Messages'}).getByRole('listitem');
const getMessageField = page => page.getByRole('textbox', {name: 'Message'});

test('a borrower sends a message with four images, and an admin views them and replies', async ({
  page,
  server,
  createPage,
}) => {
  const {admin, member, createReservation} = await createLendingFixture(server);
  const path = `reservations/${(await createReservation(buildDays(2))).id}/messages`;
  await openAs(page, member, path);
  await expect(page.getByText('No messages yet')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();

  await pickImages(page, Array(5).fill(await buildImageFile()));
  await expect(getButton(page, /^Remove photo/)).toHaveCount(4);
  await expect(getButton(page, 'Add photo')).toBeDisabled();
  await getMessageField(page).fill('Is it <b>this</b> one?');
  await getButton(page, 'Send').click();
  await expect(getMessages(page)).toHaveText([
    /^You.*Is it <b>this<\/b> one\?/,
  ]);
  await expect(getMessageField(page)).toHaveValue('');
  await expect(getButton(page, /^Remove photo/)).toHaveCount(0);

  const adminPage = await createPage();
  await openAs(adminPage, admin, path);
  await expect(getMessages(adminPage)).toHaveText([/^Mina/]);
  await expect(getButton(adminPage, /^View photo/)).toHaveCount(4);
  await expectImageWidth(getButton(adminPage, 'View photo 4'), 400);
  await expectNoAxeViolations(adminPage);

  await getButton(adminPage, 'View photo 4').click();
  const viewer = adminPage.getByRole('dialog', {name: 'Photo'});
  await expectImageWidth(viewer, 800);
  await getButton(viewer, 'Zoom in').click();
  await expect
    .poll(async () => (await viewer.locator('img').boundingBox()).width)
    .toBe(390 * 2.5);
  await getButton(viewer, 'Close').click();

  await getMessageField(adminPage).fill('Yes, come at noon');
  await getButton(adminPage, 'Send').click();
  await expect(getMessages(page).last()).toHaveText(
    /^Group admin.*Yes, come at noon/,
  );
});

test('a long thread opens at its newest message, and a failed send keeps its text', async ({
  page,
  server,
}) => {
  const {admin, member, createReservation} = await createLendingFixture(server);
  const {id} = await createReservation({
    ...buildDays(2),
    message: {text: 'For the school play'},
  });
  const path = `reservations/${id}/messages`;
  for (let index = 1; index <= 30; index++) {
    await requireSuccess(admin.post(`/${path}`, {text: `Reply ${index}`}));
  }
  await openAs(page, member, path);
  await expect(page.getByText('Reply 30')).toBeInViewport();
  await getButton(page, 'Show earlier messages').click();
  await expect(getMessages(page).first()).toContainText('For the school play');

  // The server stores the message, but its response is lost.
  await page.route(`${server.url}/${path}`, async route => {
    if (route.request().method() === 'POST') {
      await route.fetch();
    }
    await route.abort();
  });
  await getMessageField(page).fill('Thank you');
  await getButton(page, 'Send').click();
  await expect(page.getByRole('alert')).toContainText('Can’t reach the server');
  await expect(getMessageField(page)).toHaveValue('Thank you');

  await page.unrouteAll({behavior: 'wait'});
  await getButton(page, 'Retry').click();
  await expect(getMessageField(page)).toHaveValue('');
  await expect(getMessages(page)).toHaveCount(32);
  await expect(
    getMessages(page).filter({hasText: 'Thank you'}),
  ).toBeInViewport();
});
