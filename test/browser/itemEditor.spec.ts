import {createFolder, listItemNames} from '../support/items';
import {createLendingFixture} from '../support/lending';
import {buildDays} from '../support/periods';
import {expect, expectNoAxeViolations, openAs, test} from './fixtures';
import {buildImageFile, pickImages} from './images';
import {expectItemNames, getItemRows, openItem} from './itemControls';
import {getButton, getTextbox, selectOption} from './controls';
import {selectDays} from './loanSteps';

test('acceptance check 5: a typed ISBN fills the title, or is kept while the title is typed', async ({
  page,
  context,
  server,
}) => {
  const group = await server.createGroup();
  const isbnField = getTextbox(page, 'ISBN');
  const nameField = getTextbox(page, 'Name');
  await openAs(page, group.admin, `groups/${group.id}`);
  await getButton(page, 'Add your first item').click();
  await isbnField.fill('0804429570');
  await isbnField.blur();
  await expect(isbnField).toHaveAttribute('aria-invalid', 'true');

  await isbnField.fill('978-0-14-143951-8');
  await expect(nameField).toHaveValue('Pride and Prejudice');
  await expect(getTextbox(page, 'Author')).toHaveValue('Jane Austen');
  await expect(getTextbox(page, 'Publisher')).toHaveValue('Penguin Classics');
  await isbnField.fill('9780804429573');
  await expect(
    page.getByText('We don’t have details for this ISBN.'),
  ).toBeVisible();
  await expect(nameField).toHaveValue('');

  await context.setOffline(true);
  await isbnField.fill('080442957x');
  await expect(
    page.getByText('Book lookup isn’t available right now.'),
  ).toBeVisible();
  await nameField.fill('Collected poems');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Can’t reach the server.')).toBeVisible();
  await context.setOffline(false);
  await getButton(page, 'Save').click();
  await openItem(page, 'Collected poems');
  await expect(page.getByText('080442957X')).toBeVisible();
});

test('keeps a typed name during lookup and offers to add a copy of a known ISBN', async ({
  page,
  server,
}) => {
  const group = await server.createGroup();
  await group.createItem({name: 'Pride and Prejudice', isbn: '0141439513'});
  await openAs(page, group.admin, `groups/${group.id}/item-editor`);
  await getTextbox(page, 'Name').fill('Class set');
  await getTextbox(page, 'ISBN').fill('9780141439518');
  await expect(getTextbox(page, 'Author')).toHaveValue('Jane Austen');
  await expect(getTextbox(page, 'Name')).toHaveValue('Class set');
  await getButton(page, 'Use the book’s details').click();
  await expect(getTextbox(page, 'Name')).toHaveValue('Pride and Prejudice');
  await getButton(page, 'Add a copy').click();
  await expect(getItemRows(page)).toHaveText([
    /Pride and Prejudice.*2 of 2 available/,
  ]);
});

test('creates an item with every setting', async ({page, server}) => {
  const group = await server.createGroup();
  const otherGroup = await server.createGroup({
    name: 'Choir',
    admin: group.admin,
  });
  await group.createItem({hashtags: ['video']});
  await openAs(page, group.admin, `groups/${group.id}`);
  await getButton(page, 'Add item').click();
  const textsByLabel = {
    Name: 'Projector',
    Description: 'With remote',
    Hashtags: '#Cinema vi',
    Stock: '0',
    'Maximum days': '３',
    'Grace days before': '1',
    'Grace days after': '2',
    'Price per day (EUR)': '2,50',
  };
  for (const [label, text] of Object.entries(textsByLabel)) {
    await getTextbox(page, label).fill(text);
  }
  await getButton(page, '#video').click();
  await pickImages(page, [await buildImageFile()]);
  await getButton(page, 'New folder').click();
  await getTextbox(page, 'Folder name').fill('Screening');
  await getTextbox(page, 'Folder name').press('Enter');
  await page.getByRole('switch', {name: 'Allow hourly lending'}).click();
  await page.getByRole('switch', {name: 'Lend to non-members'}).click();
  await page.getByRole('radio', {name: 'Admin'}).click();
  await page.getByRole('checkbox', {name: 'Choir'}).click();
  await getButton(page, 'Block dates').click();
  await selectDays(page, 10, 12);
  await getButton(page, 'Add').click();
  await expectNoAxeViolations(page);

  await getButton(page, 'Save').click();
  await expect(getTextbox(page, 'Stock')).toBeFocused();
  await expect(getTextbox(page, 'Stock')).toHaveAccessibleDescription(
    'Enter 1 or more.',
  );
  await getTextbox(page, 'Stock').fill('2');
  const response = page.waitForResponse('**/items');
  await getButton(page, 'Save').click();
  expect(await (await response).json()).toMatchObject({
    description: 'With remote',
    hashtags: ['Cinema', 'video'],
    stock: 2,
    maxDays: 3,
    graceBefore: 1,
    graceAfter: 2,
    price: 250,
    hourly: true,
    allowNonMembers: true,
    userReturn: false,
    groupIds: [group.id, otherGroup.id],
    blockedRanges: [buildDays(10, 12)],
  });
  await expectItemNames(page, ['Projector', 'Tripod']);
  await selectOption(page, 'Folder', 'Screening');
  await expectItemNames(page, ['Projector']);
  await openItem(page, 'Projector');
  await expect(getButton(page, 'View photo').locator('img')).toHaveJSProperty(
    'naturalWidth',
    800,
  );
});

test('confirms conflicts and discarding, and keeps a concurrent change to another field', async ({
  page,
  server,
}) => {
  const {admin, group, item, createReservation} = await createLendingFixture(
    server,
    {stock: 2, blockedRanges: [buildDays(20), buildDays(25)]},
  );
  await createReservation({...buildDays(10), qty: 2});
  await openAs(page, admin, `items/${item.id}?groupId=${group.id}`);
  await getButton(page, 'Edit').click();
  await getTextbox(page, 'Stock').fill('1');
  await page.getByRole('button', {name: /Unblock.* 25 /}).click();
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Keep editing').click();
  await admin.patch(`/items/${item.id}`, {name: 'Tall tripod'});

  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Mina');
  await getButton(page.getByRole('dialog'), 'Cancel').click();
  await expect(getTextbox(page, 'Name')).toHaveValue('Tall tripod');
  await getButton(page, 'Save').click();
  await getButton(page, 'Save anyway').click();
  await expect(
    page.getByRole('heading', {name: 'Tall tripod', level: 1}),
  ).toBeVisible();
  expect((await admin.get(`/items/${item.id}`)).body).toMatchObject({
    stock: 1,
    blockedRanges: [buildDays(20)],
  });
});

test('archives an item after its reservation is cancelled, and restores it', async ({
  page,
  server,
}) => {
  const {admin, group, createReservation, requestAction} =
    await createLendingFixture(server);
  const reservation = await createReservation(buildDays(10));
  await openAs(page, admin, `groups/${group.id}`);
  await openItem(page, 'Tripod');
  await getButton(page, 'Edit').click();
  await getButton(page, 'Archive item').click();
  await getButton(page, 'Archive').click();
  await expect(page.getByRole('dialog')).toContainText(
    'There are still open loans or reservations.',
  );
  await requestAction(reservation, 'cancel');
  await getButton(page, 'Archive').click();
  await expect(getButton(page, 'Add your first item')).toBeVisible();

  await getButton(page, 'Manage').click();
  await page.getByRole('button', {name: 'Archived items'}).click();
  await getButton(page.getByRole('group', {name: 'Tripod'}), 'Restore').click();
  await expect(page.getByText('Nothing is archived')).toBeVisible();
  expect(await listItemNames(group)).toEqual(['Tripod']);
});

test("a target group's admin sets the folder of a shared item and unshares it", async ({
  page,
  server,
}) => {
  const owner = await server.createGroup();
  const target = await server.createGroup({name: 'Choir'});
  await target.addMember(owner.admin, 'admin');
  const folder = await createFolder(target, 'Borrowed');
  await owner.createItem({groupIds: [owner.id, target.id]});
  await openAs(page, target.admin, `groups/${target.id}`);
  await openItem(page, 'Tripod');
  await expect(getButton(page, 'Edit')).toHaveCount(0);
  await selectOption(page, 'Folder', 'Borrowed');
  await expect(getButton(page, 'Folder: Borrowed')).toBeVisible();
  expect(await listItemNames(target, {folderId: folder.id})).toEqual([
    'Tripod',
  ]);

  await getButton(page, 'Remove from this group').click();
  await getButton(page, 'Remove').click();
  await expect(getButton(page, 'Add your first item')).toBeVisible();
  expect(await listItemNames(owner)).toEqual(['Tripod']);
});

test('a browser asks before it unloads an edited form', async ({
  page,
  server,
}) => {
  const group = await server.createGroup();
  await openAs(page, group.admin, `groups/${group.id}/item-editor`);
  await getTextbox(page, 'Name').pressSequentially('Tripod');

  const dialogEvent = page.waitForEvent('dialog');
  await page.close({runBeforeUnload: true});
  await (await dialogEvent).dismiss();

  await expect(getTextbox(page, 'Name')).toHaveValue('Tripod');
});
