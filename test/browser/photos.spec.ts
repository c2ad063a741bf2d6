import {uploadImage} from '../support/images';
import {createLendingFixture} from '../support/lending';
import {expect, openAs, test} from './fixtures';
import {buildImageFile, expectImageWidth, pickImages} from './images';
import {getItemRows, openItem} from './itemControls';
import {getButton, getTextbox} from './controls';
import {listReservations, selectDays} from './loanSteps';

const getPhotos = page => page.getByRole('button', {name: 'View photo'});

test("an item's row shows its photo, and its detail shows the photo and the stock", async ({
  page,
  server,
}) => {
  const group = await server.createGroup();
  const {url} = await uploadImage(group.admin);
  await group.createItem({photoUrl: url, stock: 7});
  await openAs(page, await group.addMember(), `groups/${group.id}`);
  await expectImageWidth(getItemRows(page), 64);

  await openItem(page, 'Tripod');
  await expectImageWidth(getPhotos(page), 64);
  await expect(
    page.getByRole('group', {name: 'About this item'}),
  ).toContainText(/Stock\s*7/);
});

test('Reserve waits for the photos of its message, and the admin receives them', async ({
  page,
  server,
}) => {
  const {group, admin, member, item} = await createLendingFixture(server);
  await openAs(page, member, `items/${item.id}/reserve?groupId=${group.id}`);
  await selectDays(page, 10, 11);
  await getTextbox(page, /^Message to the admins/).fill('Does this plate fit?');
  await expect(getButton(page, 'Reserve')).toBeEnabled();

  let releaseUploads;
  const uploadsReleased = new Promise(resolve => (releaseUploads = resolve));
  await page.route('/uploads', async route => {
    await uploadsReleased;
    await route.continue();
  });
  await pickImages(page, Array(2).fill(await buildImageFile()));
  await expect(getButton(page, 'Reserve')).toBeDisabled();
  releaseUploads();
  await expect(getPhotos(page)).toHaveCount(2);
  await getButton(page, 'Reserve').click();
  await expect(getButton(page, 'Messages')).toBeVisible();

  const [{id}] = await listReservations(member);
  await openAs(page, admin, `reservations/${id}/messages`);
  await expect(page.getByText('Does this plate fit?')).toBeVisible();
  await expect(getPhotos(page)).toHaveCount(2);
  await expectImageWidth(getPhotos(page).last(), 400);
});

test('a condition report with only a photo returns the loan, and the admin opens the photo', async ({
  page,
  server,
}) => {
  const {admin, member, createLoan} = await createLendingFixture(server);
  const {id} = await createLoan();
  await openAs(page, member, `reservations/${id}`);

  await getButton(page, /problem/i).click();
  await pickImages(page, await buildImageFile());
  await expect(getPhotos(page)).toHaveCount(1);
  await getButton(page, 'Return and send').click();
  await expect
    .poll(() => listReservations(member))
    .toMatchObject([{status: 'returned'}]);

  await openAs(page, admin, `reservations/${id}`);
  await getButton(page, 'See the report in Messages').click();
  await expectImageWidth(getPhotos(page), 400);
});
